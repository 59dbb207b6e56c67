import type { Clock, Locale } from '../../src/services/system';
import { FakeAudioPlayer, FakeAudioSession } from './FakeAudioPlayer';
import { FakeLocation } from './FakeLocation';
import { FakeDeviceSynthesizer, FakeSpeechRecognizer } from './speechFakes';
import { FakeFileStorage, FakeKeyValueStorage } from './storageFakes';
import {
  FakeAppLifecycle,
  FakeConnectivity,
  FakeCrashReporter,
  FakeForegroundService,
  FakePermissions,
  FakeShareSheet,
} from './systemFakes';

/** The members of `Services` that stand for the phone, without its views. */
export interface FakeDevice<DeviceClock extends Clock = Clock> {
  appLifecycle: FakeAppLifecycle;
  audioPlayer: FakeAudioPlayer;
  audioSession: FakeAudioSession;
  clock: DeviceClock;
  connectivity: FakeConnectivity;
  crashReporter: FakeCrashReporter;
  deviceSynthesizer: FakeDeviceSynthesizer;
  fileStorage: FakeFileStorage;
  foregroundService: FakeForegroundService;
  keyValueStorage: FakeKeyValueStorage;
  locale: Locale;
  location: FakeLocation;
  permissions: FakePermissions;
  shareSheet: FakeShareSheet;
  speechRecognizer: FakeSpeechRecognizer;
}

export function createFakeDevice<DeviceClock extends Clock>(
  clock: DeviceClock,
): FakeDevice<DeviceClock> {
  const connectivity = new FakeConnectivity();
  const fileStorage = new FakeFileStorage(connectivity);
  return {
    appLifecycle: new FakeAppLifecycle(),
    audioPlayer: new FakeAudioPlayer(clock),
    audioSession: new FakeAudioSession(),
    clock,
    connectivity,
    crashReporter: new FakeCrashReporter(),
    deviceSynthesizer: new FakeDeviceSynthesizer(fileStorage),
    fileStorage,
    foregroundService: new FakeForegroundService(),
    keyValueStorage: new FakeKeyValueStorage(),
    locale: { getLanguageCodes: () => ['en'] },
    location: new FakeLocation(clock),
    permissions: new FakePermissions(),
    shareSheet: new FakeShareSheet(),
    speechRecognizer: new FakeSpeechRecognizer(),
  };
}
