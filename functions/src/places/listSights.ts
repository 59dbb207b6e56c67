import {
  getBounds,
  getBoundsCenter,
  padBounds,
  type Bounds,
  type Language,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { buildSightsQuery } from '../providers/overpassQueries';
import { buildCell, type Cell } from './buildCell';
import { getArticleTitles, type Candidate } from './candidates/candidate';
import { discoverCandidates } from './candidates/discoverCandidates';
import { computeImportance } from './candidates/importance';
import { mergeCandidates } from './candidates/mergeCandidates';
import { alignBoundsToCells } from './cells';
import { isAreaElement } from './map/elementTypes';
import { getCollectedResult, hasAllText } from './partialResults';
import { readPlaceRecords } from './placeRecords';

/** Three batches each for Wikidata and Commons. */
const MAX_SIGHT_COUNT = 150;
/** Geosearch refuses a box larger than 20 × 20 km. */
const MAX_RADIUS_M = 9000;

export interface Sights extends Cell {
  /** A provider failed or was late, so places may be missing. */
  isPartial: boolean;
}

function clampBounds(bounds: Bounds): Bounds {
  const limit = padBounds(getBounds([getBoundsCenter(bounds)]), MAX_RADIUS_M);
  return {
    south: Math.max(bounds.south, limit.south),
    west: Math.max(bounds.west, limit.west),
    north: Math.min(bounds.north, limit.north),
    east: Math.min(bounds.east, limit.east),
  };
}

/** Ranks by map tags, articles and listings, before any per-place request. */
function selectShortlist(candidates: Candidate[]): Candidate[] {
  return mergeCandidates(candidates)
    .map((candidate) => ({
      candidate,
      priority: isAreaElement(candidate.feature?.tags ?? {})
        ? 1
        : computeImportance(candidate),
    }))
    .sort((first, second) => second.priority - first.priority)
    .slice(0, MAX_SIGHT_COUNT)
    .map(({ candidate }) => candidate);
}

function hasArticleOrListing(candidate: Candidate): boolean {
  return (
    Object.keys({ ...getArticleTitles(candidate), ...candidate.listings })
      .length > 0
  );
}

/** A place with map tags only can have too few facts for an episode. */
async function removeMapOnlyPlaces(
  dependencies: Dependencies,
  { places, areas }: Cell,
): Promise<Cell> {
  const records = await readPlaceRecords(
    dependencies,
    places.map(({ id }) => id),
  );
  const keptIds = new Set(
    records.filter(hasArticleOrListing).map(({ id }) => id),
  );
  return { places: places.filter(({ id }) => keptIds.has(id)), areas };
}

/**
 * Lists the best-known places with an article or listing in the cells that
 * `requestedBounds` touches, most important first, with one query per provider.
 */
export async function listSights(
  dependencies: Dependencies,
  requestedBounds: Bounds,
  language: Language,
): Promise<Sights> {
  const bounds = alignBoundsToCells(clampBounds(requestedBounds));
  const key = `sights/${language}/${JSON.stringify(bounds)}`;
  const { value: cell, missingSources } = await getCollectedResult(
    dependencies,
    key,
    dependencies.config.timeoutsMs.sights,
    async (collector) => {
      const discovery = await discoverCandidates(
        dependencies,
        collector,
        bounds,
        language,
        buildSightsQuery,
      );
      const candidates = selectShortlist(discovery.candidates);
      const fullCell = await buildCell(
        dependencies,
        collector,
        { ...discovery, candidates },
        language,
      );
      return removeMapOnlyPlaces(dependencies, fullCell);
    },
  );
  return {
    places: cell.places.toSorted(
      (first, second) => second.importance - first.importance,
    ),
    areas: cell.areas,
    isPartial: !hasAllText(missingSources),
  };
}
