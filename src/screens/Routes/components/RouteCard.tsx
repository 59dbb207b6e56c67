import { type Route } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Badge } from '../../../components/feedback/Badge';
import { Card } from '../../../components/lists/Card';
import { Typography } from '../../../components/Typography';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRouteTexts } from '../../../hooks/useRouteTexts';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/tokens';
import { RouteCollage } from './RouteCollage';

export const RouteCard = observer(function RouteCard({
  route,
}: {
  route: Route;
}) {
  const { t } = useTranslation();
  const { formatRouteFigures } = useRouteTexts();
  const navigation = useAppNavigation();
  const { downloads, places, routeProgress } = useStores();
  const download = downloads.getDownload({ type: 'route', id: route.id });
  return (
    <Touchable
      onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
      style={styles.item}
    >
      <Card>
        <RouteCollage
          stops={places.getPlaces(route.stopPlaceIds)}
          pathPolyline={route.pathPolyline}
        />
        <View style={styles.summary}>
          <View style={styles.text}>
            <Typography variant="heading">{route.name}</Typography>
            <Typography variant="caption" color="textMuted">
              {formatRouteFigures(route)}
            </Typography>
          </View>
          {routeProgress.route?.id === route.id && (
            <Badge tone="accentSoft" label={t('routes.active')} />
          )}
          {download?.isPlayable && <Badge label={t('routes.downloaded')} />}
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  item: { marginTop: SPACING.lg },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
