import type { Unsubscribe } from './system';

/** The length of assets/chime.wav. */
export const CHIME_DURATION_MS = 500;

export interface AudioSegment {
  uri: string;
  durationMs: number;
}

export interface SegmentPosition {
  segmentIndex: number;
  positionMs: number;
}

export interface PlaybackRequest {
  segments: AudioSegment[];
  start: SegmentPosition;
  rate: number;
  title: string;
  artworkUri?: string;
}

export type RemoteCommand = 'play' | 'pause' | 'toggle' | 'skip' | 'replay';

export type AudioEvent =
  | ({ type: 'progress' } & SegmentPosition)
  | { type: 'ended' }
  | { type: 'error'; error: Error }
  /** Another app took the audio. No event follows when it gives it back. */
  | { type: 'interrupted' }
  | { type: 'remoteCommand'; command: RemoteCommand };

/**
 * There is no pause, because iOS keeps other apps ducked until the player is
 * empty. To pause, stop and later start from the stored position. Calls take
 * effect in the order in which they are made.
 */
export interface AudioPlayer {
  /** The lead-in that wakes Bluetooth headphones before the first word. */
  chime: AudioSegment;
  /** Replaces the current playback and ducks other apps' audio. */
  startPlayback(request: PlaybackRequest): Promise<void>;
  /** Returns other apps' audio to full volume. Emits no `ended` event. */
  stopPlayback(): Promise<void>;
  seekTo(position: SegmentPosition): Promise<void>;
  setRate(rate: number): Promise<void>;
  onEvent(listener: (event: AudioEvent) => void): Unsubscribe;
}

export interface AudioSessionState {
  isCallActive: boolean;
  hasHeadphones: boolean;
}

/** Polled, because the player reports nothing between episodes. */
export interface AudioSession {
  getState(): Promise<AudioSessionState>;
}
