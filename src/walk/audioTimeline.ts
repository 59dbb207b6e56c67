import { getSum } from '@hereabouts/contracts';
import type { AudioSegment, SegmentPosition } from '../services/audio';

/** One MP3, or one file per sentence. */
export interface NarrationAudio {
  segments: AudioSegment[];
  /** The start of each sentence, counted across all segments. */
  sentenceOffsetsMs: number[];
}

export function getTotalDurationMs(segments: readonly AudioSegment[]): number {
  return getSum(segments.map(({ durationMs }) => durationMs));
}

/** Each of `segments` is one sentence. */
export function joinSentenceSegments(segments: AudioSegment[]): NarrationAudio {
  return {
    segments,
    sentenceOffsetsMs: segments.map((_segment, segmentIndex) =>
      getOffsetMs(segments, { segmentIndex, positionMs: 0 }),
    ),
  };
}

export function getOffsetMs(
  segments: readonly AudioSegment[],
  { segmentIndex, positionMs }: SegmentPosition,
): number {
  return getTotalDurationMs(segments.slice(0, segmentIndex)) + positionMs;
}

/** The inverse of `getOffsetMs`. */
export function getSegmentPosition(
  segments: readonly AudioSegment[],
  offsetMs: number,
): SegmentPosition {
  let segmentIndex = 0;
  let positionMs = offsetMs;
  while (
    segmentIndex < segments.length - 1 &&
    positionMs >= segments[segmentIndex].durationMs
  ) {
    positionMs -= segments[segmentIndex].durationMs;
    segmentIndex += 1;
  }
  return { segmentIndex, positionMs };
}

export function getSentenceIndex(
  { sentenceOffsetsMs }: NarrationAudio,
  positionMs: number,
): number {
  const startedCount = sentenceOffsetsMs.filter(
    (offsetMs) => offsetMs <= positionMs,
  ).length;
  return Math.max(0, startedCount - 1);
}
