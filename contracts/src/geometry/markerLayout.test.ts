import { describe, expect, test } from 'vitest';
import { layOutMarkers, type RoundMarker } from './markerLayout';
import { getPointDistancePt } from './segments';

const RADIUS_PT = 12;

function buildMarker(x: number, y: number): RoundMarker {
  return { anchor: { x, y }, radiusPt: RADIUS_PT };
}

test('leaves markers that have room on their anchors', () => {
  expect(layOutMarkers([buildMarker(0, 0), buildMarker(30, 0)])).toEqual([
    { x: 0, y: 0 },
    { x: 30, y: 0 },
  ]);
});

describe.each([0, 8, 20])('25 markers on a grid of %d pt', (stepPt) => {
  const markers = Array.from({ length: 25 }, (_, index) =>
    buildMarker(
      140 + stepPt * (index % 5),
      40 + stepPt * Math.floor(index / 5),
    ),
  );
  const frame = { left: 0, top: 0, width: 360, height: 200 };
  const centers = layOutMarkers(markers, { frame });

  test('do not overlap', () => {
    const distancesPt = centers.flatMap((center, index) =>
      centers
        .slice(index + 1)
        .map((other) => getPointDistancePt(center, other)),
    );

    expect(Math.min(...distancesPt)).toBeGreaterThan(2 * RADIUS_PT);
  });

  test('cover no anchor of another marker', () => {
    const distancesPt = centers.flatMap((center, index) =>
      markers
        .filter((_, otherIndex) => otherIndex !== index)
        .map(({ anchor }) => getPointDistancePt(center, anchor)),
    );

    expect(Math.min(...distancesPt)).toBeGreaterThan(RADIUS_PT);
  });

  test('stay inside the frame', () => {
    const marginsPt = centers.flatMap(({ x, y }) => [
      x,
      y,
      frame.width - x,
      frame.height - y,
    ]);

    expect(Math.min(...marginsPt)).toBeGreaterThanOrEqual(RADIUS_PT);
  });
});

test('moves a marker away from a fixed one', () => {
  const [center, fixedCenter] = layOutMarkers([
    buildMarker(0, 0),
    { ...buildMarker(20, 0), isFixed: true },
  ]);

  expect(getPointDistancePt(center, fixedCenter)).toBeGreaterThan(
    2 * RADIUS_PT,
  );
});

test('leaves a fixed marker on a shared anchor', () => {
  const [fixedCenter] = layOutMarkers([
    { ...buildMarker(0, 0), isFixed: true },
    buildMarker(0, 0),
  ]);

  expect(fixedCenter).toEqual({ x: 0, y: 0 });
});

test('moves markers beside a path and not along it', () => {
  const paths = [
    [
      { x: 0, y: -100 },
      { x: 0, y: 100 },
    ],
  ];

  const centers = layOutMarkers([buildMarker(0, 0), buildMarker(0, 5)], {
    paths,
  });

  expect(
    Math.min(...centers.map(({ x }) => Math.abs(x))),
  ).toBeGreaterThanOrEqual(RADIUS_PT);
});
