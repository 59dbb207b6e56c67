import { expect, test } from 'vitest';
import { version } from '../../app.json';
import { listMatches } from './projectFiles';

test.each([
  ['android/app/build.gradle', /versionName = "(.+)"/g],
  ['ios/Hereabouts.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.+);/g],
])('%s has the version of app.json', (path, pattern) => {
  expect(listMatches(path, pattern)).toEqual([version]);
});
