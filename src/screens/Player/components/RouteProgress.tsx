import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/tokens';

/** Absent on a walk without a route. */
export const RouteProgress = observer(function RouteProgress() {
  const { t } = useTranslation();
  const { routeProgress } = useStores();
  const { route } = routeProgress;
  if (!route) {
    return null;
  }
  const reachedCount = routeProgress.reachedStopIds.length;
  const stopCount = route.stopPlaceIds.length;
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <Typography variant="label" style={styles.name}>
          {route.name}
        </Typography>
        <Typography variant="caption" color="textMuted">
          {t('player.routeProgress', { reachedCount, stopCount })}
        </Typography>
      </View>
      <ProgressBar label={route.name} fraction={reachedCount / stopCount} />
    </View>
  );
});

const styles = StyleSheet.create({
  progress: { gap: 6, paddingBottom: SPACING.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  name: { flexShrink: 1 },
});
