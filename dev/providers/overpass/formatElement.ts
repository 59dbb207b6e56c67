import { getBoundsCenter } from '@hereabouts/contracts';
import { convertToOsmBounds } from '../osmElements';
import type { IndexedElement } from './elementIndex';

const GEOMETRY_MODES = ['center', 'bb', 'geom'];

/** `modes` are the words after `out`. JSON omits the undefined fields. */
export function formatElement(
  { element, bounds, paths }: IndexedElement,
  modes: string[],
): object {
  // Geometry modes do not combine: the last one wins.
  const geometryMode = modes
    .filter((mode) => GEOMETRY_MODES.includes(mode))
    .at(-1);
  const hasGeometry = geometryMode === 'geom';
  const hasBody = !modes.includes('tags');
  const { type, id, tags } = element;
  if (element.type === 'node') {
    return hasBody || geometryMode ? element : { type, id, tags };
  }
  const summary = {
    type,
    id,
    center: geometryMode === 'center' ? getBoundsCenter(bounds) : undefined,
    bounds:
      hasGeometry || geometryMode === 'bb'
        ? convertToOsmBounds(bounds)
        : undefined,
    tags,
  };
  if (element.type === 'way') {
    return {
      ...summary,
      nodes: hasBody ? element.nodes : undefined,
      geometry: hasGeometry ? (element.geometry ?? paths[0]) : undefined,
    };
  }
  const members = (element.members ?? []).map((member) =>
    hasGeometry
      ? member
      : { type: member.type, ref: member.ref, role: member.role },
  );
  return hasBody ? { ...summary, members } : summary;
}
