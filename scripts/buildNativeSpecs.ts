import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';
import { PLATFORMS, type Platform } from './buildSettings';
import {
  listMissingKotlinMethods,
  listMissingObjectiveCMethods,
} from './nativeSignatures';
import { getProjectPath } from './projectPaths';

interface AutolinkingConfig {
  dependencies: Partial<
    Record<string, { platforms: Record<Platform, object | null> }>
  >;
}

const DEVICE_MODULES = [
  {
    // Unlike Gradle, the command line ignores `javaPackageName`.
    specPath:
      'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeDeviceSpec.java',
    sourcePath:
      'android/app/src/main/java/app/hereabouts/device/DeviceModule.kt',
    listMissingMethods: listMissingKotlinMethods,
  },
  {
    specPath:
      'build/generated/ios/ReactCodegen/HereaboutsSpecs/HereaboutsSpecs.h',
    sourcePath: 'ios/Hereabouts/Device/HRBDeviceModule.mm',
    listMissingMethods: listMissingObjectiveCMethods,
  },
];

function runReactNativeCli(...commandArguments: string[]): string {
  return execFileSync('react-native', commandArguments, {
    cwd: getProjectPath(),
    encoding: 'utf8',
  });
}

/** Throws unless every dependency with native code is linked on `platform`. */
function assertLinked(config: AutolinkingConfig, platform: Platform): void {
  const unlinkedNames = Object.keys(dependencies).filter(
    (name) =>
      existsSync(getProjectPath('node_modules', name, 'android')) &&
      !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(
      `autolinking on ${platform} omits ${unlinkedNames.join(', ')}`,
    );
  }
}

/** Runs the steps of a native build that need neither Gradle nor Xcode. */
export function buildNativeSpecs(outputDirectory: string): void {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli('config'));
  PLATFORMS.forEach((platform) => assertLinked(config, platform));

  runReactNativeCli(
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  );
  for (const { specPath, sourcePath, listMissingMethods } of DEVICE_MODULES) {
    const signatures = listMissingMethods(
      readFileSync(join(outputDirectory, specPath), 'utf8'),
      readFileSync(getProjectPath(sourcePath), 'utf8'),
    );
    if (signatures.length > 0) {
      throw new Error(`${sourcePath} lacks:\n${signatures.join('\n')}`);
    }
  }
}
