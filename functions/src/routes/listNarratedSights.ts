import type { Bounds, Language } from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { getArticleTitles } from '../places/candidates/candidate';
import { listSights, type Sights } from '../places/listSights';
import { readPlaceRecords, type PlaceRecord } from '../places/placeRecords';

/** A place with map tags only can have too few facts for an episode. */
function hasArticleOrListing(record: PlaceRecord): boolean {
  return (
    Object.keys({ ...getArticleTitles(record), ...record.listings }).length > 0
  );
}

/** Like `listSights`, with only the places that are certain to have an episode. */
export async function listNarratedSights(
  dependencies: Dependencies,
  bounds: Bounds,
  language: Language,
): Promise<Sights> {
  const { places, areas, isPartial } = await listSights(
    dependencies,
    bounds,
    language,
  );
  const records = await readPlaceRecords(
    dependencies,
    places.map(({ id }) => id),
  );
  const narratedIds = new Set(
    records.filter(hasArticleOrListing).map(({ id }) => id),
  );
  return {
    places: places.filter(({ id }) => narratedIds.has(id)),
    areas,
    isPartial,
  };
}
