import {
  type Place,
  type Position,
  type RouteGeometry,
} from '@hereabouts/contracts';
import { type LibraryContext } from '../library/libraryStores';
import { findNameRefusal } from '../library/routeRules';

export interface RouteSuggestion {
  name: string;
  stops: Place[];
  geometry: RouteGeometry;
  /** The area has fewer places than the duration calls for. */
  isShortened: boolean;
}

/** Rejects with an `ApiError`. The name is valid for `routes.createRoute`. */
export async function fetchRouteSuggestion(
  { i18n, places, preferences, services }: LibraryContext,
  { lat, lon }: Position,
  durationMinutes: number,
): Promise<RouteSuggestion> {
  const { language } = preferences.values;
  const { areaName, geometry, requestedStopCount, stops } =
    await services.api.callFunction('suggestRoute', {
      position: { lat, lon },
      durationMinutes,
      language,
    });
  places.rememberPlaces(stops, language);
  const name = areaName
    ? i18n.t('routes.suggest.areaRouteName', { area: areaName })
    : i18n.t('routes.suggest.firstStopRouteName', { place: stops[0].name });
  return {
    name: findNameRefusal(name) ? i18n.t('routes.suggest.resultLabel') : name,
    stops,
    geometry,
    isShortened: stops.length < requestedStopCount,
  };
}
