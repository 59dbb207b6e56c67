import type { Language } from '@hereabouts/contracts';
import type { Backend } from '../../dev/stack/startStack';
import { getDestination } from '../../dev/testWalks';
import { listNearbyPlaces } from '../../functions/src/places/listNearbyPlaces';
import {
  listPlacesInRange,
  loadCompleteCell,
} from '../../functions/src/places/loadCell';

export function listPlacesNear(
  backend: Backend,
  destinationName: string,
  language: Language = 'en',
) {
  return listNearbyPlaces(backend.dependencies, {
    position: getDestination(backend, destinationName),
    language,
  });
}

/** Bypasses a cached partial result. */
export async function loadPlaceAt(
  backend: Backend,
  destinationName: string,
  language: Language = 'en',
) {
  const position = getDestination(backend, destinationName);
  const cell = await loadCompleteCell(backend.dependencies, position, language);
  return listPlacesInRange(cell, position)[0].place;
}
