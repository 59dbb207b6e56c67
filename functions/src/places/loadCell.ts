import {
  ApiError,
  CANDIDATE_RADIUS_M,
  getDistanceToPlaceM,
  padBounds,
  type Bounds,
  type Language,
  type Place,
  type Position,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { buildCellQuery } from '../providers/overpassQueries';
import { buildCell, type Cell } from './buildCell';
import { discoverCandidates } from './candidates/discoverCandidates';
import type { SourceCollector } from './candidates/SourceCollector';
import { CELL_SIZE_M, getCellBounds } from './cells';
import {
  getCollectedResult,
  hasAllText,
  type CollectedResult,
} from './partialResults';

export interface PlaceDistance {
  place: Place;
  distanceM: number;
}

/** Includes every place within `CANDIDATE_RADIUS_M` of any position in the cell. */
async function buildPaddedCell(
  dependencies: Dependencies,
  collector: SourceCollector,
  cellBounds: Bounds,
  language: Language,
): Promise<Cell> {
  const bounds = padBounds(cellBounds, CANDIDATE_RADIUS_M);
  const discovery = await discoverCandidates(
    dependencies,
    collector,
    bounds,
    language,
    buildCellQuery,
  );
  return buildCell(dependencies, collector, discovery, language, bounds);
}

/** Returns what the providers have delivered within `timeoutsMs.places`. */
export function loadCell(
  dependencies: Dependencies,
  position: Position,
  language: Language,
): Promise<CollectedResult<Cell>> {
  const bounds = getCellBounds(position, CELL_SIZE_M);
  return getCollectedResult(
    dependencies,
    `cell/${language}/${JSON.stringify(bounds)}`,
    dependencies.config.timeoutsMs.places,
    (collector) => buildPaddedCell(dependencies, collector, bounds, language),
  );
}

/** Waits for slow providers. Throws `sourcesUnavailable` if more than photos is missing. */
export async function loadCompleteCell(
  dependencies: Dependencies,
  position: Position,
  language: Language,
): Promise<Cell> {
  // Failures are left to the second attempt, which has the longer timeout.
  const interactiveResult = await loadCell(
    dependencies,
    position,
    language,
  ).catch(() => undefined);
  if (interactiveResult && hasAllText(interactiveResult.missingSources)) {
    return interactiveResult.value;
  }
  const bounds = getCellBounds(position, CELL_SIZE_M);
  const key = `completeCell/${language}/${JSON.stringify(bounds)}`;
  const { value } = await getCollectedResult(
    dependencies,
    key,
    dependencies.config.timeoutsMs.completeCell,
    async (collector) => {
      const cell = await buildPaddedCell(
        dependencies,
        collector,
        bounds,
        language,
      );
      if (!hasAllText(collector.missingSources)) {
        throw new ApiError(
          'sourcesUnavailable',
          `missing sources: ${[...collector.missingSources].join(', ')}`,
        );
      }
      return cell;
    },
  );
  return value;
}

/** Nearest first. Among the places that contain `position`, the smallest is first. */
export function sortByDistance(
  places: Place[],
  position: Position,
): PlaceDistance[] {
  return places
    .map((place) => ({
      place,
      distanceM: getDistanceToPlaceM(position, place),
    }))
    .sort(
      (first, second) =>
        first.distanceM - second.distanceM ||
        first.place.areaM2 - second.place.areaM2,
    );
}

export function listPlacesInRange(
  { places }: Cell,
  position: Position,
): PlaceDistance[] {
  return sortByDistance(places, position).filter(
    ({ distanceM }) => distanceM <= CANDIDATE_RADIUS_M,
  );
}
