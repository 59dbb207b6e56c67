import {
  CANDIDATE_RADIUS_M,
  getDistanceToPlaceM,
  type Place,
} from '@hereabouts/contracts';
import { reaction } from 'mobx';
import { SimulatedWalker } from '../../dev/fakes/SimulatedWalker';
import type { ContentStores } from '../../src/stores/content/contentStores';
import { buildEpisode } from './builders';
import { getPosition } from './positions';
import { createTestServices, launchStores } from './stores';

const AREA_PART_COUNT = 2;
/** The lead-in and the 16 s of `buildEpisode`, with a margin. */
export const NARRATION_SEC = 19;

interface Town {
  places?: Place[];
  areas?: Place[];
  containingAreas?: Place[];
  placesWithoutEpisode?: Place[];
}

/** A phone whose API serves `town`. An area's parts are titled `{name} {index}`. */
export function createTownServices({
  places = [],
  areas = [],
  containingAreas = areas,
  placesWithoutEpisode = [],
}: Town = {}) {
  return createTestServices({
    listNearbyPlaces: ({ position }) => ({
      places: [...places, ...placesWithoutEpisode].filter(
        (place) => getDistanceToPlaceM(position, place) <= CANDIDATE_RADIUS_M,
      ),
      areas,
      containingAreas,
      isPartial: false,
    }),
    getEpisode: ({ placeId, language, partIndex = 0 }) => {
      const place = places.find(({ id }) => id === placeId);
      const area = areas.find(({ id }) => id === placeId);
      const partCount = area ? AREA_PART_COUNT : Number(place !== undefined);
      const episode = buildEpisode({
        placeId,
        language,
        partIndex,
        kind: area ? 'area' : 'place',
        title: area ? `${area.name} ${partIndex}` : place?.name,
      });
      return {
        episode: partIndex < partCount ? episode : null,
        partCount,
        facts: [],
      };
    },
  });
}

/** Launches the stores. Fixes begin with the first `standAt` or `moveTo`. */
export async function launchGuide(services = createTownServices()) {
  const { rootStore, stores } = await launchStores(services);
  const walker = new SimulatedWalker(services.location, services.clock);
  /** The title of each narration that has started, in order. */
  const playedTitles: string[] = [];
  let userEastM = 0;
  reaction(
    () => stores.player.episode,
    (episode) => episode && playedTitles.push(episode.title),
  );

  function advanceSeconds(durationSec: number): Promise<void> {
    return services.clock.advanceTime(durationSec * 1000);
  }

  async function standAt(eastM: number, durationSec = 0): Promise<void> {
    userEastM = eastM;
    walker.jumpToPosition(getPosition(eastM));
    await advanceSeconds(durationSec);
  }

  async function moveTo(eastM: number, speedMps = 2): Promise<void> {
    const durationSec = Math.ceil(Math.abs(eastM - userEastM) / speedMps);
    walker.speedMps = speedMps;
    walker.walkPath([getPosition(userEastM), getPosition(eastM)]);
    userEastM = eastM;
    await advanceSeconds(durationSec);
  }

  return {
    ...stores,
    rootStore,
    services,
    walker,
    playedTitles,
    advanceSeconds,
    moveTo,
    standAt,
  };
}

/** Starts a walk at the origin. */
export async function launchWalk(services = createTownServices()) {
  const app = await launchGuide(services);
  await app.standAt(0);
  await app.walkLifecycle.startWalk();
  await app.advanceSeconds(0);
  return app;
}

/** A handler or an operation that never settles. */
export function stallForever(): Promise<never> {
  return new Promise(() => undefined);
}

/** The title of everything that became audible, resumptions included. */
export function listAudioTitles({
  audioPlayer,
}: ReturnType<typeof createTownServices>): string[] {
  return audioPlayer.requests.map(({ title }) => title);
}

/** Stores a finished download of `place`, without map tiles. */
export async function downloadPlace(
  { manifests, media }: ContentStores,
  place: Place,
): Promise<void> {
  const episode = buildEpisode({ placeId: place.id, title: place.name });
  await media.loadFile(episode.audioUrl);
  await manifests.saveManifest({
    target: { type: 'place', id: place.id },
    title: place.name,
    language: 'en',
    colorScheme: 'light',
    stopPlaceIds: [place.id],
    pathPolyline: '',
    requestedAt: episode.createdAt,
    places: [place],
    areas: [],
    lookups: [
      { placeId: place.id, partIndex: 0, episode, partCount: 1, facts: [] },
    ],
    tileKeys: [],
    sizeBytes: episode.audioBytes,
  });
}
