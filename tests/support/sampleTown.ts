import { SECOND_MS } from '@hereabouts/contracts';
import { act } from '@testing-library/react-native';
import { fetchDestination } from '../../dev/controlClient';

/** A jump is accepted after three fixes, and the speed is known after 15 s. */
export const ARRIVAL_SEC = 20;

export function moveToDestination(phone, destinationName: string) {
  return act(async () => {
    phone.walker.jumpToPosition(await fetchDestination(destinationName));
    await phone.clock.advanceTime(ARRIVAL_SEC * SECOND_MS);
  });
}

export async function fetchPlace(phone, destinationName: string) {
  const { places } = await phone.api.callFunction('listNearbyPlaces', {
    position: await fetchDestination(destinationName),
    language: 'en',
  });
  return places[0];
}

/** Saves the places at `destinationNames` and a route through them, without the screens. */
export async function saveRoute(
  phone,
  { routes, savedPlaces },
  name: string,
  destinationNames: string[],
) {
  const stops = await Promise.all(
    destinationNames.map((destinationName) =>
      fetchPlace(phone, destinationName),
    ),
  );
  await Promise.all(stops.map((stop) => savedPlaces.savePlace(stop)));
  await routes.createRoute({ name, stops });
}
