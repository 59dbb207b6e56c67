import { randomUUID } from 'node:crypto';
import { act } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import {
  fetchDestination,
  fetchInbox,
  findLoginCode,
} from '../../dev/controlClient';
import { createEmulatorClients } from '../../dev/emulatorClients';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { SimulatedWalker } from '../../dev/fakes/SimulatedWalker';
import { createTestEmail } from '../../dev/testEmail';
import { RootStore } from '../../src/stores/RootStore';
import { blockClockOnNetwork } from './blockClockOnNetwork';
import { createFakeCameraView, FakeMapView } from './fakeViews';
import { renderApp } from './renderApp';

const cleanups = [];
afterEach(async () => {
  await act(async () => cleanups.splice(0).forEach((cleanUp) => cleanUp()));
  await Promise.all(getApps().map(deleteApp));
});

/**
 * A phone whose Firebase clients call the running emulators. Its clock starts
 * at the backend's time, and moves only in `clock.advanceTime`.
 */
export async function createPhone(destinationName?: string) {
  const device = createFakeDevice(new FakeClock(Date.now()));
  const clients = createEmulatorClients(
    device,
    inMemoryPersistence,
    randomUUID(),
  );
  const walker = new SimulatedWalker(device.location, device.clock);
  const camera = { photoBase64: '' };
  blockClockOnNetwork({ ...device, ...clients });
  cleanups.push(() => walker.stopFixes());
  if (destinationName) {
    walker.jumpToPosition(await fetchDestination(destinationName));
  }
  return {
    ...device,
    ...clients,
    CameraView: createFakeCameraView(camera),
    MapView: FakeMapView,
    camera,
    walker,
  };
}

async function startRootStore(phone) {
  const rootStore = new RootStore(phone);
  cleanups.push(() => rootStore.stop());
  await rootStore.start();
  return rootStore;
}

/** A cold start with whatever the phone has stored. */
export async function launchApp(phone) {
  return renderApp(await startRootStore(phone));
}

export async function launchSignedInApp(phone, email = createTestEmail()) {
  const rootStore = await startRootStore(phone);
  await rootStore.session.requestLoginCode(email);
  await rootStore.signIn(email, findLoginCode(await fetchInbox(), email));
  return renderApp(rootStore);
}
