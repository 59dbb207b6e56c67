import { buildWalk } from './builders';
import type { FakeBackend } from './FakeBackend';
import { pressControl } from './interactions';
import { renderGuide } from './renderGuide';

export const PLAYED_PLACE_ID = 'way/1';
const WALK_TITLE = 'Morning walk';

export function addPastWalk(backend: FakeBackend) {
  const walk = buildWalk({
    title: WALK_TITLE,
    playedPlaceIds: [PLAYED_PLACE_ID],
    playedEpisodeIds: [backend.getEpisode(PLAYED_PLACE_ID).id],
  });
  backend.walks.set(walk.id, walk);
}

/** The whole app, showing the walk of `addPastWalk`. */
export async function renderPastWalk(phone) {
  const app = await renderGuide(phone);
  await pressControl(phone, 'tab', 'Library');
  await app.pressButton(WALK_TITLE);
  return app;
}
