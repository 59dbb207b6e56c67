import type { Backend } from '../../dev/stack/startStack';
import { listNearbyPlaces } from '../../functions/src/places/listNearbyPlaces';
import {
  listPlacesInRange,
  loadCompleteCell,
} from '../../functions/src/places/loadCell';
import type { Language } from '@hereabouts/contracts';

export function getDestination({ providerServer }: Backend, name: string) {
  const destination = providerServer.tour.destinations.find(
    (entry) => entry.name === name,
  );
  if (!destination) {
    throw new Error(`the sample tour has no destination named ${name}`);
  }
  return destination.position;
}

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

/** Waits for every provider, so the result does not depend on the machine's speed. */
export async function loadPlaceAt(
  backend: Backend,
  destinationName: string,
  language: Language = 'en',
) {
  const position = getDestination(backend, destinationName);
  const cell = await loadCompleteCell(backend.dependencies, position, language);
  return listPlacesInRange(cell, position)[0].place;
}
