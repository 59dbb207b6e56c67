import {
  decodePath,
  encodePath,
  estimateRouteGeometry,
  ROUTE_STOP_RANGE,
  routeNameSchema,
  type Position,
  type RouteGeometry,
} from '@hereabouts/contracts';

export type NameRefusal = 'blankName' | 'nameTooLong';
export type StopRefusal = 'duplicateStop' | 'tooFewStops' | 'tooManyStops';

export function findNameRefusal(name: string): NameRefusal | undefined {
  if (routeNameSchema.safeParse(name).success) {
    return undefined;
  }
  return name.trim() === '' ? 'blankName' : 'nameTooLong';
}

export function findStopRefusal(
  stopPlaceIds: readonly string[],
): StopRefusal | undefined {
  if (new Set(stopPlaceIds).size < stopPlaceIds.length) {
    return 'duplicateStop';
  }
  if (stopPlaceIds.length < ROUTE_STOP_RANGE.min) {
    return 'tooFewStops';
  }
  return stopPlaceIds.length > ROUTE_STOP_RANGE.max
    ? 'tooManyStops'
    : undefined;
}

/** Keeps the measured legs, and needs no place but the new one. */
export function appendEstimatedLeg(
  geometry: RouteGeometry,
  stop: Position,
): RouteGeometry {
  const path = [...decodePath(geometry.pathPolyline), stop];
  const legDistanceM = estimateRouteGeometry(path.slice(-2)).distanceM;
  return {
    distanceM: geometry.distanceM + legDistanceM,
    legDistancesM: [...geometry.legDistancesM, legDistanceM],
    pathPolyline: encodePath(path),
    isApproximate: true,
  };
}
