import { SECOND_MS } from '@hereabouts/contracts';
import { makeAutoObservable } from 'mobx';
import type { AudioSessionState } from '../../../services/audio';
import type { Unsubscribe } from '../../../services/system';
import type { UserContext } from '../../context';
import type { DeadlineClock } from '../DeadlineClock';

const POLL_INTERVAL_MS = SECOND_MS;
/** Covers another app's navigation prompt. No event reports its end. */
const OTHER_AUDIO_DURATION_MS = 5 * SECOND_MS;

/** `headphones`: they were disconnected. */
type Interruption = 'call' | 'headphones' | 'otherAudio';

/** Detects what silences the guide without the user's Pause. */
export class InterruptionStore {
  private state: AudioSessionState | undefined = undefined;
  private areHeadphonesMissing = false;
  private isOtherAudioActive = false;
  private isPolling = false;
  private cancelPollTimer?: Unsubscribe;
  private cancelOtherAudioTimer?: Unsubscribe;

  constructor(
    private readonly context: UserContext & { deadlineClock: DeadlineClock },
  ) {
    makeAutoObservable<this, 'context'>(this, { context: false });
  }

  get interruption(): Interruption | undefined {
    if (this.state?.isCallActive) {
      return 'call';
    }
    if (this.areHeadphonesMissing) {
      return 'headphones';
    }
    return this.isOtherAudioActive ? 'otherAudio' : undefined;
  }

  /** Returns a function that stops polling and clears the interruption. */
  startPolling(): Unsubscribe {
    this.isPolling = true;
    this.refreshState();
    this.cancelPollTimer = this.context.deadlineClock.startInterval(
      () => this.refreshState(),
      POLL_INTERVAL_MS,
    );
    return () => this.stopPolling();
  }

  async refreshState(): Promise<void> {
    // A failed read keeps the last state until the next poll.
    const state = await this.context.services.audioSession
      .getState()
      .catch(() => undefined);
    if (state && this.isPolling) {
      this.setState(state);
    }
  }

  async reportOtherAudio(): Promise<void> {
    this.isOtherAudioActive = true;
    this.cancelOtherAudioTimer?.();
    this.cancelOtherAudioTimer = this.context.deadlineClock.startTimer(
      () => this.clearOtherAudio(),
      OTHER_AUDIO_DURATION_MS,
    );
    await this.refreshState();
  }

  /** The user's Play overrides every interruption except a call. */
  overrideInterruption(): void {
    this.areHeadphonesMissing = false;
    this.clearOtherAudio();
  }

  private stopPolling(): void {
    this.cancelPollTimer?.();
    this.isPolling = false;
    this.state = undefined;
    this.overrideInterruption();
  }

  private setState(state: AudioSessionState): void {
    if (state.hasHeadphones) {
      this.areHeadphonesMissing = false;
    } else if (this.state?.hasHeadphones) {
      this.areHeadphonesMissing = true;
    }
    this.state = state;
  }

  private clearOtherAudio(): void {
    this.cancelOtherAudioTimer?.();
    this.isOtherAudioActive = false;
  }
}
