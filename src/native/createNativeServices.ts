import { PannableTileMap } from '../components/map/PannableTileMap';
import type { Services } from '../services/services';
import { systemClock } from '../services/systemClock';
import { crashReporter } from './crashReporter';
import { fileStorage } from './fileStorage';
import { location } from './location';
import { PlatformMapView } from './map/PlatformMapView';
import { NotifeeForegroundService } from './NotifeeForegroundService';
import { registerPlaybackService } from './playerSetup';
import NativeDevice from './specs/NativeDevice';
import {
  appLifecycle,
  createConnectivity,
  keyValueStorage,
  locale,
  shareSheet,
} from './system';
import { SystemPermissions } from './SystemPermissions';
import { SystemSynthesizer } from './SystemSynthesizer';
import { TrackAudioPlayer } from './TrackAudioPlayer';
import { VisionCameraView } from './VisionCameraView';
import { VoiceRecognizer } from './VoiceRecognizer';

/**
 * Also registers the playback and foreground services, so an entry point calls
 * it once, while the bundle loads. The entry point adds the backend's clients.
 */
export function createNativeServices(): Omit<Services, 'api' | 'auth'> {
  registerPlaybackService();
  const { hasNativeMap } = NativeDevice.getConfiguration();
  return {
    appLifecycle,
    audioPlayer: new TrackAudioPlayer(systemClock),
    audioSession: { getState: () => NativeDevice.getAudioState() },
    clock: systemClock,
    connectivity: createConnectivity(),
    crashReporter,
    deviceSynthesizer: new SystemSynthesizer(appLifecycle),
    fileStorage,
    foregroundService: new NotifeeForegroundService(),
    keyValueStorage,
    locale,
    location,
    permissions: new SystemPermissions(),
    shareSheet,
    speechRecognizer: new VoiceRecognizer(systemClock),
    CameraView: VisionCameraView,
    MapView: hasNativeMap ? PlatformMapView : PannableTileMap,
  };
}
