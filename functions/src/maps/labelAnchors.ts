import type { Point } from '@hereabouts/contracts';

/** The centre of a label, and the angle of its baseline. */
export interface Anchor extends Point {
  angleRad: number;
}

const SAMPLE_INTERVAL_PT = 6;
/** A straight label still reads as part of a line that bends this far. */
const MAX_DEVIATION_PT = 4;

export function getDistancePt(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

/** Moves each line that continues the end of `line` out of `otherLines`. */
function extendLine(line: Point[], otherLines: Set<Point[]>): Point[] {
  const end = line[line.length - 1];
  for (const otherLine of otherLines) {
    const continuation = [otherLine, otherLine.toReversed()].find(
      ([start]) => getDistancePt(end, start) === 0,
    );
    if (continuation) {
      otherLines.delete(otherLine);
      return extendLine([...line, ...continuation.slice(1)], otherLines);
    }
  }
  return line;
}

/** A street consists of many ways, and most are too short for its name. */
export function mergeLines(lines: Point[][]): Point[][] {
  const remainingLines = new Set(lines);
  const mergedLines: Point[][] = [];
  for (const line of remainingLines) {
    remainingLines.delete(line);
    const extendedLine = extendLine(line, remainingLines);
    mergedLines.push(extendLine(extendedLine.toReversed(), remainingLines));
  }
  return mergedLines;
}

function sampleLine(line: Point[]): Point[] {
  const samples: Point[] = [];
  let offsetPt = 0;
  line.slice(1).forEach((end, index) => {
    const lengthPt = getDistancePt(line[index], end);
    for (; offsetPt < lengthPt; offsetPt += SAMPLE_INTERVAL_PT) {
      samples.push(interpolatePoint(line[index], end, offsetPt / lengthPt));
    }
    offsetPt -= lengthPt;
  });
  return samples;
}

function isStraight(samples: Point[]): boolean {
  const lastIndex = samples.length - 1;
  return samples.every(
    (sample, index) =>
      getDistancePt(
        sample,
        interpolatePoint(samples[0], samples[lastIndex], index / lastIndex),
      ) <= MAX_DEVIATION_PT,
  );
}

function createAnchor(samples: Point[]): Anchor {
  const [start, end] = [samples[0], samples[samples.length - 1]];
  const chordCenter = interpolatePoint(start, end, 0.5);
  return {
    ...interpolatePoint(chordCenter, samples[samples.length >> 1], 0.5),
    // Unlike atan2, atan never turns the text upside down.
    angleRad: Math.atan((end.y - start.y) / (end.x - start.x)),
  };
}

/** Each straight stretch of `widthPt`, those nearest the line's middle first. */
export function listLineAnchors(line: Point[], widthPt: number): Anchor[] {
  const samples = sampleLine(line);
  const windowSize = Math.ceil(widthPt / SAMPLE_INTERVAL_PT) + 1;
  const lastStartIndex = samples.length - windowSize;
  const getOffCenter = (index: number): number =>
    Math.abs(index - lastStartIndex / 2);
  return Array.from({ length: lastStartIndex + 1 }, (_, index) => index)
    .sort((left, right) => getOffCenter(left) - getOffCenter(right))
    .map((index) => samples.slice(index, index + windowSize))
    .filter(isStraight)
    .map(createAnchor);
}
