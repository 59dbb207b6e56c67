import type { Language, Place } from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import {
  getSlotCollection,
  getSlotId,
  type SlotDocument,
} from '../episodes/episodeDocuments';
import { isSlotFresh } from '../episodes/isSlotFresh';
import { GENERATOR_VERSION } from '../narration/generatorVersion';

/**
 * Those of `places` that are known to have no episode in `language`, because a
 * reviewer withdrew it or a recent check found its sources insufficient.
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
  const snapshots = await dependencies.firestore.getAll(...references);
  return places.filter((_place, index) => {
    const slot = snapshots[index].data() as SlotDocument | undefined;
    return slot?.episodeId === null && isSlotFresh(slot, GENERATOR_VERSION);
  });
}
