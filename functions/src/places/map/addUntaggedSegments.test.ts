import { expect, test } from 'vitest';
import {
  buildElement,
  getPositionAt,
} from '../../../../tests/support/candidates';
import type { OsmElement, Tags } from '../../providers/overpass';
import { addUntaggedSegments } from './addUntaggedSegments';
import { getElementGeometry } from './elementGeometry';

const STREET_TAGS = { highway: 'residential', name: 'Mill Way' };
const BRIDGE_TAGS = { ...STREET_TAGS, bridge: 'yes' };

/** A way of 100 m that starts `westM` east of the origin. */
function buildWay(tags: Tags, westM: number) {
  return buildElement(tags, {
    id: `way/${westM + 1}`,
    center: getPositionAt(westM + 50),
    lines: [[getPositionAt(westM), getPositionAt(westM + 100)]],
  });
}

function countOutlinePaths(sightTags: Tags, otherWays: OsmElement[]) {
  const way = buildWay({ ...sightTags, wikidata: 'Q1' }, 0);
  const [sight] = addUntaggedSegments(
    [{ tags: way.tags, ...getElementGeometry(way) }],
    [way, ...otherWays],
  );
  return sight.outline.length;
}

test('follows a street’s ways in any order', () => {
  const ways = [buildWay(STREET_TAGS, 200), buildWay(STREET_TAGS, 100)];

  expect(countOutlinePaths(STREET_TAGS, ways)).toBe(3);
});

test('joins the halves of a bridge across a 45 m island', () => {
  expect(countOutlinePaths(BRIDGE_TAGS, [buildWay(BRIDGE_TAGS, 145)])).toBe(2);
});

test.each([
  ['the street that it carries', buildWay(STREET_TAGS, 100)],
  ['a distant namesake', buildWay(BRIDGE_TAGS, 300)],
  ['another name', buildWay({ ...BRIDGE_TAGS, name: 'Ferry Way' }, 100)],
  ['another item', buildWay({ ...BRIDGE_TAGS, wikidata: 'Q2' }, 100)],
])('does not extend a bridge to %s', (_description, way) => {
  expect(countOutlinePaths(BRIDGE_TAGS, [way])).toBe(1);
});

test('does not extend a street into its tunnel', () => {
  const tunnel = buildWay({ ...STREET_TAGS, tunnel: 'yes' }, 100);

  expect(countOutlinePaths(STREET_TAGS, [tunnel])).toBe(1);
});
