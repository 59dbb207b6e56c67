import {
  getSegmentPosition,
  getSentenceIndex,
  joinSentenceSegments,
} from './audioTimeline';

const segments = [2000, 11_000, 3000].map((durationMs) => ({
  uri: `${durationMs}.wav`,
  durationMs,
}));

test.each([
  [0, 0],
  [2000, 1],
  [12_000, 1],
  [16_000, 2],
])('maps position %d ms to sentence index %d', (positionMs, expectedIndex) => {
  const audio = joinSentenceSegments(segments);

  expect(getSentenceIndex(audio, positionMs)).toBe(expectedIndex);
});

test('finds the segment that contains an offset', () => {
  expect(getSegmentPosition(segments, 12_000)).toEqual({
    segmentIndex: 1,
    positionMs: 10_000,
  });
});

test('maps the total duration to the end of the last segment', () => {
  expect(getSegmentPosition(segments, 16_000)).toEqual({
    segmentIndex: 2,
    positionMs: 3000,
  });
});
