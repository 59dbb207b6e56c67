import type { Place } from '@hereabouts/contracts';
import {
  buildFixes,
  buildPark,
  buildPlaceAt,
  buildTrack,
  getPosition,
} from '../../tests/support/positions';
import { rankCandidates } from './candidates';
import { canTriggerSoon, selectPrefetchPlaces } from './prefetchSelection';

function selectNames(places: Place[]) {
  const candidates = rankCandidates(places, getPosition(0));
  return selectPrefetchPlaces(candidates).map(({ name }) => name);
}

test('selects the nearest two places', () => {
  const places = [90, 50, 70].map((eastM) => buildPlaceAt(`${eastM} m`, eastM));

  expect(selectNames(places)).toEqual(['50 m', '70 m']);
});

test('selects only the nearest of places beyond 100 m', () => {
  const places = [buildPlaceAt('Tower', 101), buildPlaceAt('Gate', 102)];

  expect(selectNames(places)).toEqual(['Tower']);
});

test('selects a large place earlier, because it triggers earlier', () => {
  const places = [buildPlaceAt('Tower', 101), buildPark(130)];

  expect(selectNames(places)).toEqual(['Park']);
});

test('expects no trigger during a ride', () => {
  const fixes = buildFixes({ speedMps: 11, durationSec: 20 });

  expect(canTriggerSoon(buildTrack(fixes))).toBe(false);
});
