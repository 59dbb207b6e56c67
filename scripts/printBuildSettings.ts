import { existsSync } from 'node:fs';
import { z } from 'zod';
import { BUILD_TYPES, PLATFORMS, selectBuildSettings } from './buildSettings';
import { getProjectPath } from './projectPaths';
import { runMain } from './runCommand';

const argumentsSchema = z.tuple([z.enum(PLATFORMS), z.enum(BUILD_TYPES)]);

/** Gradle and Xcode run this script and read the JSON that it prints. */
async function main(): Promise<void> {
  const { data } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!data) {
    throw new Error('usage: printBuildSettings.ts android|ios debug|release');
  }
  const [platform, buildType] = data;
  if (existsSync(getProjectPath('.env'))) {
    process.loadEnvFile(getProjectPath('.env'));
  }
  console.log(
    JSON.stringify(selectBuildSettings(platform, buildType, process.env)),
  );
}

runMain(main);
