import {
  ApiError,
  getBoundsCenter,
  isInsideBounds,
  type Bounds,
  type Language,
} from '@hereabouts/contracts';
import type { Dependencies } from '../../core/dependencies';
import { getWikiCode } from '../../providers/mediaWiki';
import { getCellBounds, REGION_SIZE_M } from '../cells';
import { getMapFeatures, type MapFeatures } from '../map/mapFeatures';
import { getArticlesInBounds, getListingsAround } from '../wikimediaCache';
import {
  convertArticle,
  convertFeature,
  convertListing,
  findGeometry,
  listIdentityKeys,
  type Candidate,
} from './candidate';
import type { SourceCollector } from './SourceCollector';

export interface Discovery {
  /** Unmerged and unverified. Includes the areas. */
  candidates: Candidate[];
  areas: MapFeatures['areas'];
}

/** English has the widest coverage, so it complements every language. */
export function listWikiCodes(language: Language): string[] {
  return [...new Set([getWikiCode(language), 'en'])];
}

/** A guide covers a whole town. Keeps its listings that are in `bounds` or match a candidate. */
function selectListings(
  listings: Candidate[],
  candidates: Candidate[],
  bounds: Bounds,
): Candidate[] {
  const knownKeys = new Set(candidates.flatMap(listIdentityKeys));
  return listings.filter((listing) => {
    const position = findGeometry(listing);
    return (
      (position && isInsideBounds(position, bounds)) ||
      listIdentityKeys(listing).some((key) => knownKeys.has(key))
    );
  });
}

/**
 * Queries the map, the encyclopedia and the travel guide in parallel. Throws
 * `sourcesUnavailable` when all fail, but not while one may still answer.
 */
export async function discoverCandidates(
  dependencies: Dependencies,
  collector: SourceCollector,
  bounds: Bounds,
  language: Language,
  buildMapQuery: (bounds: Bounds) => string,
): Promise<Discovery> {
  const wikiCodes = listWikiCodes(language);
  // There is no Norwegian Wikivoyage.
  const guideCodes = wikiCodes.filter((code) => code !== 'no');
  const regionCenter = getBoundsCenter(
    getCellBounds(getBoundsCenter(bounds), REGION_SIZE_M),
  );
  const [features, articleLists, listingLists] = await Promise.all([
    collector.collectResult(
      'map',
      getMapFeatures(dependencies, bounds, buildMapQuery),
    ),
    Promise.all(
      wikiCodes.map((code) =>
        collector.collectResult(
          'articles',
          getArticlesInBounds(dependencies, code, bounds),
        ),
      ),
    ),
    Promise.all(
      guideCodes.map((code) =>
        collector.collectResult(
          'listings',
          getListingsAround(dependencies, code, regionCenter),
        ),
      ),
    ),
  ]);
  const hasResult = [features, ...articleLists, ...listingLists].some(Boolean);
  if (!hasResult && !collector.hasLateSource) {
    throw new ApiError('sourcesUnavailable', 'every place provider failed');
  }
  const { sights = [], areas = [] } = features ?? {};
  const candidates = [
    ...[...sights, ...areas.map(({ area }) => area)].map(convertFeature),
    ...articleLists.flatMap((articles) => articles ?? []).map(convertArticle),
  ];
  const listings = listingLists
    .flatMap((list) => list ?? [])
    .map(convertListing);
  return {
    candidates: [
      ...candidates,
      ...selectListings(listings, candidates, bounds),
    ],
    areas,
  };
}
