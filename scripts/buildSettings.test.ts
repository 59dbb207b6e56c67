import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { selectBuildSettings, SETTING_NAMES } from './buildSettings';
import { getProjectPath } from './projectPaths';

const COMPLETE_ENVIRONMENT = Object.fromEntries(
  SETTING_NAMES.android.map((name) => [name, 'value']),
);

test.each([
  ['android', 'FIREBASE_API_KEY'],
  ['android', 'ANDROID_KEYSTORE_PATH'],
  ['ios', 'FIREBASE_PROJECT_ID'],
])('fails the %s release build without %s, and names it', (platform, name) => {
  const environment = { ...COMPLETE_ENVIRONMENT, [name]: '' };

  expect(() => selectBuildSettings(platform, 'release', environment)).toThrow(
    `requires ${name} in`,
  );
});

test('allows an Android release without a Google Maps key', () => {
  const { GOOGLE_MAPS_API_KEY, ...environment } = COMPLETE_ENVIRONMENT;

  const settings = selectBuildSettings('android', 'release', environment);

  expect(settings.GOOGLE_MAPS_API_KEY).toBe('');
});

test('rejects an operator contact that is not a valid header value', () => {
  const environment = { OPERATOR_CONTACT: 'bjørn@example.com' };

  expect(() => selectBuildSettings('android', 'debug', environment)).toThrow(
    'OPERATOR_CONTACT must be printable ASCII',
  );
});

test('allows a debug build without any setting', () => {
  expect(selectBuildSettings('android', 'debug', {}).FIREBASE_API_KEY).toBe('');
});

test('keeps the keystore passwords out of the iOS app', () => {
  const settings = selectBuildSettings('ios', 'release', COMPLETE_ENVIRONMENT);

  expect(Object.keys(settings).join()).not.toContain('PASSWORD');
});

test('lists every setting in .env.example', () => {
  const example = parseEnv(
    readFileSync(getProjectPath('.env.example'), 'utf8'),
  );

  expect(new Set(Object.keys(example))).toEqual(
    new Set(Object.values(SETTING_NAMES).flat()),
  );
});
