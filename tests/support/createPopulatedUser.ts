import { randomUUID } from 'node:crypto';
import {
  estimateRouteGeometry,
  type Episode,
  type Route,
} from '@hereabouts/contracts';
import type { Backend } from '../../dev/stack/startStack';
import { submitTestReport } from '../../dev/testReports';
import { createTestUser } from '../../dev/testUsers';
import { getUserReference } from '../../functions/src/core/firebase';
import { buildWalk } from './builders';

/** Creates a user with one record of every kind. Each contains `privateText`. */
export async function createPopulatedUser(backend: Backend, episode: Episode) {
  const user = await createTestUser(backend);
  const { api } = user;
  const privateText = `private-${randomUUID()}`;
  const walk = buildWalk({ title: privateText });
  const savedPlace = {
    placeId: `voyage/${privateText}`,
    savedAt: walk.startedAt,
  };
  const route: Route = {
    ...estimateRouteGeometry([
      { lat: 50, lon: 8 },
      { lat: 50.01, lon: 8 },
    ]),
    id: randomUUID(),
    name: privateText,
    origin: 'user',
    stopPlaceIds: ['way/1', 'way/2'],
    createdAt: walk.startedAt,
  };
  await api.callFunction('savePlace', { changeId: randomUUID(), savedPlace });
  await api.callFunction('saveRoute', { changeId: randomUUID(), route });
  const { url: shareUrl } = await api.callFunction('shareWalk', { walk });
  const reportId = await submitTestReport(user, episode, { note: privateText });

  // The question and the photo share one id, which requests pass as `id`.
  const attachmentId = randomUUID();
  const profile = getUserReference(backend.dependencies, user.id);
  await profile
    .collection('questions')
    .doc(attachmentId)
    .set({ walkId: walk.id, text: privateText });
  await profile
    .collection('cameraPhotos')
    .doc(attachmentId)
    .set({ walkId: walk.id, mediaKey: privateText });
  await backend.dependencies.mediaStore.put(privateText, Buffer.from('photo'));
  return {
    ...user,
    privateText,
    savedPlace,
    route,
    walk,
    shareUrl,
    reportId,
    attachmentId,
  };
}

export type PopulatedUser = Awaited<ReturnType<typeof createPopulatedUser>>;
