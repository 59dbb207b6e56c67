import { browserLocalPersistence } from 'firebase/auth';
import { systemClock } from '../../src/services/systemClock';
import { RootStore } from '../../src/stores/RootStore';
import { createEmulatorClients } from '../emulatorClients';
import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import { SimulatedWalker } from '../fakes/SimulatedWalker';
import { BrowserAudioPlayer } from './BrowserAudioPlayer';
import { BrowserFileStorage, browserKeyValueStorage } from './browserStorage';
import { PreviewCamera } from './PreviewCamera';
import { createPreviewCameraView } from './PreviewCameraView';
import { PreviewMapView } from './PreviewMapView';

/** What the panel, the screenshots and the browser tests control. */
export interface PreviewPhone {
  camera: PreviewCamera;
  device: Omit<FakeDevice, 'audioPlayer' | 'keyValueStorage'>;
  rootStore: RootStore;
  walker: SimulatedWalker;
}

declare global {
  interface Window {
    phone: PreviewPhone;
    /** Defined on the top window; runs before the app starts. */
    onPhoneCreated?(phone: PreviewPhone): void;
  }
}

export async function createPreviewPhone(): Promise<PreviewPhone> {
  const fakes = createFakeDevice(systemClock);
  const fileStorage = new BrowserFileStorage(fakes.connectivity);
  await fileStorage.restoreFiles();
  const device = { ...fakes, fileStorage };
  const camera = new PreviewCamera();
  const rootStore = new RootStore({
    ...device,
    ...createEmulatorClients(device, browserLocalPersistence),
    audioPlayer: new BrowserAudioPlayer(),
    crashReporter: { reportError: console.error },
    keyValueStorage: browserKeyValueStorage,
    locale: {
      getLanguageCodes: () =>
        navigator.languages.map((tag) => new Intl.Locale(tag).language),
    },
    CameraView: createPreviewCameraView(camera),
    MapView: PreviewMapView,
  });
  return {
    camera,
    device,
    rootStore,
    walker: new SimulatedWalker(device.location, systemClock),
  };
}
