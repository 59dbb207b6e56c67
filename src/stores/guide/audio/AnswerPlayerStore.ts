import type { Episode } from '@hereabouts/contracts';
import { makeAutoObservable, reaction } from 'mobx';
import type { Unsubscribe } from '../../../services/system';
import type { AppStateStore } from '../../AppStateStore';
import { combineSubscriptions } from '../subscriptions';
import type { WalkStore } from '../walk/WalkStore';
import {
  EpisodeChannel,
  type ChannelContext,
  type JobOutcome,
} from './EpisodeChannel';

type Context = ChannelContext & { appState: AppStateStore; walk: WalkStore };

/** Plays what Ask and Camera say. The narration waits and resumes afterwards. */
export class AnswerPlayerStore {
  /** The answer that is being prepared or played. */
  episodeId: string | undefined = undefined;
  /** The last answer, if its audio could not be played. */
  failedEpisodeId: string | undefined = undefined;
  private pausePosition:
    { episodeId?: string; sentenceIndex: number } | undefined = undefined;
  private readonly channel: EpisodeChannel;
  private releaseHold?: Unsubscribe;
  private unsubscribe?: Unsubscribe;

  constructor(private readonly context: Context) {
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
    const { appState, audioOutput, interruptions, walk } = this.context;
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
      // In a pocket, a paused answer would silence the rest of the walk.
      reaction(
        () => this.pausePosition !== undefined && !appState.isForeground,
        (isPausedInBackground) => isPausedInBackground && this.stopAnswer(),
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

  /** A paused answer continues at the start of its sentence. */
  playAnswer(episode: Episode): void {
    const startSentenceIndex =
      this.pausePosition?.episodeId === episode.id
        ? this.pausePosition.sentenceIndex
        : undefined;
    this.releaseHold = this.holdGuide();
    this.episodeId = episode.id;
    this.failedEpisodeId = undefined;
    this.channel.startJob({
      startSentenceIndex,
      loadEpisode: async () => episode,
      onFinished: (outcome) => this.finishAnswer(outcome),
    });
  }

  /** Keeps holding the guide, so that Pause does not start the narration. */
  pauseAnswer(): void {
    const { episodeId, sentenceIndex } = this;
    this.releaseHold = this.holdGuide();
    this.pausePosition = { episodeId, sentenceIndex };
  }

  stopAnswer(): void {
    this.channel.cancelJob();
    this.pausePosition = undefined;
    this.episodeId = undefined;
    this.releaseHold?.();
  }

  private finishAnswer(outcome: JobOutcome): void {
    this.failedEpisodeId = outcome === 'failed' ? this.episodeId : undefined;
    this.stopAnswer();
  }
}
