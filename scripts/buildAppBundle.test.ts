import { expect, test } from 'vitest';
import { assertReleaseModules } from './buildAppBundle';
import { getProjectPath } from './projectPaths';

test.each(['dev/addresses.ts', 'node_modules/react-native-web/dist/index.js'])(
  'refuses a release bundle that contains %s',
  (path) => {
    expect(() => assertReleaseModules([getProjectPath(path)])).toThrow(path);
  },
);

test('accepts a library that has a dev directory of its own', () => {
  const path = getProjectPath('node_modules/library/dev/index.js');

  expect(() => assertReleaseModules([path])).not.toThrow();
});
