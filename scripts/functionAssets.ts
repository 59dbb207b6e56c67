import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { getProjectPath } from './projectPaths';

/** Writes the files that the functions read from `config.assetDirectory`. */
export async function buildFunctionAssets(
  assetDirectory: string,
): Promise<void> {
  for (const name of ['fonts', 'logo.svg']) {
    await cp(getProjectPath('assets', name), join(assetDirectory, name), {
      recursive: true,
    });
  }
}
