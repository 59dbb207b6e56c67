import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { getProjectPath } from '../../scripts/projectPaths';
import { HOST, PORTS, PROJECT_ID } from '../addresses';

const EMULATOR_CONFIG = {
  firestore: { rules: 'firestore.rules' },
  functions: { source: 'functions' },
  emulators: {
    auth: { host: HOST, port: PORTS.auth },
    firestore: {
      host: HOST,
      port: PORTS.firestore,
      websocketPort: PORTS.firestoreWebSocket,
    },
    functions: { host: HOST, port: PORTS.functions },
    // The CLI starts these four on its own; fixed ports keep checkouts apart.
    hub: { host: HOST, port: PORTS.hub },
    logging: { host: HOST, port: PORTS.logging },
    eventarc: { host: HOST, port: PORTS.eventarc },
    tasks: { host: HOST, port: PORTS.tasks },
    ui: { enabled: false },
    singleProjectMode: false,
  },
};

/**
 * A separate CLI configuration has no credentials and no usage reporting. Its
 * fresh timestamp stops the CLI from downloading the message of the day.
 */
async function writeCliConfig(configDirectory: string): Promise<void> {
  await mkdir(join(configDirectory, 'configstore'), { recursive: true });
  await writeFile(
    join(configDirectory, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

/** Runs the Firebase CLI in `directory`, and resolves when it is ready. */
export async function startEmulators(
  directory: string,
  emulatorNames: ('auth' | 'firestore' | 'functions')[],
): Promise<{ close(): Promise<void> }> {
  await writeFile(
    join(directory, 'firebase.json'),
    JSON.stringify(EMULATOR_CONFIG),
  );
  await copyFile(
    getProjectPath('firestore.rules'),
    join(directory, 'firestore.rules'),
  );
  await writeCliConfig(directory);
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--project',
      PROJECT_ID,
      '--only',
      emulatorNames.join(),
    ],
    {
      cwd: directory,
      // A second SIGINT, such as the terminal's, would orphan the Java process.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        XDG_CONFIG_HOME: directory,
        NO_UPDATE_NOTIFIER: 'true',
        FIREBASE_AUTH_EMULATOR_HOST: undefined,
        FIRESTORE_EMULATOR_HOST: undefined,
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  const exit = once(child, 'exit');
  const stopChild = (): boolean => child.killed || child.kill('SIGINT');
  process.once('exit', stopChild);

  const logPath = join(directory, 'emulators.log');
  const log = createWriteStream(logPath);
  child.stdout.pipe(log);
  child.stderr.pipe(log);
  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Failed to load function definition')) {
        reject(new Error(`the functions did not load; see ${logPath}`));
      } else if (line.includes('All emulators ready')) {
        resolve();
      }
    });
    child.once('exit', (exitCode) =>
      reject(
        new Error(`firebase exited with code ${exitCode}; see ${logPath}`),
      ),
    );
  });
  return {
    async close() {
      stopChild();
      await exit;
    },
  };
}
