import { HOST, PORTS, PROJECT_ID } from '../addresses';

/** Keeps the Google libraries of this process and its children on loopback. */
export function applyEmulatorEnvironment(): void {
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  });
}
