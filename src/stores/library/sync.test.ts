import { ApiError, HOUR_MS, LANGUAGES } from '@hereabouts/contracts';
import fc from 'fast-check';
import { buildEpisode, buildWalk } from '../../../tests/support/builders';
import { buildStops, FakeBackend } from '../../../tests/support/FakeBackend';
import { restartStores, setNetwork } from '../../../tests/support/stores';

const PLACES = buildStops(3);
const WALKS = PLACES.map((_, index) =>
  buildWalk({ startedAt: new Date(index * HOUR_MS).toISOString() }),
);
const NETWORK_DELAY_MS = 5000;

/** Each step changes the phone, and records the user's intent in `expected`. */
const STEPS = {
  async savePlace({ phone, expected }, value) {
    const place = selectItem(PLACES, value);
    expected.savedPlaceIds.add(place.id);
    await phone.stores.savedPlaces.savePlace(place);
  },
  async deleteSavedPlace({ phone, expected }, value) {
    const { id } = selectItem(PLACES, value);
    expected.savedPlaceIds.delete(id);
    await phone.stores.savedPlaces.deleteSavedPlace(id);
  },
  async saveRoute({ phone, expected }, value) {
    const { routes } = phone.stores;
    const routeId = selectItem(
      [...expected.routeNames.keys(), undefined],
      value,
    );
    const draft = { name: `Route ${value}`, stops: PLACES.slice(value % 2) };
    const { route } = await (routeId
      ? routes.updateRoute(routeId, draft)
      : routes.createRoute(draft));
    expected.routeNames.set(route.id, draft.name);
  },
  async deleteRoute({ phone, expected }, value) {
    const routeId = selectItem([...expected.routeNames.keys()], value);
    if (expected.routeNames.delete(routeId)) {
      await phone.stores.routes.deleteRoute(routeId);
    }
  },
  async saveWalk({ phone, expected }, value) {
    const walk = { ...selectItem(WALKS, value), distanceM: value };
    expected.walkDistances.set(walk.id, value);
    await phone.stores.walkHistory.saveWalk(walk);
  },
  async deleteWalk({ phone, expected }, value) {
    const { id } = selectItem(WALKS, value);
    expected.walkDistances.delete(id);
    await phone.stores.walkHistory.deleteWalk(id);
  },
  async submitReport({ phone, expected }) {
    const draft = { sentenceIndexes: [0], category: 'other', note: '' };
    expected.reportCount += 1;
    await phone.stores.reports.submitReport(buildEpisode(), draft);
  },
  async changeLanguage({ phone, expected }, value) {
    expected.language = selectItem(LANGUAGES, value);
    await phone.stores.preferences.updatePreferences({
      language: expected.language,
    });
  },
  async toggleNetwork({ phone }) {
    await setNetwork(phone, { isOnline: !phone.stores.network.isOnline });
  },
  async enterForeground({ phone }) {
    phone.services.appLifecycle.setForeground(true);
  },
  async advanceTime({ phone }, value) {
    await phone.services.clock.advanceTime(value * 100);
  },
  async restartApp(run) {
    run.phone = await restartStores(run.phone);
  },
};

/** What the network does to one call. `deliver` runs it on the server. */
const FAULTS = {
  none: (deliver) => deliver(),
  lostRequest: () => throwTimeout(),
  lostReply(deliver) {
    deliver();
    throwTimeout();
  },
  lateRequest(deliver, clock) {
    clock.startTimer(deliver, NETWORK_DELAY_MS);
    throwTimeout();
  },
  async lateReply(deliver, clock) {
    const response = deliver();
    await new Promise((resolve) => clock.startTimer(resolve, NETWORK_DELAY_MS));
    return response;
  },
};

function throwTimeout() {
  throw new ApiError('timeout', 'no reply');
}

function selectItem(items, value) {
  return items[value % items.length];
}

/** Applies `faultNames` in a cycle until the returned function is called. */
function injectFaults({ api, clock }, faultNames) {
  const { handlers } = api;
  let callCount = 0;
  api.handlers = Object.fromEntries(
    Object.entries(handlers).map(([name, handleRequest]) => [
      name,
      (request) => {
        callCount += 1;
        const applyFault = FAULTS[selectItem(faultNames, callCount)];
        return applyFault(() => handleRequest(request), clock);
      },
    ]),
  );
  return () => {
    api.handlers = handlers;
  };
}

function summarizeState({ savedPlaces, routes, walks, reports, language }) {
  return {
    savedPlaceIds: new Set(savedPlaces.map(({ placeId }) => placeId)),
    routeNames: new Map(routes.map(({ id, name }) => [id, name])),
    walkDistances: new Map(walks.map(({ id, distanceM }) => [id, distanceM])),
    reportCount: reports.length,
    language,
  };
}

function summarizePhone({ stores }) {
  return summarizeState({
    savedPlaces: stores.savedPlaces.items,
    routes: stores.routes.items,
    walks: stores.walkHistory.items,
    reports: stores.reports.items,
    language: stores.preferences.values.language,
  });
}

function summarizeServer(backend) {
  return summarizeState({
    savedPlaces: [...backend.savedPlaces.values()],
    routes: [...backend.routes.values()],
    walks: [...backend.walks.values()],
    reports: [...backend.reports.values()],
    language: backend.user.language,
  });
}

async function runScenario(steps, faultNames) {
  const backend = new FakeBackend();
  const run = {
    phone: await backend.launchPhone(),
    expected: summarizeServer(backend),
  };
  const { services } = run.phone;
  const removeFaults = injectFaults(services, faultNames);

  for (const [stepName, value] of steps) {
    await STEPS[stepName](run, value);
    expect(summarizePhone(run.phone)).toEqual(run.expected);
  }
  removeFaults();
  await setNetwork(run.phone, { isOnline: true });
  await services.clock.advanceTime(HOUR_MS);

  expect(summarizeServer(backend)).toEqual(run.expected);
  expect(summarizePhone(run.phone)).toEqual(run.expected);
  expect(run.phone.stores.outbox.pendingCount).toBe(0);
  expect(services.crashReporter.errors).toEqual([]);
}

test('random changes, disconnections, lost replies and restarts end with the server equal to the phone', async () => {
  const steps = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(100)),
    { maxLength: 60, size: 'max' },
  );
  const faultNames = fc.array(fc.constantFrom(...Object.keys(FAULTS)), {
    minLength: 1,
  });

  await fc.assert(fc.asyncProperty(steps, faultNames, runScenario), {
    seed: 20270108,
    numRuns: 100,
  });
});
