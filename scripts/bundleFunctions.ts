import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import functionsManifest from '../functions/package.json';
import { buildFunctionAssets } from './functionAssets';

/** The workspace package is not on npm, so it is inlined into the bundle. */
const { '@hereabouts/contracts': _contracts, ...dependencies } =
  functionsManifest.dependencies;

export function getBundleOptions(
  entryPath: string,
  outputDirectory: string,
): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    jsx: 'automatic',
    external: Object.keys(dependencies),
  };
}

/** Writes a directory that the Firebase CLI can deploy or emulate. */
export async function bundleFunctions(
  entryPath: string,
  outputDirectory: string,
): Promise<void> {
  await build(getBundleOptions(entryPath, outputDirectory));
  await buildFunctionAssets(join(outputDirectory, 'assets'));
  const manifest = {
    name: 'hereabouts-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
  };
  await writeFile(
    join(outputDirectory, 'package.json'),
    JSON.stringify(manifest, null, 2),
  );
}
