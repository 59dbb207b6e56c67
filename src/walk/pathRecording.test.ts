import {
  buildFix,
  buildFixes,
  buildTrack,
  getPosition,
} from '../../tests/support/positions';
import type { LocationFix } from '../services/location';
import { addFix, type Track } from './fixFilter';
import { extendPath, type RecordedPath } from './pathRecording';

function recordPath(fixes: LocationFix[]) {
  let track: Track | undefined;
  let path: RecordedPath = { positions: [], distanceM: 0 };
  for (const fix of fixes) {
    track = addFix(track, fix);
    path = extendPath(path, track);
  }
  return path;
}

const walkingFixes = buildFixes({ speedMps: 1.5, durationSec: 70 });

test('measures the distance of a walk', () => {
  expect(recordPath(walkingFixes).distanceM).toBeCloseTo(105);
});

test('records one position for a standing phone that jitters', () => {
  const fixes = Array.from({ length: 600 }, (_value, index) =>
    buildFix(index, index % 2 === 0 ? -4 : 4),
  );

  expect(recordPath(fixes).positions).toHaveLength(1);
});

test('adds no distance for a relocation', () => {
  const laterFixes = [300, 301, 302].map((timeSec) => buildFix(timeSec, 3000));

  expect(recordPath([...walkingFixes, ...laterFixes]).distanceM).toBeCloseTo(
    105,
  );
});

test('adds no distance for a ride', () => {
  const fixes = buildFixes({ speedMps: 11, durationSec: 300 });

  expect(recordPath(fixes).distanceM).toBe(0);
});

test('thins out a path that would exceed the polyline limit', () => {
  const positions = Array(10_000).fill(getPosition(0));

  const path = extendPath(
    { positions, distanceM: 0 },
    buildTrack(walkingFixes),
  );

  expect(path.positions).toHaveLength(5001);
});
