import {
  DAY_MS,
  MINUTE_MS,
  type Episode,
  type Place,
} from '@hereabouts/contracts';
import { fetchDestination, fetchTour } from '../controlClient';
import { buildTestWalk } from '../testWalks';
import type { ScenePage } from './ScenePage';

const METRES_PER_MINUTE = 45;

export async function loadPlace(
  phone: ScenePage,
  destinationName: string,
): Promise<Place> {
  const { places } = await phone.page.evaluate(
    (request) =>
      window.phone.rootStore.services.api.callFunction(
        'listNearbyPlaces',
        request,
      ),
    {
      position: await fetchDestination(destinationName),
      language: phone.language,
    },
  );
  return places[0];
}

export async function loadEpisodes(
  phone: ScenePage,
  destinationNames: string[],
): Promise<Episode[]> {
  const responses = await Promise.all(
    destinationNames.map(async (name) =>
      phone.page.evaluate(
        (request) =>
          window.phone.rootStore.services.api.callFunction(
            'getEpisode',
            request,
          ),
        {
          placeId: (await loadPlace(phone, name)).id,
          language: phone.language,
        },
      ),
    ),
  );
  return responses.flatMap(({ episode }) => episode ?? []);
}

interface PastWalk {
  title?: string;
  episodes: Episode[];
  ageDays?: number;
  /** How much of the tour's path the walk covers. */
  tourFraction?: number;
}

export async function savePastWalk(
  phone: ScenePage,
  { title, episodes, ageDays = 0, tourFraction = 1 }: PastWalk,
): Promise<void> {
  const { path } = await fetchTour();
  const walk = buildTestWalk(
    path.slice(0, path.length * tourFraction),
    episodes,
  );
  const startMs = Date.parse(walk.startedAt) - ageDays * DAY_MS;
  const endMs = startMs + (walk.distanceM / METRES_PER_MINUTE) * MINUTE_MS;
  await phone.page.evaluate(
    (session) => window.phone.rootStore.stores?.walkHistory.saveWalk(session),
    {
      ...walk,
      title,
      startedAt: new Date(startMs).toISOString(),
      endedAt: new Date(endMs).toISOString(),
    },
  );
}
