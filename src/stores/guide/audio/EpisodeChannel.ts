import type { Episode } from '@hereabouts/contracts';
import { makeAutoObservable, observableRef } from 'mobx';
import type { Side } from '../../../walk/heading';
import type { AudioOutputStore } from './AudioOutputStore';
import type { InterruptionStore } from './InterruptionStore';
import type { NarrationLoader } from './NarrationLoader';
import { Playback, type PlaybackOptions } from './Playback';

export type JobOutcome = 'ended' | 'noEpisode' | 'failed';

interface EpisodeJob {
  artworkUri?: string;
  startSentenceIndex?: number;
  loadEpisode(): Promise<Episode | null>;
  /** Read after loading, because the user keeps walking. */
  getSide?(): Side | undefined;
  onStarted?(episode: Episode): void;
  /** Not called for a cancelled job. */
  onFinished(outcome: JobOutcome): void;
}

export interface ChannelContext {
  audioOutput: AudioOutputStore;
  interruptions: InterruptionStore;
  narrationLoader: NarrationLoader;
}

/** Loads one episode at a time and plays it on a channel of the audio output. */
export class EpisodeChannel {
  /** Set together with `playback`. */
  episode: Episode | undefined = undefined;
  private job: EpisodeJob | undefined = undefined;

  constructor(
    private readonly context: ChannelContext,
    private readonly channelName: 'narration' | 'answer',
  ) {
    makeAutoObservable<this, 'context' | 'job'>(this, {
      context: false,
      episode: observableRef,
      job: observableRef,
    });
  }

  get playback(): Playback | undefined {
    return this.context.audioOutput.channels[this.channelName];
  }

  async startJob(job: EpisodeJob): Promise<void> {
    const { interruptions, narrationLoader } = this.context;
    this.cancelJob();
    this.job = job;
    try {
      const episode = await job.loadEpisode();
      if (job !== this.job) {
        return;
      }
      if (!episode) {
        this.finishJob(job, 'noEpisode');
        return;
      }
      const audio = await narrationLoader.loadAudio(episode);
      const leadIn = await narrationLoader.loadLeadIn(job.getSide?.());
      // A call may have begun, or headphones gone, since the last poll.
      await interruptions.refreshState();
      if (job === this.job) {
        this.setPlayback(job, episode, {
          audio,
          leadIn,
          startSentenceIndex: job.startSentenceIndex,
          onError: () => this.switchToServerAudio(job, episode),
        });
        job.onStarted?.(episode);
      }
    } catch {
      this.finishJob(job, 'failed');
    }
  }

  cancelJob(): void {
    this.job = undefined;
    this.episode = undefined;
    this.context.audioOutput.setChannel(this.channelName, undefined);
  }

  private setPlayback(
    job: EpisodeJob,
    episode: Episode,
    options: Omit<PlaybackOptions, 'title' | 'onEnded'>,
  ): void {
    this.episode = episode;
    this.context.audioOutput.setChannel(
      this.channelName,
      new Playback({
        ...options,
        title: episode.title,
        artworkUri: job.artworkUri,
        onEnded: () => this.finishJob(job, 'ended'),
      }),
    );
  }

  /** After a playback error, the MP3 gets one attempt from the same sentence. */
  private async switchToServerAudio(
    job: EpisodeJob,
    episode: Episode,
  ): Promise<void> {
    const { audioOutput, narrationLoader } = this.context;
    const startSentenceIndex = this.playback?.sentenceIndex;
    const onError = (): void => this.finishJob(job, 'failed');
    audioOutput.setChannel(this.channelName, undefined);
    try {
      const audio = await narrationLoader.loadServerAudio(episode);
      if (job === this.job) {
        this.setPlayback(job, episode, {
          audio,
          leadIn: [],
          startSentenceIndex,
          onError,
        });
      }
    } catch {
      onError();
    }
  }

  private finishJob(job: EpisodeJob, outcome: JobOutcome): void {
    if (job === this.job) {
      this.cancelJob();
      job.onFinished(outcome);
    }
  }
}
