import type { WalkSession } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { useIsStacked } from '../theme/textScale';
import { SPACING } from '../theme/tokens';
import { getWalkDurationMinutes } from '../walk/walkDuration';
import { Typography } from './Typography';

/** The distance, duration and place count of a finished walk, padded for a card. */
export function WalkFigures({ walk }: { walk: WalkSession }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatNumber } = useFormat();
  const isStacked = useIsStacked();
  const placeCount = walk.playedPlaceIds.length;
  const figures = [
    { label: t('home.walk.distance'), value: formatDistance(walk.distanceM) },
    {
      label: t('home.walk.duration'),
      value: formatDuration(getWalkDurationMinutes(walk)),
    },
    {
      // A stacked label precedes its value, so it does not agree with it.
      label: isStacked
        ? t('home.walk.places_other')
        : t('home.walk.places', { count: placeCount }),
      value: formatNumber(placeCount),
    },
  ];
  return (
    <View style={[styles.figures, !isStacked && styles.row]}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          style={isStacked ? styles.stackedFigure : styles.figure}
        >
          <Typography variant="caption" color="textMuted">
            {label}
          </Typography>
          <Typography role="none" variant={isStacked ? 'itemTitle' : 'heading'}>
            {value}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACING.sm, padding: SPACING.lg },
  row: { flexDirection: 'row' },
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
