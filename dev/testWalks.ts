import { randomUUID } from 'node:crypto';
import {
  encodePath,
  getPathLengthM,
  type Episode,
  type Position,
  type WalkSession,
} from '@hereabouts/contracts';
import type { Backend } from './stack/startStack';
import type { TestUser } from './testUsers';

export function getDestination(
  { providerServer }: Backend,
  name: string,
): Position {
  const destination = providerServer.tour.destinations.find(
    (candidate) => candidate.name === name,
  );
  if (!destination) {
    throw new Error(`the tour has no destination named ${name}`);
  }
  return destination.position;
}

/** Returns what `user` hears at a tour destination, in their language. */
export async function loadDestinationEpisode(
  backend: Backend,
  { api, language }: TestUser,
  name: string,
  kind: 'place' | 'area' = 'place',
): Promise<Episode> {
  const { places, areas } = await api.callFunction('listNearbyPlaces', {
    position: getDestination(backend, name),
    language,
  });
  const town = areas[areas.length - 1];
  const placeId = kind === 'place' ? places[0].id : town.id;
  const { episode } = await api.callFunction('getEpisode', {
    placeId,
    language,
  });
  if (!episode) {
    throw new Error(`the destination ${name} has no ${kind} episode`);
  }
  return episode;
}

export function buildTestWalk(
  path: Position[],
  episodes: Episode[],
): WalkSession {
  return {
    id: randomUUID(),
    language: 'en',
    startedAt: '2027-01-08T14:05:00.000Z',
    playedEpisodeIds: episodes.map(({ id }) => id),
    playedPlaceIds: episodes
      .filter(({ kind }) => kind === 'place')
      .map(({ placeId }) => placeId),
    pathPolyline: encodePath(path),
    distanceM: Math.round(getPathLengthM(path)),
  };
}
