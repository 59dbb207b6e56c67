import type { ScenePage } from './ScenePage';

/** Saves the places around the phone, without the screens. */
export async function saveNearbyPlaces({ page }: ScenePage): Promise<void> {
  await page.waitForFunction(
    () =>
      window.phone.rootStore.stores?.nearby.serverResponse?.isPartial === false,
  );
  await page.evaluate(() => {
    const { nearby, savedPlaces } = window.phone.rootStore.stores!;
    return Promise.all(
      nearby.candidates.map(({ place }) => savedPlaces.savePlace(place)),
    );
  });
}
