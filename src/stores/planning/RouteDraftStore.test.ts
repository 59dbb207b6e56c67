import {
  buildNumberedPlace,
  buildStops,
  FakeBackend,
} from '../../../tests/support/FakeBackend';
import { RouteDraftStore } from './RouteDraftStore';

async function createNewDraft(stops = buildStops(3), name = 'Stroll') {
  const { stores } = await new FakeBackend().launchPhone();
  return new RouteDraftStore(stores, { name, stops, origin: 'suggested' });
}

async function createStoredDraft() {
  const { stores } = await new FakeBackend().launchPhone();
  const content = {
    name: 'Stroll',
    stops: buildStops(3),
    origin: 'user',
  } as const;
  const { route } = await stores.routes.createRoute(content);
  const draft = new RouteDraftStore(stores, { ...content, routeId: route.id });
  return { draft, route, routes: stores.routes };
}

test('refuses a 26th stop and keeps the other 25', async () => {
  const draft = await createNewDraft(buildStops(25));

  draft.addStop(buildNumberedPlace('way/26'));

  expect(draft).toMatchObject({
    refusal: 'tooManyStops',
    stops: buildStops(25),
  });
});

test('refuses a second record of the same place', async () => {
  const stop = { ...buildNumberedPlace('way/1'), wikidataId: 'Q1' };
  const draft = await createNewDraft([stop]);

  draft.addStop({ ...stop, id: 'wikidata/Q1' });

  expect(draft).toMatchObject({ refusal: 'duplicateStop', stops: [stop] });
});

test('clears a refusal when the stops change', async () => {
  const draft = await createNewDraft(buildStops(1));
  draft.validateStops();

  draft.addStop(buildNumberedPlace('way/2'));

  expect(draft.refusal).toBeUndefined();
});

test.each([
  ['blankName', '   '],
  ['nameTooLong', 'a'.repeat(61)],
])('refuses to save with %s and keeps the name', async (nameRefusal, name) => {
  const draft = await createNewDraft(buildStops(2), name);

  await draft.saveDraft();

  expect(draft).toMatchObject({ name, nameRefusal, savedRoute: undefined });
});

test('counts an unedited suggestion as unsaved', async () => {
  const draft = await createNewDraft();

  expect(draft.hasUnsavedChanges).toBe(true);
});

test('keeps the origin of an edited suggestion', async () => {
  const draft = await createNewDraft();
  draft.removeStop('way/2');

  await draft.saveDraft();

  expect(draft.savedRoute.origin).toBe('suggested');
});

test('has no unsaved changes after a move is reversed', async () => {
  const { draft } = await createStoredDraft();

  draft.moveStop(0, 2);
  draft.moveStop(2, 0);

  expect(draft.hasUnsavedChanges).toBe(false);
});

test('updates a stored route instead of creating another', async () => {
  const { draft, route, routes } = await createStoredDraft();
  draft.moveStop(0, 2);

  await draft.saveDraft();

  expect(routes.items).toMatchObject([
    { id: route.id, stopPlaceIds: ['way/2', 'way/3', 'way/1'] },
  ]);
});

test('refuses to save a route that was deleted during the edit', async () => {
  const { draft, route, routes } = await createStoredDraft();
  await routes.deleteRoute(route.id);

  await draft.saveDraft();

  expect(draft.refusal).toBe('routeDeleted');
});
