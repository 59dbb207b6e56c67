import { readdirSync } from 'node:fs';
import { PALETTES } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { name as componentName } from '../../app.json';
import { getProjectPath } from '../../scripts/projectPaths';
import {
  listFontFileNames,
  listMatches,
  listXmlElements,
  readProjectFile,
} from './projectFiles';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const SOURCE_DIRECTORY = 'android/app/src/main/java/app/hereabouts';

const getName = (element) => element.getAttribute('android:name');
const [application] = listXmlElements(MANIFEST_PATH, 'application');
const serviceTypes = listMatches(
  'src/native/walkNotification.ts',
  /FOREGROUND_SERVICE_TYPE_(\w+)/g,
);

/** For example `@drawable/splash_logo` and `@color/accent`. */
function listResourceIds() {
  const paths = readdirSync(getProjectPath(RESOURCE_DIRECTORY), {
    recursive: true,
  }).filter((path) => path.includes('/'));
  return paths.flatMap((path) =>
    path.startsWith('values')
      ? listXmlElements(`${RESOURCE_DIRECTORY}/${path}`, '*').map(
          (element) => `@${element.tagName}/${element.getAttribute('name')}`,
        )
      : path.replace(/^([a-z]+).*\/(\w+)\..*$/, '@$1/$2'),
  );
}

test('declares exactly the permissions that the adapters use', () => {
  const expectedNames = [
    ...listMatches('src/native/SystemPermissions.ts', /ANDROID\.(\w+)/g),
    ...serviceTypes.map((type) => `FOREGROUND_SERVICE_${type}`),
    'FOREGROUND_SERVICE',
    'POST_NOTIFICATIONS',
    'WAKE_LOCK',
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
  ];

  const declaredNames = listXmlElements(MANIFEST_PATH, 'uses-permission')
    .filter((element) => element.getAttribute('tools:node') !== 'remove')
    .map((element) => getName(element).replace('android.permission.', ''));

  expect(new Set(declaredNames)).toEqual(new Set(expectedNames));
});

test('replaces the 3-minute service type with those of a walk', () => {
  const service = listXmlElements(MANIFEST_PATH, 'service').find(
    (element) => getName(element) === 'app.notifee.core.ForegroundService',
  );

  const declaredTypes = service
    .getAttribute(service.getAttribute('tools:replace'))
    .split('|')
    .map((type) => type.replace(/[A-Z]/g, '_$&').toUpperCase());

  expect(declaredTypes).toEqual(serviceTypes);
});

test('makes the speech engines visible to the app', () => {
  const [queries] = listXmlElements(MANIFEST_PATH, 'queries');

  expect([...queries.getElementsByTagName('action')].map(getName)).toEqual([
    'android.intent.action.TTS_SERVICE',
    'android.speech.RecognitionService',
  ]);
});

test('leaves cleartext traffic to the build type', () => {
  expect(application.getAttribute('android:usesCleartextTraffic')).toBe(
    '${usesCleartextTraffic}',
  );
});

test('keeps downloads out of cloud backups', () => {
  expect(application.getAttribute('android:allowBackup')).toBe('false');
});

test.each(listMatches(MANIFEST_PATH, /android:name="\.(\w+)"/g))(
  'has the class %s that the manifest names',
  (className) => {
    expect(readProjectFile(`${SOURCE_DIRECTORY}/${className}.kt`)).toContain(
      `class ${className} `,
    );
  },
);

test.each([
  MANIFEST_PATH,
  `${RESOURCE_DIRECTORY}/values/styles.xml`,
  `${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`,
])('has every resource that %s references', (path) => {
  expect(listResourceIds()).toEqual(
    expect.arrayContaining(listMatches(path, /(@[a-z]+\/\w+)/g)),
  );
});

test('has the icon of the walk notification', () => {
  const [iconName] = listMatches(
    'src/native/walkNotification.ts',
    /smallIcon: '(\w+)'/g,
  );

  expect(listResourceIds()).toContain(`@drawable/${iconName}`);
});

test('copies every font of the theme into the app', () => {
  const [fontDirectory] = listMatches(
    'android/app/build.gradle',
    /from new File\(repositoryDirectory, "(.+)"\)/g,
  );

  expect(readdirSync(getProjectPath(fontDirectory))).toEqual(
    expect.arrayContaining(listFontFileNames()),
  );
});

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('launches on the background of the %s palette', (colorScheme, directory) => {
  const background = listXmlElements(
    `${RESOURCE_DIRECTORY}/${directory}/colors.xml`,
    'color',
  ).find((element) => element.getAttribute('name') === 'background');

  expect(background.textContent).toBe(PALETTES[colorScheme].background);
});

test('mounts the component that the app registers', () => {
  expect(readProjectFile(`${SOURCE_DIRECTORY}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${componentName}"`,
  );
});
