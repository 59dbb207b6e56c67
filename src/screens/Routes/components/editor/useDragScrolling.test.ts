import { getScrollStepPt } from './useDragScrolling';

test.each([
  ['upwards near the top edge', 110, -1],
  ['not at all in the middle', 400, 0],
  ['downwards near the bottom edge', 690, 1],
])('scrolls %s', (_title, pointerY, expectedSign) => {
  expect(Math.sign(getScrollStepPt(pointerY, 100, 700))).toBe(expectedSign);
});

test('scrolls no faster beyond the edge than at it', () => {
  expect(getScrollStepPt(900, 100, 700)).toBe(getScrollStepPt(700, 100, 700));
});
