import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { Card } from '../../../components/lists/Card';
import { Typography } from '../../../components/Typography';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useStores } from '../../../hooks/useStores';
import { useIsStacked } from '../../../theme/textScale';
import { HomeHeading } from './HomeHeading';
import { HomeLayout } from './HomeLayout';
import { RecordedWalkMap } from './RecordedWalkMap';
import { MINUTE_MS, type WalkSession } from '@hereabouts/contracts';

export function WalkSummary({ walk }: { walk: WalkSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isStacked = useIsStacked();
  const { formatDistance, formatDuration, formatNumber } = useFormat();
  const { walkLifecycle } = useStores();
  const { startedAt, endedAt = startedAt } = walk;
  const durationMs = Date.parse(endedAt) - Date.parse(startedAt);
  useAnnouncement(t('home.walk.finished'));
  // Elsewhere in the app, the user can delete the walk that this links to.
  useEffect(
    () => navigation.addListener('blur', () => walkLifecycle.dismissSummary()),
    [navigation, walkLifecycle],
  );
  return (
    <HomeLayout hero={<RecordedWalkMap walk={walk} />}>
      <HomeHeading
        icon="flag-checkered"
        status={t('home.walk.finished')}
        title={walk.title ?? t('home.walk.untitled')}
      />
      <Card isPadded style={!isStacked && styles.figures}>
        <Figure
          label={t('home.walk.duration')}
          value={formatDuration(durationMs / MINUTE_MS)}
        />
        <Figure
          label={t('home.walk.distance')}
          value={formatDistance(walk.distanceM)}
        />
        <Figure
          label={t('home.walk.places')}
          value={formatNumber(walk.playedPlaceIds.length)}
        />
      </Card>
      <ButtonRow>
        <Button
          label={t('home.walk.open')}
          onPress={() => navigation.navigate('PastWalk', { walkId: walk.id })}
        />
        <Button
          variant="muted"
          label={t('home.walk.done')}
          onPress={() => walkLifecycle.dismissSummary()}
        />
      </ButtonRow>
    </HomeLayout>
  );
}

function Figure({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  const isStacked = useIsStacked();
  return (
    <View accessible style={isStacked ? styles.stackedFigure : styles.figure}>
      <Typography variant="caption" color="textMuted">
        {label}
      </Typography>
      <Typography role="none" variant={isStacked ? 'itemTitle' : 'heading'}>
        {value}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row' },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'column-reverse',
    alignItems: 'center',
  },
  stackedFigure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
