import { encodePath, getBounds, padBounds } from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
import { getPositionAt, ORIGIN } from '../../../../tests/support/candidates';
import {
  buildArticle,
  buildPlaceSources,
  buildTypedPlace,
} from '../../../../tests/support/narrationBuilders';
import { answerQuestion } from '../../questions/answerQuestion';
import { createKnowledgeBase } from '../../questions/knowledgeBase';
import type { Cell } from '../buildCell';
import { buildMapFacts } from './mapFacts';

const BOUNDARY = {
  type: 'boundary',
  bounds: padBounds(getBounds([ORIGIN]), 550),
} as const;
const LABEL_NODE = { type: 'circle', center: ORIGIN, radiusM: 5000 } as const;

const WALL_ARTICLE = `York City Walls is a ring of stone defences around the old centre, with four gatehouses and a footpath along the top. York City Walls was built in 1250 on earthen ramparts. It is made of pale limestone from a quarry up the river.`;

const town = { ...buildTypedPlace('York', 'town'), ...ORIGIN, id: 'node/1' };
const wall = {
  ...buildTypedPlace('York City Walls', 'cityWall'),
  ...ORIGIN,
  outline: [encodePath([ORIGIN, getPositionAt(700)])],
};

describe.each([
  ['a boundary', BOUNDARY],
  ['only a label node', LABEL_NODE],
])('in a town with %s', (_, extent) => {
  const cell: Cell = {
    places: [],
    areas: [{ area: town, level: 'town', extent }],
  };

  test('narration gets no town for a wall that leaves the box', () => {
    expect(buildMapFacts(wall, undefined, cell).town).toBeUndefined();
  });

  test("a question about the town does not get that wall's date", () => {
    const knowledgeBase = createKnowledgeBase(
      buildPlaceSources({
        place: wall,
        article: buildArticle(WALL_ARTICLE, wall.name),
        map: buildMapFacts(wall, undefined, cell),
      }),
    );

    const answer = answerQuestion('When was York founded?', knowledgeBase);

    expect(answer).toBeUndefined();
  });

  test('a wall whose position is outside the box has a topic town', () => {
    const movedWall = { ...wall, ...getPositionAt(700) };

    expect(buildMapFacts(movedWall, undefined, cell).topicTown).toBe('York');
  });

  test('the town itself has no topic town', () => {
    expect(buildMapFacts(town, undefined, cell).topicTown).toBeUndefined();
  });
});
