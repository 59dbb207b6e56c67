import { SECOND_MS } from '@hereabouts/contracts';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import TrackPlayer, { Event, type AddTrack } from 'react-native-track-player';
import { displayName } from '../../app.json';
import chimeAssetId from '../../assets/chime.wav';
import {
  CHIME_DURATION_MS,
  type AudioEvent,
  type AudioPlayer,
  type PlaybackRequest,
  type SegmentPosition,
} from '../services/audio';
import type { Clock, Unsubscribe } from '../services/system';
import { Emitter } from '../utils/Emitter';
import { ensurePlayerSetup } from './playerSetup';

const CHIME_URI = 'asset:chime';
/** Segments are local files, which start in well under a second. */
const STALL_TIMEOUT_MS = 5 * SECOND_MS;

const REMOTE_COMMANDS = [
  [Event.RemotePlay, 'play'],
  [Event.RemotePause, 'pause'],
  [Event.RemoteStop, 'pause'],
  [Event.RemotePlayPause, 'toggle'],
  [Event.RemoteNext, 'skip'],
  [Event.RemotePrevious, 'replay'],
] as const;

/**
 * In an Android release build the chime is a raw resource, which the library
 * finds only by its asset id. Its `url` type omits that documented form.
 */
function createTracks(request: PlaybackRequest): AddTrack[] {
  return request.segments.map(({ uri }) => ({
    url: uri === CHIME_URI ? chimeAssetId : uri,
    title: request.title,
    artist: displayName,
    artwork: request.artworkUri,
  })) as AddTrack[];
}

/** On iOS, `skip` pauses a player that is still loading. */
async function playFromPosition(position: SegmentPosition): Promise<void> {
  await TrackPlayer.skip(
    position.segmentIndex,
    position.positionMs / SECOND_MS,
  );
  await TrackPlayer.play();
}

export class TrackAudioPlayer implements AudioPlayer {
  readonly chime = { uri: CHIME_URI, durationMs: CHIME_DURATION_MS };
  private readonly emitter = new Emitter<AudioEvent>();
  readonly onEvent = this.emitter.addListener;
  /** Android's `reset` takes 300 ms and deletes the tracks added meanwhile. */
  private readonly runExclusively = pLimit(1);
  private latestRequest?: PlaybackRequest;
  private loadedRequest?: PlaybackRequest;
  private cancelStallTimer?: Unsubscribe;

  constructor(private readonly clock: Clock) {
    this.addPlaybackListeners();
    this.addInterruptionListeners();
    for (const [event, command] of REMOTE_COMMANDS) {
      TrackPlayer.addEventListener(event, () =>
        this.emitter.emitEvent({ type: 'remoteCommand', command }),
      );
    }
  }

  startPlayback(request: PlaybackRequest): Promise<void> {
    this.latestRequest = request;
    return this.runExclusively(async () => {
      await ensurePlayerSetup();
      await this.unloadTracks();
      if (request === this.latestRequest) {
        this.loadedRequest = request;
        await TrackPlayer.add(createTracks(request));
        await TrackPlayer.setRate(request.rate);
        await playFromPosition(request.start);
        this.restartStallTimer();
      }
    });
  }

  stopPlayback(): Promise<void> {
    this.latestRequest = undefined;
    return this.runExclusively(() => this.unloadTracks());
  }

  seekTo(position: SegmentPosition): Promise<void> {
    return this.runIfLoaded(() => playFromPosition(position));
  }

  setRate(rate: number): Promise<void> {
    return this.runIfLoaded(() => TrackPlayer.setRate(rate));
  }

  private runIfLoaded(operation: () => Promise<void>): Promise<void> {
    return this.runExclusively(() => this.loadedRequest && operation());
  }

  private async unloadTracks(): Promise<void> {
    this.cancelStallTimer?.();
    if (this.loadedRequest) {
      await TrackPlayer.reset();
      this.loadedRequest = undefined;
    }
  }

  /**
   * The library emits no event when iOS refuses the audio session, as it does
   * while Siri listens, or when it pauses the player between two tracks.
   */
  private restartStallTimer(): void {
    this.cancelStallTimer?.();
    this.cancelStallTimer = this.clock.startTimer(
      () => this.emitPlaybackEvent({ type: 'interrupted' }),
      STALL_TIMEOUT_MS,
    );
  }

  /** Drops the late events of a playback that was stopped or replaced. */
  private emitPlaybackEvent(event: AudioEvent): void {
    if (this.loadedRequest && this.loadedRequest === this.latestRequest) {
      this.emitter.emitEvent(event);
    }
  }

  private addPlaybackListeners(): void {
    TrackPlayer.addEventListener(
      Event.PlaybackProgressUpdated,
      ({ track, position }) => {
        // The position is stale during a seek, and 0 while iOS loads a track.
        if (this.runExclusively.activeCount === 0 && position > 0) {
          this.restartStallTimer();
          this.emitPlaybackEvent({
            type: 'progress',
            segmentIndex: track,
            positionMs: position * SECOND_MS,
          });
        }
      },
    );
    TrackPlayer.addEventListener(Event.PlaybackQueueEnded, () =>
      this.emitPlaybackEvent({ type: 'ended' }),
    );
    TrackPlayer.addEventListener(Event.PlaybackError, (details) =>
      this.emitPlaybackEvent({
        type: 'error',
        error: new Error(`playback failed: ${JSON.stringify(details)}`),
      }),
    );
  }

  private addInterruptionListeners(): void {
    TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused, permanent }) => {
      const isEndOfInterruption = Platform.OS === 'ios' && permanent;
      if (paused && !isEndOfInterruption) {
        this.emitPlaybackEvent({ type: 'interrupted' });
      }
    });
    // The system pauses the player when its output device disconnects. `reset`
    // and `skip` emit the same event, so the state is read after they finish.
    TrackPlayer.addEventListener(
      Event.PlaybackPlayWhenReadyChanged,
      ({ playWhenReady }) => {
        if (!playWhenReady) {
          this.runIfLoaded(() => this.reportSystemPause());
        }
      },
    );
  }

  private async reportSystemPause(): Promise<void> {
    if (!(await TrackPlayer.getPlayWhenReady())) {
      this.emitPlaybackEvent({ type: 'interrupted' });
    }
  }
}
