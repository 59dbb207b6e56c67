import { listMainStreets, listSectors, type Street } from './mainStreets';
import {
  getLengthM,
  isOnSegment,
  listPathEdges,
  type Point,
  type Segment,
} from './planGeometry';
import { createRandomSource } from './random';
import { createSideStreets } from './sideStreets';
import { subdivideSectors, type Block } from './subdivision';

export interface TownPlan {
  streets: Street[];
  blocks: Block[];
}

const PLAN_SEED = 1248;

function listJunctions(edge: Segment, streetEnds: Point[]): Point[] {
  return streetEnds
    .filter((point) => isOnSegment(point, edge))
    .sort(
      (first, second) =>
        getLengthM([edge[0], first]) - getLengthM([edge[0], second]),
    );
}

/** Adds a vertex wherever a side street ends, so that both streets share it. */
function insertJunctions({ path, tags }: Street, streetEnds: Point[]): Street {
  const vertices = listPathEdges(path).flatMap((edge) => [
    ...listJunctions(edge, streetEnds),
    edge[1],
  ]);
  return { path: [path[0], ...vertices], tags };
}

export function createTownPlan(): TownPlan {
  const { blocks, cuts } = subdivideSectors(
    listSectors(),
    createRandomSource(PLAN_SEED),
  );
  const streetEnds = cuts.flatMap(({ path }) => path);
  const streets = [...listMainStreets(), ...createSideStreets(cuts)];
  return {
    blocks,
    streets: streets.map((street) => insertJunctions(street, streetEnds)),
  };
}
