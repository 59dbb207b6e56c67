import type { Tour, WikiPage } from '../providers/dataset';
import { listElementPaths } from '../providers/osmElements';
import type { OsmExtract } from './corpusFiles';
import {
  getDistanceM,
  isInsideBounds,
  type Position,
} from '@hereabouts/contracts';

export function createCorpusTour(extract: OsmExtract, pages: WikiPage[]): Tour {
  const streetVertices = extract.elements
    .filter(({ tags }) => tags?.highway)
    .flatMap(listElementPaths)
    .flat();
  const findStreetVertex = (target: Position): Position =>
    streetVertices.reduce((nearest, vertex) =>
      getDistanceM(target, vertex) < getDistanceM(target, nearest)
        ? vertex
        : nearest,
    );
  const destinations = pages.flatMap(({ title, position }) =>
    position && isInsideBounds(position, extract.bounds)
      ? [{ name: title, position: findStreetVertex(position) }]
      : [],
  );
  return { destinations, path: destinations.map(({ position }) => position) };
}
