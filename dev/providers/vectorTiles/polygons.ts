import {
  addOffset,
  getDistanceM,
  getOffset,
  isClosedRing,
  isInsideRing,
  type Position,
} from '@hereabouts/contracts';

/** An outer ring followed by its holes. */
export type Polygon = Position[][];

function getGapM(from: Position[], to: Position[]): number {
  return getDistanceM(from[from.length - 1], to[0]);
}

/**
 * Joins paths end to end, nearest end first, until the chain's own start is
 * nearer than any other path. This bridges the gaps that an extract's edge
 * leaves in a ring.
 */
function joinPaths(paths: Position[][], isReversible: boolean): Position[][] {
  const remainingPaths = new Set(paths);
  const chains: Position[][] = [];
  for (const firstPath of remainingPaths) {
    remainingPaths.delete(firstPath);
    let chain = firstPath;
    while (remainingPaths.size > 0 && !isClosedRing(chain)) {
      const [nearest] = [...remainingPaths]
        .flatMap((path) =>
          (isReversible ? [path, path.toReversed()] : [path]).flatMap(
            (part) => [
              { path, parts: [chain, part], gapM: getGapM(chain, part) },
              { path, parts: [part, chain], gapM: getGapM(part, chain) },
            ],
          ),
        )
        .sort((left, right) => left.gapM - right.gapM);
      if (nearest.gapM >= getGapM(chain, chain)) {
        break;
      }
      remainingPaths.delete(nearest.path);
      chain = nearest.parts.flat();
    }
    chains.push(chain);
  }
  return chains;
}

function assembleRings(paths: Position[][]): Position[][] {
  return joinPaths(paths, true)
    .map((chain) => (isClosedRing(chain) ? chain : [...chain, chain[0]]))
    .filter(isClosedRing);
}

export function assemblePolygons(
  outerPaths: Position[][],
  innerPaths: Position[][],
): Polygon[] {
  const holes = assembleRings(innerPaths);
  return assembleRings(outerPaths).map((ring) => [
    ring,
    ...holes.filter((hole) => isInsideRing(hole[0], ring)),
  ]);
}

/**
 * OpenStreetMap has no sea polygons: the sea lies to the right of a coastline.
 * Each open coastline is closed as far out at sea as its ends are apart.
 */
export function assembleOcean(coastlines: Position[][]): Polygon[] {
  const chains = joinPaths(coastlines, false);
  const shores = chains
    .filter((chain) => !isClosedRing(chain))
    .map((shore) => {
      const [start, end] = [shore[0], shore[shore.length - 1]];
      const { eastM, northM } = getOffset(start, end);
      const seaward = { eastM: northM, northM: -eastM };
      return [...shore, addOffset(end, seaward), addOffset(start, seaward)];
    });
  return assemblePolygons(shores, chains.filter(isClosedRing));
}
