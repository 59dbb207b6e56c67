import type { Bounds, Position } from '@hereabouts/contracts';
import type { OsmBounds, OsmElement, OsmGeometry } from './dataset';

/** For example `way/123`. Ids are unique only within a type. */
export function getElementKey({ type, id }: OsmElement): string {
  return `${type}/${id}`;
}

export function convertFromOsmBounds(bounds: OsmBounds): Bounds {
  const { minlat, minlon, maxlat, maxlon } = bounds;
  return { south: minlat, west: minlon, north: maxlat, east: maxlon };
}

export function convertToOsmBounds(bounds: Bounds): OsmBounds {
  const { south, west, north, east } = bounds;
  return { minlat: south, minlon: west, maxlat: north, maxlon: east };
}

function listGeometries(element: OsmElement): OsmGeometry[] {
  if (element.type === 'node') {
    return [[{ lat: element.lat, lon: element.lon }]];
  }
  if (element.center) {
    return [[element.center]];
  }
  if (element.type === 'way') {
    return [element.geometry ?? []];
  }
  return (element.members ?? []).map(({ lat, lon, geometry = [] }) =>
    lat === undefined || lon === undefined ? geometry : [{ lat, lon }],
  );
}

/** The known vertices of each part of `element`. No path is empty. */
export function listElementPaths(element: OsmElement): Position[][] {
  return listGeometries(element)
    .map((geometry) => geometry.filter((vertex) => vertex !== null))
    .filter((path) => path.length > 0);
}
