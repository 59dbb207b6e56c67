import {
  estimateRouteMinutes,
  MAX_ROUTE_NAME_LENGTH,
  ROUTE_STOP_RANGE,
  type RouteGeometry,
} from '@hereabouts/contracts';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../i18n/format';
import { type RouteRefusal } from '../stores/library/RouteStore';
import { useFormat } from './useFormat';

interface RouteTexts {
  /** `620 m`, or `approx. 620 m` for an estimate. */
  formatRouteDistance(distanceM: number, isApproximate: boolean): string;
  /** `4 stops · 2.1 km · 34 min`. The time includes listening. */
  formatRouteFigures(geometry: RouteGeometry): string;
  formatRefusal(refusal: RouteRefusal): string;
}

export function useRouteTexts(): RouteTexts {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormat();

  function formatRouteDistance(
    distanceM: number,
    isApproximate: boolean,
  ): string {
    const distance = formatDistance(distanceM);
    return isApproximate
      ? t('routes.approximateDistance', { distance })
      : distance;
  }

  return {
    formatRouteDistance,
    formatRouteFigures({ distanceM, isApproximate, legDistancesM }) {
      const stopCount = legDistancesM.length + 1;
      const duration = formatDuration(
        estimateRouteMinutes(distanceM, stopCount),
      );
      return joinDetails(
        t('routes.stopCount', { count: stopCount }),
        formatRouteDistance(distanceM, isApproximate),
        // A wrapping line must not separate the hours from the minutes.
        duration.replace(' ', '\u00a0'),
      );
    },
    formatRefusal: (refusal) =>
      t(`routes.refusal.${refusal}`, {
        ...ROUTE_STOP_RANGE,
        maxLength: MAX_ROUTE_NAME_LENGTH,
      }),
  };
}
