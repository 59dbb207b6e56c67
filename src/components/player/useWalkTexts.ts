import { MINUTE_MS } from '@hereabouts/contracts';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';
import { joinDetails } from '../../i18n/format';
import type { Side } from '../../walk/heading';

/** A shorter distance is within the error of a good location fix. */
const MIN_DISPLAYED_DISTANCE_M = 8;

interface WalkTexts {
  /** `On your left · 25 m`, `25 m from you` or `You are here`. */
  formatDirection(distanceM: number, side?: Side): string;
  /** `18 min · 1.1 km · 3 places`, for the walk in progress. */
  formatWalkFigures(): string;
}

/** The calling component must be an `observer`. */
export function useWalkTexts(): WalkTexts {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormat();
  const { walk } = useStores();
  return {
    formatDirection(distanceM, side) {
      if (distanceM < MIN_DISPLAYED_DISTANCE_M) {
        return t('player.here');
      }
      const distance = formatDistance(distanceM);
      return side
        ? joinDetails(t(`guide.side.${side}`), distance)
        : t('player.distance', { distance });
    },
    formatWalkFigures() {
      const { distanceM = 0, playedPlaceIds = [] } = walk.session ?? {};
      return joinDetails(
        formatDuration(walk.durationMs / MINUTE_MS),
        formatDistance(distanceM),
        t('common.placeCount', { count: playedPlaceIds.length }),
      );
    },
  };
}
