import { makeAutoObservable, reaction } from 'mobx';
import type { AudioEvent } from '../../../services/audio';
import type { Unsubscribe } from '../../../services/system';
import type { AccountContext } from '../../account/accountStores';
import type { DeadlineClock } from '../DeadlineClock';
import { combineSubscriptions, runEffectWhile } from '../subscriptions';
import type { WalkStore } from '../walk/WalkStore';
import type { InterruptionStore } from './InterruptionStore';
import type { Playback } from './Playback';

/** In order of priority. */
type ChannelName = 'voiceSample' | 'answer' | 'notice' | 'narration';

type Context = AccountContext & {
  deadlineClock: DeadlineClock;
  interruptions: InterruptionStore;
  walk: WalkStore;
};

/**
 * Decides which playback is audible, and is the only store that drives the
 * audio player. Other apps are ducked exactly while a playback is audible, so
 * no path can leave them ducked.
 */
export class AudioOutputStore {
  readonly channels: Partial<Record<ChannelName, Playback>> = {};
  /** The user's Pause. */
  isPaused = false;
  private readonly holds = new Set<symbol>();
  private unsubscribe?: Unsubscribe;

  constructor(private readonly context: Context) {
    makeAutoObservable<this, 'context'>(this, { context: false });
  }

  /** Whether narration and notices have to wait. */
  get isSuspended(): boolean {
    return this.isPaused || this.isInterrupted;
  }

  private get audiblePlayback(): Playback | undefined {
    const { notice, narration } = this.channels;
    if (this.context.interruptions.interruption === 'call') {
      return undefined;
    }
    return this.isSuspended ? this.priorityPlayback : (notice ?? narration);
  }

  /** What the user just asked to hear, which also plays during a pause. */
  private get priorityPlayback(): Playback | undefined {
    return this.channels.voiceSample ?? this.channels.answer;
  }

  /** Suspended for a reason that ends without the user's Play. */
  private get isInterrupted(): boolean {
    return (
      this.holds.size > 0 ||
      this.priorityPlayback !== undefined ||
      this.context.interruptions.interruption !== undefined
    );
  }

  private get isInUse(): boolean {
    return (
      this.context.walk.isActive ||
      this.priorityPlayback !== undefined ||
      (this.channels.narration !== undefined && !this.isPaused)
    );
  }

  start(): void {
    const { interruptions, preferences, services } = this.context;
    this.unsubscribe = combineSubscriptions(
      services.audioPlayer.onEvent((event) => this.handleEvent(event)),
      runEffectWhile(
        () => this.isInUse,
        () => interruptions.startPolling(),
      ),
      runEffectWhile(
        () => this.audiblePlayback,
        (playback) => this.startPlayback(playback),
      ),
      reaction(
        () => this.isInterrupted,
        (isInterrupted) => isInterrupted && this.rewindSentence(),
      ),
      reaction(
        () => preferences.values.playbackRate,
        (rate) => this.reportFailure(services.audioPlayer.setRate(rate)),
      ),
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }

  setChannel(name: ChannelName, playback: Playback | undefined): void {
    this.channels[name] = playback;
  }

  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
  }

  /** Suspends narration until the returned, idempotent function is called. */
  acquireHold(): Unsubscribe {
    const hold = Symbol('hold');
    this.holds.add(hold);
    return () => this.releaseHold(hold);
  }

  /** Moves the audio player to the position of `playback`, if it is audible. */
  applyPosition(playback: Playback): void {
    if (playback === this.audiblePlayback) {
      const { audioPlayer } = this.context.services;
      this.reportFailure(audioPlayer.seekTo(playback.segmentPosition));
    }
  }

  /** Resolves once the audio session is free. Nothing may be audible. */
  releaseAudio(): Promise<void> {
    return this.reportFailure(this.context.services.audioPlayer.stopPlayback());
  }

  private releaseHold(hold: symbol): void {
    this.holds.delete(hold);
  }

  private startPlayback(playback: Playback): Unsubscribe {
    const { preferences, services } = this.context;
    services.audioPlayer
      .startPlayback({
        segments: playback.segments,
        start: playback.segmentPosition,
        rate: preferences.values.playbackRate,
        title: playback.options.title,
        artworkUri: playback.options.artworkUri,
      })
      .catch(() => {
        if (playback === this.audiblePlayback) {
          playback.options.onError();
        }
      });
    return () => this.releaseAudio();
  }

  /** Half a sentence makes no sense after a call or an answer. */
  private rewindSentence(): void {
    const { narration } = this.channels;
    if (narration && narration.positionMs > 0) {
      narration.setSentenceIndex(narration.sentenceIndex);
    }
  }

  private handleEvent(event: AudioEvent): void {
    const playback = this.audiblePlayback;
    if (!playback) {
      return;
    }
    if (event.type === 'progress') {
      playback.setSegmentPosition(event);
    } else if (event.type === 'ended') {
      playback.options.onEnded();
    } else if (event.type === 'error') {
      playback.options.onError();
    } else if (event.type === 'interrupted') {
      this.handleInterruptedEvent();
      // An answer or a sample ends for good, so that it cannot hold the guide.
      this.priorityPlayback?.options.onEnded();
    }
    this.context.deadlineClock.runOverdueTimers();
  }

  /** Outside a walk, a user who starts another app's audio has moved on. */
  private async handleInterruptedEvent(): Promise<void> {
    const { interruptions, walk } = this.context;
    await interruptions.reportOtherAudio();
    if (interruptions.interruption === 'otherAudio' && !walk.isActive) {
      this.setPaused(true);
    }
  }

  private reportFailure(operation: Promise<void>): Promise<void> {
    const { crashReporter } = this.context.services;
    return operation.catch((error) => crashReporter.reportError(error));
  }
}
