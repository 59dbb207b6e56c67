import { getBounds, type Bounds, type Position } from '@hereabouts/contracts';
import type { OsmElement } from '../dataset';
import { listElementPaths } from '../osmElements';

export interface IndexedElement {
  element: OsmElement;
  paths: Position[][];
  bounds: Bounds;
}

export interface ElementIndex {
  entries: IndexedElement[];
  entriesByTagKey: Map<string, IndexedElement[]>;
}

/** Omits elements without any known vertex. */
export function createElementIndex(elements: OsmElement[]): ElementIndex {
  const entries = elements.flatMap((element) => {
    const paths = listElementPaths(element);
    return paths.length > 0
      ? [{ element, paths, bounds: getBounds(paths.flat()) }]
      : [];
  });
  const entriesByTagKey = new Map<string, IndexedElement[]>();
  for (const entry of entries) {
    for (const key of Object.keys(entry.element.tags ?? {})) {
      const taggedEntries = entriesByTagKey.get(key) ?? [];
      taggedEntries.push(entry);
      entriesByTagKey.set(key, taggedEntries);
    }
  }
  return { entries, entriesByTagKey };
}
