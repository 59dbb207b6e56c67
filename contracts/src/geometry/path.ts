import { decode, encode } from '@googlemaps/polyline-codec';
import { getSum } from '../collections';
import { addOffset, getDistanceM, getOffset, type Position } from './position';

export function encodePath(path: readonly Position[]): string {
  return encode(path.map(({ lat, lon }) => [lat, lon]));
}

export function decodePath(polyline: string): Position[] {
  return decode(polyline).map(([lat, lon]) => ({ lat, lon }));
}

export function listSegments(
  path: readonly Position[],
): [Position, Position][] {
  return path.slice(1).map((end, index) => [path[index], end]);
}

export function getPathLengthM(path: readonly Position[]): number {
  return getSum(
    listSegments(path).map(([start, end]) => getDistanceM(start, end)),
  );
}

/** `path` must contain at least one position. */
export function getNearestPathPoint(
  position: Position,
  path: readonly Position[],
): Position {
  let start = getOffset(position, path[0]);
  let nearest = start;
  for (let index = 1; index < path.length; index += 1) {
    const end = getOffset(position, path[index]);
    const deltaEastM = end.eastM - start.eastM;
    const deltaNorthM = end.northM - start.northM;
    const projection =
      -(start.eastM * deltaEastM + start.northM * deltaNorthM) /
      (deltaEastM ** 2 + deltaNorthM ** 2 || 1);
    const fraction = Math.min(1, Math.max(0, projection));
    const eastM = start.eastM + fraction * deltaEastM;
    const northM = start.northM + fraction * deltaNorthM;
    if (eastM ** 2 + northM ** 2 < nearest.eastM ** 2 + nearest.northM ** 2) {
      nearest = { eastM, northM };
    }
    start = end;
  }
  return addOffset(position, nearest);
}

export function getDistanceToPathM(
  position: Position,
  path: readonly Position[],
): number {
  return getDistanceM(position, getNearestPathPoint(position, path));
}

export function isClosedRing(path: readonly Position[]): boolean {
  const last = path[path.length - 1];
  return (
    path.length > 3 && path[0].lat === last.lat && path[0].lon === last.lon
  );
}

/** Ray casting: counts the edges that cross the parallel east of `position`. */
export function isInsideRing(
  position: Position,
  ring: readonly Position[],
): boolean {
  const crossings = listSegments(ring).filter(([from, to]) => {
    if (from.lat > position.lat === to.lat > position.lat) {
      return false;
    }
    const start = getOffset(position, from);
    const end = getOffset(position, to);
    const fraction = start.northM / (start.northM - end.northM);
    return start.eastM + fraction * (end.eastM - start.eastM) > 0;
  });
  return crossings.length % 2 === 1;
}

export function getRingAreaM2(ring: readonly Position[]): number {
  const crossProducts = listSegments(ring).map(([from, to]) => {
    const start = getOffset(ring[0], from);
    const end = getOffset(ring[0], to);
    return start.eastM * end.northM - end.eastM * start.northM;
  });
  return Math.abs(getSum(crossProducts)) / 2;
}
