import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdir, open, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { getProjectPath } from '../../scripts/projectPaths';
import { HOST, PORTS, PROJECT_ID } from '../addresses';

const LOG_POLL_INTERVAL_MS = 200;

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

/**
 * Sends SIGINT to `child` when the watchdog's stdin closes. The system closes
 * it however this process ends, also by the SIGKILL that tsx sends to a process
 * that is too busy to handle a signal at once.
 */
function startWatchdog(child: ChildProcess): { stopChild(): void } {
  const watchdog = spawn('sh', ['-c', `read line; kill -INT ${child.pid}`], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  child.once('exit', () => watchdog.kill());
  return { stopChild: () => watchdog.stdin.destroy() };
}

async function waitUntilReady(
  child: ChildProcess,
  logPath: string,
): Promise<void> {
  while (child.exitCode === null && child.signalCode === null) {
    const log = await readFile(logPath, 'utf8');
    if (log.includes('Failed to load function definition')) {
      throw new Error(`the functions did not load; see ${logPath}`);
    }
    if (log.includes('All emulators ready')) {
      return;
    }
    await waitForTimeout(LOG_POLL_INTERVAL_MS);
  }
  throw new Error(
    `firebase exited with code ${child.exitCode}; see ${logPath}`,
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
  const logPath = join(directory, 'emulators.log');
  // Unlike a pipe, a file stays writable while the CLI outlives this process.
  const log = await open(logPath, 'w');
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
      stdio: ['ignore', log.fd, log.fd],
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
  const { stopChild } = startWatchdog(child);
  await log.close();
  await waitUntilReady(child, logPath);
  return {
    async close() {
      stopChild();
      await exit;
    },
  };
}
