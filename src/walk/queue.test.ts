import { buildPlaceAt, getPosition } from '../../tests/support/positions';
import { rankCandidates } from './candidates';
import { selectPendingCandidate } from './queue';

const gate = buildPlaceAt('Gate', 20);
const mill = buildPlaceAt('Mill', 35);
const tower = buildPlaceAt('Tower', 70);

test('selects nothing when no place is in range', () => {
  const candidates = rankCandidates([tower], getPosition(0));

  expect(selectPendingCandidate(candidates, undefined)).toBeUndefined();
});

test('replaces the pending place with a nearer one', () => {
  const candidates = rankCandidates([mill, gate], getPosition(0));

  expect(selectPendingCandidate(candidates, mill.id)?.place).toBe(gate);
});

test('keeps a pending place that has left the trigger range', () => {
  const candidates = rankCandidates([tower], getPosition(0));

  expect(selectPendingCandidate(candidates, tower.id)?.place).toBe(tower);
});
