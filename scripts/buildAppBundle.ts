import { access, mkdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import type { Platform } from './buildSettings';
import { getProjectPath } from './projectPaths';
import { runCommand } from './runCommand';

const DEVELOPMENT_MODULE =
  /^(dev|tests|benchmarks)\/|node_modules\/react-native-web\//;

/** Where the audio player finds the chime in a release build. */
const CHIME_PATHS: Record<Platform, string> = {
  android: 'raw/assets_chime.wav',
  ios: 'assets/assets/chime.wav',
};

const HERMES_COMPILER_PATH = getProjectPath(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

export function assertReleaseModules(absolutePaths: readonly string[]): void {
  const forbiddenPaths = absolutePaths
    .map((path) => relative(getProjectPath(), path))
    .filter((path) => DEVELOPMENT_MODULE.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `the release bundle contains development modules: ${forbiddenPaths.join(', ')}`,
    );
  }
}

/** Makes the Hermes bytecode that Gradle or Xcode embeds in a release build. */
export async function buildAppBundle(
  platform: Platform,
  outputDirectory: string,
): Promise<void> {
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  await mkdir(outputDirectory, { recursive: true });
  await runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const sourceMap: { sources: string[] } = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  assertReleaseModules(sourceMap.sources);
  await access(join(outputDirectory, CHIME_PATHS[platform]));
  await runCommand(HERMES_COMPILER_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    `-out=${join(outputDirectory, 'index.hbc')}`,
    bundlePath,
  ]);
}
