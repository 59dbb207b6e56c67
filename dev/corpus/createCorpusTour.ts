import {
  getBoundsCenter,
  isInsideBounds,
  type Position,
} from '@hereabouts/contracts';
import type { Tour, WikiPage } from '../providers/dataset';
import { buildStreetGraph } from '../providers/osrm/streetGraph';
import { findNearestPosition, routeTour } from '../providers/routeTour';
import type { OsmExtract } from './corpusFiles';

interface Sight extends Position {
  name: string;
}

/** One sight per subject, named by its first article. */
function listSights({ bounds }: OsmExtract, pages: WikiPage[]): Sight[] {
  const sightsBySubject = new Map<string, Sight>();
  for (const { title, position, wikidataId = title } of pages) {
    if (
      position &&
      isInsideBounds(position, bounds) &&
      !sightsBySubject.has(wikidataId)
    ) {
      sightsBySubject.set(wikidataId, { name: title, ...position });
    }
  }
  return [...sightsBySubject.values()];
}

function orderByNearestNeighbor(start: Position, sights: Sight[]): Sight[] {
  if (sights.length === 0) {
    return [];
  }
  const nearest = findNearestPosition(start, sights);
  return [
    nearest,
    ...orderByNearestNeighbor(
      nearest,
      sights.filter((sight) => sight !== nearest),
    ),
  ];
}

/** Visits the sights with articles, or the extract's centre if it has none. */
export function createCorpusTour(extract: OsmExtract, pages: WikiPage[]): Tour {
  const graph = buildStreetGraph(extract.elements);
  const center = getBoundsCenter(extract.bounds);
  const sights = orderByNearestNeighbor(center, listSights(extract, pages));
  const stops =
    sights.length > 0 ? sights : [{ name: extract.name, ...center }];
  const destinations = stops.map((stop) => {
    const { lat, lon } = findNearestPosition(stop, graph);
    return { name: stop.name, position: { lat, lon } };
  });
  return {
    destinations,
    path: routeTour(
      graph,
      destinations.map(({ position }) => position),
    ),
  };
}
