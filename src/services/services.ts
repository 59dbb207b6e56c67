import type { ApiClient } from '@hereabouts/contracts';
import type { ComponentType } from 'react';
import type { AudioPlayer, AudioSession } from './audio';
import type { CameraViewProps } from './cameraView';
import type { ForegroundService } from './foregroundService';
import type { LocationService } from './location';
import type { MapViewProps } from './mapView';
import type { Permissions } from './permissions';
import type { DeviceSynthesizer, SpeechRecognizer } from './speech';
import type { FileStorage, KeyValueStorage } from './storage';
import type {
  AppLifecycle,
  AuthService,
  Clock,
  Connectivity,
  CrashReporter,
  Locale,
  ShareSheet,
} from './system';

/** Everything outside the app's own code. An entry point hands it in. */
export interface Services {
  api: ApiClient;
  appLifecycle: AppLifecycle;
  audioPlayer: AudioPlayer;
  audioSession: AudioSession;
  auth: AuthService;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  deviceSynthesizer: DeviceSynthesizer;
  fileStorage: FileStorage;
  foregroundService: ForegroundService;
  keyValueStorage: KeyValueStorage;
  locale: Locale;
  location: LocationService;
  permissions: Permissions;
  shareSheet: ShareSheet;
  speechRecognizer: SpeechRecognizer;
  CameraView: ComponentType<CameraViewProps>;
  MapView: ComponentType<MapViewProps>;
}
