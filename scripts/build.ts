import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { buildAppBundle } from './buildAppBundle';
import { buildNativeSpecs } from './buildNativeSpecs';
import { PLATFORMS } from './buildSettings';
import { bundleFunctions } from './bundleFunctions';
import { getProjectPath } from './projectPaths';
import { runCommand, runMain } from './runCommand';

const APP_DIRECTORY = getProjectPath('build');
const FUNCTIONS_DIRECTORY = getProjectPath('functions/dist');

async function buildFunctions(): Promise<void> {
  await rm(FUNCTIONS_DIRECTORY, { recursive: true, force: true });
  await bundleFunctions(
    getProjectPath('functions/src/index.ts'),
    FUNCTIONS_DIRECTORY,
  );
  // A separate process loads the bundle without tsx, as a deployment does.
  await runCommand('node', [FUNCTIONS_DIRECTORY]);
}

async function main(): Promise<void> {
  console.log('Building the functions…');
  await buildFunctions();

  await rm(APP_DIRECTORY, { recursive: true, force: true });
  console.log('Running autolinking and codegen…');
  buildNativeSpecs(join(APP_DIRECTORY, 'codegen'));
  for (const platform of PLATFORMS) {
    console.log(`Building the ${platform} bundle…`);
    await buildAppBundle(platform, join(APP_DIRECTORY, platform));
  }
  console.log(`Wrote ${APP_DIRECTORY} and ${FUNCTIONS_DIRECTORY}`);
}

runMain(main);
