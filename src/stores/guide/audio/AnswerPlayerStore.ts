import { makeAutoObservable, reaction } from 'mobx';
import type { Unsubscribe } from '../../../services/system';
import { combineSubscriptions } from '../subscriptions';
import type { WalkStore } from '../walk/WalkStore';
import {
  EpisodeChannel,
  type ChannelContext,
  type JobOutcome,
} from './EpisodeChannel';
import type { Episode } from '@hereabouts/contracts';

/** Plays what Ask and Camera say. The narration waits and resumes afterwards. */
export class AnswerPlayerStore {
  /** The answer that is being prepared or played. */
  episodeId: string | undefined = undefined;
  /** The last answer, if its audio could not be played. */
  failedEpisodeId: string | undefined = undefined;
  private readonly channel: EpisodeChannel;
  private releaseHold?: Unsubscribe;
  private unsubscribe?: Unsubscribe;

  constructor(private readonly context: ChannelContext & { walk: WalkStore }) {
    this.channel = new EpisodeChannel(context, 'answer');
    makeAutoObservable<this, 'context'>(this, { context: false });
  }

  get status(): 'idle' | 'preparing' | 'playing' {
    if (!this.episodeId) {
      return 'idle';
    }
    return this.channel.playback ? 'playing' : 'preparing';
  }

  get positionMs(): number {
    return this.channel.playback?.positionMs ?? 0;
  }

  get durationMs(): number {
    return this.channel.playback?.durationMs ?? 0;
  }

  get sentenceIndex(): number {
    return this.channel.playback?.sentenceIndex ?? 0;
  }

  start(): void {
    const { audioOutput, interruptions, walk } = this.context;
    this.unsubscribe = combineSubscriptions(
      reaction(
        () => interruptions.interruption,
        (interruption) => interruption && this.stopAnswer(),
      ),
      reaction(
        () => audioOutput.isPaused,
        (isPaused) => isPaused && this.stopAnswer(),
      ),
      reaction(
        () => walk.isActive,
        () => this.stopAnswer(),
      ),
    );
  }

  stop(): void {
    this.unsubscribe?.();
    this.stopAnswer();
  }

  /**
   * Stops any answer, suspends the narration and lets no place start, until the
   * returned function is called. Holds can overlap; `playAnswer` has its own.
   */
  holdGuide(): Unsubscribe {
    this.stopAnswer();
    return this.context.audioOutput.acquireHold();
  }

  /** Await it after `holdGuide`, before the microphone starts. */
  waitForSilence(): Promise<void> {
    return this.context.audioOutput.releaseAudio();
  }

  playAnswer(episode: Episode): void {
    this.releaseHold = this.holdGuide();
    this.episodeId = episode.id;
    this.failedEpisodeId = undefined;
    this.channel.startJob({
      loadEpisode: async () => episode,
      onFinished: (outcome) => this.finishAnswer(outcome),
    });
  }

  stopAnswer(): void {
    this.channel.cancelJob();
    this.episodeId = undefined;
    this.releaseHold?.();
  }

  private finishAnswer(outcome: JobOutcome): void {
    this.failedEpisodeId = outcome === 'failed' ? this.episodeId : undefined;
    this.stopAnswer();
  }
}
