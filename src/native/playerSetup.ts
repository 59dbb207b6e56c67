import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  IOSCategory,
  IOSCategoryMode,
  IOSCategoryOptions,
} from 'react-native-track-player';

/** Short enough for a progress event to fall into the gap after a sentence. */
const PROGRESS_INTERVAL_SEC = 0.2;

let setupPromise: Promise<void> | undefined;

async function setUpPlayer(): Promise<void> {
  await TrackPlayer.setupPlayer({
    // With `true`, ExoPlayer takes the full audio focus and stops other apps.
    autoHandleInterruptions: false,
    androidAudioContentType: AndroidAudioContentType.Speech,
    iosCategory: IOSCategory.Playback,
    iosCategoryMode: IOSCategoryMode.SpokenAudio,
    // Only a session that mixes with others can start in the background.
    iosCategoryOptions: [IOSCategoryOptions.DuckOthers],
  });
  await TrackPlayer.updateOptions({
    android: {
      alwaysPauseOnInterruption: true,
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback,
    },
    capabilities: [
      Capability.Play,
      Capability.Pause,
      Capability.SkipToNext,
      Capability.SkipToPrevious,
    ],
    progressUpdateEventInterval: PROGRESS_INTERVAL_SEC,
  });
}

/** The library rejects a second setup, and every call before the first. */
export function ensurePlayerSetup(): Promise<void> {
  setupPromise ??= setUpPlayer();
  return setupPromise;
}

/**
 * Android's media service requires this task. It is empty because it starts
 * only with the first playback, so `TrackAudioPlayer` adds its own listeners.
 */
export function registerPlaybackService(): void {
  TrackPlayer.registerPlaybackService(() => () => Promise.resolve());
}
