import {
  addOffset,
  estimateRouteGeometry,
  type Place,
} from '@hereabouts/contracts';
import { refuseCall } from '../refuseCall';
import type { ScenePage } from '../ScenePage';

/** The sample town has too few sights, so each gets a neighbour. */
function addNeighbors(sights: Place[]): Place[] {
  return sights.flatMap((sight, index) => {
    const neighbor = {
      ...sight,
      ...addOffset(sight, {
        eastM: 90 * Math.cos(index),
        northM: 90 * Math.sin(index),
      }),
      id: `node/${index + 900_000}`,
      name: `${sight.name} II`,
      outline: [],
      wikidataId: undefined,
    };
    return [sight, neighbor];
  });
}

export async function runScene(phone: ScenePage): Promise<void> {
  const { page, t, language } = phone;
  await phone.signIn();
  await page.waitForFunction(
    () => window.phone.rootStore.stores?.location.position,
  );
  const { stops, geometry } = await page.evaluate((requestLanguage) => {
    const { services, stores } = window.phone.rootStore;
    return services.api.callFunction('suggestRoute', {
      position: stores!.location.position!,
      durationMinutes: 240,
      language: requestLanguage,
    });
  }, language);
  // The server would reject the neighbours, which it does not know.
  await page.route('**/saveRoute', refuseCall);
  await phone.openTab('routes');
  async function openRoute(name: string, routeStops: Place[]): Promise<void> {
    await page.evaluate(
      (draft) => window.phone.rootStore.stores!.routes.createRoute(draft),
      {
        name,
        stops: routeStops,
        geometry: {
          ...estimateRouteGeometry(routeStops),
          pathPolyline: geometry.pathPolyline,
          isApproximate: false,
        },
      },
    );
    await phone.pressButton(name);
  }

  await openRoute('Highlights', stops);
  await phone.captureScreen('route-long');
  await phone.pressButton(t('common.back'));

  await openRoute('Grand Tour', addNeighbors(stops));
  await phone.captureScreen('route-longest');
  await phone.pressExactButton(t('map.label'));
  await phone.captureScreen('map-route-longest');
  await phone.pressButton(t('common.close'));

  await phone.pressExactButton(t('routes.start'));
  await page.waitForFunction(
    () => window.phone.rootStore.stores?.player.episode,
  );
  await phone.pressExactButton(t('map.label'));
  await phone.captureScreen('map-route-longest-following');

  await phone.pressButton(t('common.close'));
  await phone.pressExactButton(t('player.hide'));
  await phone.captureScreen('route-longest-in-progress');
  await phone.pressExactButton(t('map.label'));
  await phone.captureScreen('map-route-longest-in-progress');
}
