import { makeAutoObservable, when } from 'mobx';
import type { AudioSegment, SegmentPosition } from '../../../services/audio';
import type { Unsubscribe } from '../../../services/system';
import {
  getOffsetMs,
  getSegmentPosition,
  getSentenceIndex,
  getTotalDurationMs,
  type NarrationAudio,
} from '../../../walk/audioTimeline';

/** The silence that ends a sentence. Progress events are about as far apart. */
const SENTENCE_GAP_MS = 200;

export interface PlaybackOptions {
  audio: NarrationAudio;
  /** Plays before `audio`, and counts for neither position nor duration. */
  leadIn: AudioSegment[];
  /** Skips the lead-in and the sentences before this one. */
  startSentenceIndex?: number;
  title: string;
  artworkUri?: string;
  onEnded(): void;
  onError(): void;
}

/** A piece of audio and the position in it, whether or not it is audible. */
export class Playback {
  /** Counted from the start of the lead-in. */
  private offsetMs = 0;

  constructor(readonly options: PlaybackOptions) {
    makeAutoObservable(this, { options: false });
    if (options.startSentenceIndex !== undefined) {
      this.setSentenceIndex(options.startSentenceIndex);
    }
  }

  get segments(): AudioSegment[] {
    return [...this.options.leadIn, ...this.options.audio.segments];
  }

  get segmentPosition(): SegmentPosition {
    return getSegmentPosition(this.segments, this.offsetMs);
  }

  get durationMs(): number {
    return getTotalDurationMs(this.options.audio.segments);
  }

  get positionMs(): number {
    return Math.max(0, this.offsetMs - this.leadInDurationMs);
  }

  get sentenceIndex(): number {
    return getSentenceIndex(this.options.audio, this.positionMs);
  }

  private get leadInDurationMs(): number {
    return getTotalDurationMs(this.options.leadIn);
  }

  /** Calls `callback` once, in the silence before the next sentence. */
  onSentenceGap(callback: () => void): Unsubscribe {
    const { sentenceOffsetsMs } = this.options.audio;
    const endMs = sentenceOffsetsMs.at(this.sentenceIndex + 1) ?? Infinity;
    return when(() => this.positionMs >= endMs - SENTENCE_GAP_MS, callback);
  }

  setSegmentPosition(position: SegmentPosition): void {
    this.offsetMs = getOffsetMs(this.segments, position);
  }

  setPosition(positionMs: number): void {
    this.offsetMs =
      this.leadInDurationMs +
      Math.min(Math.max(0, positionMs), this.durationMs);
  }

  setSentenceIndex(sentenceIndex: number): void {
    this.setPosition(this.options.audio.sentenceOffsetsMs[sentenceIndex]);
  }
}
