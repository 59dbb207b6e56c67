import type {
  AudioEvent,
  AudioPlayer,
  AudioSession,
  AudioSessionState,
  PlaybackRequest,
  SegmentPosition,
} from '../../src/services/audio';
import type { Clock, Unsubscribe } from '../../src/services/system';
import { Emitter } from '../../src/utils/Emitter';

const PROGRESS_INTERVAL_MS = 250;

/** Plays silently, at the pace of `clock`. */
export class FakeAudioPlayer implements AudioPlayer {
  chime = { uri: 'chime.wav', durationMs: 500 };
  readonly requests: PlaybackRequest[] = [];
  /** Present from `startPlayback` to `stopPlayback`, while other audio is ducked. */
  activeRequest?: PlaybackRequest;
  private rate = 1;
  private cancelTimer?: Unsubscribe;
  private readonly emitter = new Emitter<AudioEvent>();
  onEvent = this.emitter.addListener;
  emitEvent = this.emitter.emitEvent;

  constructor(private readonly clock: Clock) {}

  async startPlayback(request: PlaybackRequest): Promise<void> {
    this.requests.push(request);
    this.activeRequest = request;
    this.rate = request.rate;
    await this.seekTo(request.start);
  }

  async stopPlayback(): Promise<void> {
    this.cancelTimer?.();
    this.activeRequest = undefined;
  }

  async seekTo(position: SegmentPosition): Promise<void> {
    this.cancelTimer?.();
    if (this.activeRequest) {
      const { segments } = this.activeRequest;
      this.cancelTimer = this.clock.startTimer(
        () => this.advancePosition(segments, position),
        PROGRESS_INTERVAL_MS,
      );
    }
  }

  async setRate(rate: number): Promise<void> {
    this.rate = rate;
  }

  private advancePosition(
    segments: PlaybackRequest['segments'],
    previous: SegmentPosition,
  ): void {
    const positionMs = previous.positionMs + PROGRESS_INTERVAL_MS * this.rate;
    const position =
      positionMs < segments[previous.segmentIndex].durationMs
        ? { segmentIndex: previous.segmentIndex, positionMs }
        : { segmentIndex: previous.segmentIndex + 1, positionMs: 0 };
    if (position.segmentIndex === segments.length) {
      this.emitEvent({ type: 'ended' });
    } else {
      this.seekTo(position);
      this.emitEvent({ type: 'progress', ...position });
    }
  }
}

export class FakeAudioSession implements AudioSession {
  state: AudioSessionState = { isCallActive: false, hasHeadphones: true };

  async getState(): Promise<AudioSessionState> {
    return { ...this.state };
  }
}
