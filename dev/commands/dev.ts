import '../stack/disableDebugLog';
import { fork } from 'node:child_process';
import { parseArgs } from 'node:util';
import { context as createBuildContext } from 'esbuild';
import { getBundleOptions } from '../../scripts/bundleFunctions';
import { runMain } from '../../scripts/runCommand';
import { FUNCTIONS_BASE_URL, getLocalUrl } from '../addresses';
import { startPreviewServer } from '../preview/startPreviewServer';
import { assertPortsFree } from '../stack/prerequisites';
import {
  FUNCTIONS_DIRECTORY,
  FUNCTIONS_ENTRY_PATH,
  startStack,
} from '../stack/startStack';
import { TEST_REVIEWER_EMAIL } from '../testEmail';
import { createTestReviewer } from '../testReviewer';

function startMetro(): void {
  const metro = fork(require.resolve('./metro'), {
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  process.once('exit', () => metro.kill());
}

/** The Functions emulator reloads the bundle whenever it changes. */
async function watchFunctions(): Promise<void> {
  const context = await createBuildContext(
    getBundleOptions(FUNCTIONS_ENTRY_PATH, FUNCTIONS_DIRECTORY),
  );
  await context.watch();
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      sources: { type: 'string', default: 'sample' },
      'single-process': { type: 'boolean', default: false },
    },
  });
  const { sources, 'single-process': isSingleProcess } = values;
  await assertPortsFree(['preview', 'metro']);
  console.log('Starting the emulators and warming the functions…');
  const stack = await startStack({ sources, isSingleProcess });
  await createTestReviewer(stack);
  if (!isSingleProcess) {
    await watchFunctions();
  }
  const preview = await startPreviewServer();
  startMetro();
  console.log(`
Hereabouts is running. Ctrl-C stops everything.

  App preview and inbox  ${preview.url}
  Reviewer console       ${FUNCTIONS_BASE_URL}/reviewConsole/ (${TEST_REVIEWER_EMAIL})
  Metro, for a phone     ${getLocalUrl('metro')}
  Sources                ${sources}
`);
  await new Promise(() => undefined);
}

runMain(main);
