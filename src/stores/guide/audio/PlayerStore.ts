import type { Episode, Place } from '@hereabouts/contracts';
import { makeAutoObservable, observableRef, reaction } from 'mobx';
import type { RemoteCommand } from '../../../services/audio';
import type { Unsubscribe } from '../../../services/system';
import { Emitter } from '../../../utils/Emitter';
import type { LibraryContext } from '../../library/libraryStores';
import type { LocationStore } from '../location/LocationStore';
import { combineSubscriptions } from '../subscriptions';
import type { WalkStore } from '../walk/WalkStore';
import {
  EpisodeChannel,
  type ChannelContext,
  type JobOutcome,
} from './EpisodeChannel';

/** `paused` covers the user's Pause, an interruption and a hold. */
type PlayerStatus = 'idle' | 'preparing' | 'playing' | 'paused';

export interface Narration {
  place: Place;
  /** Selects one of an area's episodes. */
  partIndex?: number;
  /** A fixed version, as in a past walk. By default, the current one plays. */
  episode?: Episode;
  /** Why the guide started it. Absent when the user did. */
  trigger?: 'arrival' | 'silence';
}

type Context = LibraryContext &
  ChannelContext & { location: LocationStore; walk: WalkStore };

/** The narration that the player shows, during a walk or outside one. */
export class PlayerStore {
  narration: Narration | undefined = undefined;
  /** What `replayNarration` plays between places. */
  lastNarration: Narration | undefined = undefined;
  /** The episode of `lastNarration`, which Report uses between places. */
  lastEpisode: Episode | undefined = undefined;
  /** "Couldn’t prepare this place", until the next narration. */
  failedNarration: Narration | undefined = undefined;
  /** Emits each narration that played to its end or that the user skipped. */
  readonly completions = new Emitter<Narration>();
  private readonly channel: EpisodeChannel;
  private unsubscribe?: Unsubscribe;

  constructor(private readonly context: Context) {
    this.channel = new EpisodeChannel(context, 'narration');
    makeAutoObservable<this, 'context'>(this, {
      context: false,
      failedNarration: observableRef,
      lastEpisode: observableRef,
      lastNarration: observableRef,
      narration: observableRef,
    });
  }

  get status(): PlayerStatus {
    if (!this.channel.playback) {
      return this.narration ? 'preparing' : 'idle';
    }
    return this.context.audioOutput.isSuspended ? 'paused' : 'playing';
  }

  /** Whether to offer Play. Also true between places, where it holds the guide. */
  get isPaused(): boolean {
    const { audioOutput, interruptions } = this.context;
    return audioOutput.isPaused || interruptions.interruption === 'headphones';
  }

  get place(): Place | undefined {
    const place = this.narration?.place;
    return place && (this.context.places.getPlace(place.id) ?? place);
  }

  /** Absent until the narration is prepared. */
  get episode(): Episode | undefined {
    return this.channel.episode;
  }

  /** Changes several times a second, so read it in a small component. */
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
    const { preferences, services } = this.context;
    this.unsubscribe = combineSubscriptions(
      services.audioPlayer.onEvent(
        (event) =>
          event.type === 'remoteCommand' && this.runCommand(event.command),
      ),
      reaction(
        () => preferences.values.language,
        () =>
          this.narration &&
          !this.narration.episode &&
          this.startNarration(this.narration),
      ),
    );
  }

  stop(): void {
    this.unsubscribe?.();
    this.closePlayer();
  }

  /** Replaces the current narration at the user's request, and ends a pause. */
  playPlace(place: Place): void {
    this.startManualNarration({ place });
  }

  /** Like `playPlace`, for a given version of the episode of `place`. */
  playEpisode(episode: Episode, place: Place): void {
    this.startManualNarration({ place, episode, partIndex: episode.partIndex });
  }

  pausePlayback(): void {
    this.context.audioOutput.setPaused(true);
  }

  resumePlayback(): void {
    this.context.audioOutput.setPaused(false);
    this.context.interruptions.overrideInterruption();
  }

  togglePlayback(): void {
    this.runCommand(this.isPaused ? 'play' : 'pause');
  }

  skipNarration(): void {
    this.finishNarration('ended');
  }

  /** Restarts the current narration, or plays the last one again. */
  replayNarration(): void {
    if (this.narration) {
      this.seekToPosition(0);
      this.resumePlayback();
    } else if (this.lastNarration) {
      this.startManualNarration(this.lastNarration);
    }
  }

  retryNarration(): void {
    if (this.failedNarration) {
      this.startManualNarration(this.failedNarration);
    }
  }

  /** Stops the narration and forgets the pause, the last one and any failure. */
  closePlayer(): void {
    this.cancelNarration();
    this.failedNarration = undefined;
    this.lastNarration = undefined;
    this.lastEpisode = undefined;
    this.context.audioOutput.setPaused(false);
  }

  seekToPosition(positionMs: number): void {
    const { playback } = this.channel;
    if (playback) {
      playback.setPosition(positionMs);
      this.context.audioOutput.applyPosition(playback);
    }
  }

  seekToSentence(sentenceIndex: number): void {
    const offsetsMs = this.channel.playback?.options.audio.sentenceOffsetsMs;
    this.seekToPosition(offsetsMs?.[sentenceIndex] ?? 0);
  }

  /** Replaces the current narration, and leaves a pause in force. */
  startNarration(narration: Narration): void {
    const { location, narrationLoader } = this.context;
    const { place, partIndex, episode, trigger } = narration;
    this.narration = narration;
    this.failedNarration = undefined;
    this.channel.startJob({
      artworkUri: narrationLoader.getArtworkUri(place),
      loadEpisode: async () =>
        episode ?? narrationLoader.loadEpisode(place, partIndex),
      getSide: () =>
        trigger === 'arrival' ? location.getSide(place) : undefined,
      onStarted: (startedEpisode) =>
        this.recordStart(narration, startedEpisode),
      onFinished: (outcome) => this.finishNarration(outcome),
    });
  }

  /** Ends the narration without counting it as heard. */
  cancelNarration(): void {
    this.channel.cancelJob();
    this.narration = undefined;
  }

  private startManualNarration(narration: Narration): void {
    this.startNarration({ ...narration, trigger: undefined });
    this.resumePlayback();
  }

  private recordStart(narration: Narration, episode: Episode): void {
    this.lastNarration = narration;
    this.lastEpisode = episode;
    this.context.walk.recordEpisode(episode, narration.place);
  }

  private finishNarration(outcome: JobOutcome): void {
    const { i18n, toasts } = this.context;
    const { narration } = this;
    if (!narration) {
      return;
    }
    this.cancelNarration();
    if (outcome === 'ended') {
      this.completions.emitEvent(narration);
    } else if (outcome === 'failed') {
      this.failedNarration = narration;
    } else if (!narration.trigger) {
      const { name } = narration.place;
      toasts.showToast({ message: i18n.t('guide.noEpisode', { name }) });
    }
  }

  private runCommand(command: RemoteCommand): void {
    const handlers: Record<RemoteCommand, () => void> = {
      play: () => this.resumePlayback(),
      pause: () => this.pausePlayback(),
      toggle: () => this.togglePlayback(),
      skip: () => this.skipNarration(),
      replay: () => this.replayNarration(),
    };
    handlers[command]();
  }
}
