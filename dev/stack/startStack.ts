import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { PUBLIC_PROVIDER_URLS } from '../../functions/src/core/config';
import {
  DEFAULT_TIMEOUTS_MS,
  type TimeoutsMs,
} from '../../functions/src/core/timeouts';
import { createFunctions } from '../../functions/src/createFunctions';
import { bundleFunctions } from '../../scripts/bundleFunctions';
import { getProjectPath } from '../../scripts/projectPaths';
import {
  FUNCTIONS_BASE_URL,
  getLocalUrl,
  PORT_OFFSET,
  PORTS,
  PROJECT_ID,
} from '../addresses';
import { loadCorpus } from '../corpus/loadCorpus';
import {
  createDevDependencies,
  type DevDependencies,
  type DevSettings,
} from '../functions/devDependencies';
import { startFunctionsHost } from '../functions/functionsHost';
import type { Dataset } from '../providers/dataset';
import {
  startProviderServer,
  type ProviderServer,
} from '../providers/providerServer';
import { getLocalProviderUrls } from '../providers/providerUrls';
import { startControlServer } from './controlServer';
import { startEmulators } from './emulators';
import { applyEmulatorEnvironment } from './environment';
import { startMailServer, type MailServer } from './mailServer';
import { assertPortsFree, findExecutable } from './prerequisites';

export const STACK_DIRECTORY = getProjectPath('.dev', `stack-${PORT_OFFSET}`);
export const FUNCTIONS_ENTRY_PATH = getProjectPath('dev/functions/index.ts');
export const FUNCTIONS_DIRECTORY = join(STACK_DIRECTORY, 'functions');
export const MEMORY_DIRECTORY = join(STACK_DIRECTORY, 'memory');

export interface StackOptions {
  /** `sample`, `live`, a corpus directory or a loaded dataset. */
  sources?: string | Dataset;
  /** Hosts the functions in this process instead of the Functions emulator. */
  isSingleProcess?: boolean;
  /** Leaves the start of each emulated function's process to its first call. */
  isCold?: boolean;
  timeoutsMs?: TimeoutsMs;
}

export interface Backend {
  functionsBaseUrl: string;
  dependencies: DevDependencies;
  mailServer: MailServer;
  providerServer: ProviderServer;
  close(): Promise<void>;
}

export function createDevSettings(
  mailServer: MailServer,
  providerServer: ProviderServer,
): DevSettings {
  return {
    functionsBaseUrl: FUNCTIONS_BASE_URL,
    providerUrls: getLocalProviderUrls(providerServer.url),
    operatorContact: 'operator@hereabouts.test',
    smtpUrl: mailServer.url,
    authEmulatorUrl: getLocalUrl('auth'),
    mediaDirectory: join(STACK_DIRECTORY, 'media'),
    assetDirectory: join(FUNCTIONS_DIRECTORY, 'assets'),
    memoryDirectory: MEMORY_DIRECTORY,
    firestoreProjectId: PROJECT_ID,
    timeoutsMs: DEFAULT_TIMEOUTS_MS,
  };
}

function readLiveSettings(): Partial<DevSettings> {
  const operatorContact = process.env.OPERATOR_CONTACT;
  if (!operatorContact) {
    throw new Error(
      '--sources live requires OPERATOR_CONTACT, an email address or URL',
    );
  }
  return { operatorContact, providerUrls: PUBLIC_PROVIDER_URLS };
}

/** `undefined` selects the sample town. */
function loadDataset(sources: string | Dataset): Dataset | undefined {
  if (typeof sources !== 'string') {
    return sources;
  }
  return ['sample', 'live'].includes(sources) ? undefined : loadCorpus(sources);
}

/** A function's first call starts a process, which can exceed the 8 s timeout. */
async function warmFunctions(dependencies: DevDependencies): Promise<void> {
  const functionNames = Object.keys(createFunctions(() => dependencies));
  await pLimit(availableParallelism()).map(functionNames, (name) =>
    fetch(`${FUNCTIONS_BASE_URL}/${name}`, { method: 'OPTIONS' }),
  );
}

/** Starts the emulators, the SMTP server and the provider server, all empty. */
export async function startStack({
  sources = 'sample',
  isSingleProcess = false,
  isCold = false,
  timeoutsMs = DEFAULT_TIMEOUTS_MS,
}: StackOptions = {}): Promise<Backend> {
  const liveSettings = sources === 'live' ? readLiveSettings() : {};
  findExecutable('java');
  findExecutable('firebase');
  await assertPortsFree([
    'control',
    'functions',
    'auth',
    'firestore',
    'providers',
    'smtp',
  ]);
  applyEmulatorEnvironment();
  // Without a handler, a signal would skip the listeners of the exit event.
  process.once('SIGINT', () => process.exit(130));
  process.once('SIGTERM', () => process.exit(143));
  process.once('SIGHUP', () => process.exit(129));
  await rm(STACK_DIRECTORY, { recursive: true, force: true });
  await mkdir(STACK_DIRECTORY, { recursive: true });

  const mailServer = await startMailServer(PORTS.smtp);
  const providerServer = await startProviderServer(
    PORTS.providers,
    loadDataset(sources),
  );
  const settings = {
    ...createDevSettings(mailServer, providerServer),
    ...liveSettings,
    timeoutsMs,
  };
  const dependencies = createDevDependencies(settings);
  await bundleFunctions(FUNCTIONS_ENTRY_PATH, FUNCTIONS_DIRECTORY);
  // npm keeps a package there when the root has another version of it.
  await symlink(
    getProjectPath('functions/node_modules'),
    join(FUNCTIONS_DIRECTORY, 'node_modules'),
    'junction',
  );
  await writeFile(
    join(FUNCTIONS_DIRECTORY, 'settings.json'),
    JSON.stringify(settings),
  );

  const servers: { close(): Promise<void> }[] = [
    mailServer,
    providerServer,
    await startControlServer(
      mailServer,
      providerServer,
      dependencies.mediaStore,
    ),
  ];
  if (isSingleProcess) {
    servers.push(
      await startEmulators(STACK_DIRECTORY, ['auth', 'firestore']),
      await startFunctionsHost(PORTS.functions, () => dependencies),
    );
  } else {
    servers.push(
      await startEmulators(STACK_DIRECTORY, ['auth', 'firestore', 'functions']),
    );
    if (!isCold) {
      await warmFunctions(dependencies);
    }
  }
  return {
    functionsBaseUrl: FUNCTIONS_BASE_URL,
    dependencies,
    mailServer,
    providerServer,
    async close() {
      await Promise.all(servers.map((server) => server.close()));
    },
  };
}
