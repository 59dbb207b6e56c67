import type { OsmElement, Tags } from '../../providers/overpass';
import { isPossibleSight, isVisible } from './elementFilters';
import {
  areWithinDistance,
  getElementGeometry,
  SAME_NAME_DISTANCE_M,
  type Geometry,
} from './elementGeometry';
import { matchesAnySelector } from './elementTypes';

type Segment = Geometry & { tags: Tags };

function isBridge(tags: Tags): boolean {
  return matchesAnySelector(tags, ['bridge', 'man_made=bridge']);
}

function isRoad({ outline, tags }: Segment): boolean {
  return (
    outline.length > 0 &&
    'name' in tags &&
    ('highway' in tags || isBridge(tags))
  );
}

/** A bridge often has the name of its street, and must not extend along it. */
function canContinue(sight: Segment, { tags }: Segment): boolean {
  return (
    tags.name === sight.tags.name && (!isBridge(sight.tags) || isBridge(tags))
  );
}

/** Removes the chain of segments that starts at `sight` from `segments`. */
function extractChain(sight: Segment, segments: Set<Segment>): Segment[] {
  const chain = [sight];
  // The loop also visits the segments that it appends.
  for (const member of chain) {
    for (const segment of segments) {
      if (
        canContinue(sight, segment) &&
        areWithinDistance(member, segment, SAME_NAME_DISTANCE_M)
      ) {
        chain.push(segment);
        segments.delete(segment);
      }
    }
  }
  return chain;
}

/**
 * A street or bridge consists of several ways, of which often only some have
 * its link. Adds the others among `elements` to the outlines of `sights`.
 */
export function addUntaggedSegments<Sight extends Segment>(
  sights: Sight[],
  elements: OsmElement[],
): Sight[] {
  const roadNames = new Set(sights.filter(isRoad).map(({ tags }) => tags.name));
  const segments = new Set(
    elements
      .filter(
        ({ tags }) =>
          roadNames.has(tags.name) && isVisible(tags) && !isPossibleSight(tags),
      )
      .map((element) => ({
        ...getElementGeometry(element),
        tags: element.tags,
      }))
      .filter(isRoad),
  );
  return sights.map((sight) => {
    const chain = isRoad(sight) ? extractChain(sight, segments) : [sight];
    return { ...sight, outline: chain.flatMap(({ outline }) => outline) };
  });
}
