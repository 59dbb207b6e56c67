import type { Language, Place } from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { getSlotCollection, getSlotId } from '../episodes/episodeDocuments';

/**
 * Those of `places` that are known to have no episode in `language`, because a
 * reviewer withdrew it or its sources were insufficient.
 */
export async function listUnplayablePlaces(
  dependencies: Dependencies,
  places: readonly Place[],
  language: Language,
): Promise<Place[]> {
  if (places.length === 0) {
    return [];
  }
  const references = places.map(({ id }) =>
    getSlotCollection(dependencies).doc(
      getSlotId({ placeId: id, language, kind: 'place', partIndex: 0 }),
    ),
  );
  const slots = await dependencies.firestore.getAll(...references);
  return places.filter(
    (_place, index) => slots[index].get('episodeId') === null,
  );
}
