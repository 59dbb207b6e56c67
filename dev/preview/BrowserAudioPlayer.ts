import {
  CHIME_DURATION_MS,
  type AudioEvent,
  type AudioPlayer,
  type AudioSegment,
  type PlaybackRequest,
  type SegmentPosition,
} from '../../src/services/audio';
import { Emitter } from '../../src/utils/Emitter';

export class BrowserAudioPlayer implements AudioPlayer {
  chime = {
    uri: new URL('../../assets/chime.wav', import.meta.url).href,
    durationMs: CHIME_DURATION_MS,
  };
  private readonly element = new Audio();
  private readonly emitter = new Emitter<AudioEvent>();
  private segments: AudioSegment[] = [];
  private segmentIndex = 0;
  onEvent = this.emitter.addListener;

  constructor() {
    const { element, emitter } = this;
    element.addEventListener('timeupdate', () => {
      if (!element.paused && element.readyState >= element.HAVE_CURRENT_DATA) {
        emitter.emitEvent({
          type: 'progress',
          segmentIndex: this.segmentIndex,
          positionMs: element.currentTime * 1000,
        });
      }
    });
    element.addEventListener('ended', () => {
      if (this.segmentIndex + 1 < this.segments.length) {
        this.seekTo({ segmentIndex: this.segmentIndex + 1, positionMs: 0 });
      } else {
        emitter.emitEvent({ type: 'ended' });
      }
    });
  }

  async startPlayback({
    segments,
    start,
    rate,
  }: PlaybackRequest): Promise<void> {
    this.segments = segments;
    await Promise.all([this.setRate(rate), this.seekTo(start)]);
  }

  async stopPlayback(): Promise<void> {
    this.segments = [];
    this.element.pause();
  }

  async seekTo({ segmentIndex, positionMs }: SegmentPosition): Promise<void> {
    const segment = this.segments[segmentIndex];
    if (!segment) {
      return;
    }
    this.segmentIndex = segmentIndex;
    if (this.element.src !== segment.uri) {
      this.element.src = segment.uri;
    }
    this.element.currentTime = positionMs / 1000;
    this.element.play().catch((error: Error) => {
      // A later call aborts a pending play(), which is not a failure.
      if (error.name !== 'AbortError') {
        this.emitter.emitEvent({ type: 'error', error });
      }
    });
  }

  async setRate(rate: number): Promise<void> {
    this.element.defaultPlaybackRate = rate;
    this.element.playbackRate = rate;
  }
}
