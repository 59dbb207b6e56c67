import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { LANGUAGES } from '@hereabouts/contracts';
import plist from 'plist';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import xcode from 'xcode';
import { name as componentName } from '../../app.json';
import { codegenConfig } from '../../package.json';
import { getProjectPath } from '../../scripts/projectPaths';
import {
  listFontFileNames,
  listMatches,
  listXmlElements,
  readProjectFile,
} from './projectFiles';

const APP_DIRECTORY = 'ios/Hereabouts';
const CATALOG_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;

/** The Podfile handler and the Info.plist key that each library name needs. */
const PERMISSION_REQUIREMENTS = {
  'IOS.CAMERA': ['Camera', 'NSCameraUsageDescription'],
  'IOS.LOCATION_ALWAYS': [
    'LocationAlways',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
  ],
  'IOS.LOCATION_WHEN_IN_USE': [
    'LocationWhenInUse',
    'NSLocationWhenInUseUsageDescription',
  ],
  'IOS.MICROPHONE': ['Microphone', 'NSMicrophoneUsageDescription'],
  'IOS.SPEECH_RECOGNITION': [
    'SpeechRecognition',
    'NSSpeechRecognitionUsageDescription',
  ],
  checkLocationAccuracy: [
    'LocationAccuracy',
    'NSLocationTemporaryUsageDescriptionDictionary',
  ],
};

const usedPermissions = listMatches(
  'src/native/SystemPermissions.ts',
  /(IOS\.\w+|checkLocationAccuracy)/g,
);
const info = plist.parse(readProjectFile(`${APP_DIRECTORY}/Info.plist`));
const { objects: sections, rootObject: projectId } = xcode
  .project(getProjectPath('ios/Hereabouts.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;
const objects = Object.assign({}, ...Object.values(sections));

/** The files below a group, each with its own id and those of its groups. */
function listProjectFiles(
  id = objects[projectId].mainGroup,
  parent = { path: 'ios', ids: [] },
) {
  const { children, path = '' } = objects[id];
  const node = {
    path: join(parent.path, path.replaceAll('"', '')),
    ids: [...parent.ids, id],
  };
  return children
    ? children.flatMap(({ value }) => listProjectFiles(value, node))
    : [node];
}

function listPhasePaths(phaseType) {
  const [phase] = Object.values(sections[phaseType]);
  const fileIds = phase.files.map(({ value }) => objects[value].fileRef);
  return listProjectFiles()
    .filter(({ ids }) => ids.some((id) => fileIds.includes(id)))
    .map(({ path }) => path);
}

function listAppFiles(pattern) {
  return readdirSync(getProjectPath(APP_DIRECTORY), { recursive: true })
    .filter((path) => pattern.test(path))
    .map((path) => join(APP_DIRECTORY, path));
}

function listAbsentPaths(paths) {
  return paths.filter((path) => !existsSync(getProjectPath(path)));
}

test.each(usedPermissions)('builds the permission handler for %s', (name) => {
  const [handlerName] = PERMISSION_REQUIREMENTS[name];

  expect(readProjectFile('ios/Podfile')).toContain(`'${handlerName}',`);
});

test.each(usedPermissions)('has a usage description for %s', (name) => {
  const [, key] = PERMISSION_REQUIREMENTS[name];

  expect(info[key]).toBeTruthy();
});

test.each(LANGUAGES)('translates every usage description to %s', (language) => {
  const expectedKeys = [
    ...Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    ...Object.keys(info.NSLocationTemporaryUsageDescriptionDictionary),
  ];

  const keys = listMatches(
    `${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`,
    /^"(\w+)" = "[^"]+";$/gm,
  );

  expect(new Set(keys)).toEqual(new Set(expectedKeys));
});

test.each(LANGUAGES)(
  'lists %s among the regions of the project',
  (language) => {
    expect(objects[projectId].knownRegions).toContain(language);
  },
);

test('keeps audio and location running in the background', () => {
  expect(info.UIBackgroundModes).toEqual(['audio', 'location']);
});

test('makes no exception for cleartext traffic', () => {
  expect(info).not.toHaveProperty('NSAppTransportSecurity');
});

test('registers the fonts of the theme and the icon font', () => {
  expect(new Set(info.UIAppFonts)).toEqual(
    new Set([...listFontFileNames(), 'MaterialDesignIcons.ttf']),
  );
});

test('copies every font of the theme into the app', () => {
  const paths = listPhasePaths('PBXResourcesBuildPhase');

  expect(paths.map((path) => basename(path))).toEqual(
    expect.arrayContaining(listFontFileNames()),
  );
});

test('copies the translations, images, launch screen and privacy manifest', () => {
  expect(listPhasePaths('PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining(
      listAppFiles(/\.(strings|xcassets|storyboard|xcprivacy)$/),
    ),
  );
});

test('compiles every source file', () => {
  expect(new Set(listPhasePaths('PBXSourcesBuildPhase'))).toEqual(
    new Set(listAppFiles(/\.(swift|mm)$/)),
  );
});

test('references only files that exist or that a build generates', () => {
  const paths = listProjectFiles()
    .map(({ path }) => path)
    .filter((path) => !/Pods|\.app$/.test(path));

  expect(listAbsentPaths(paths)).toEqual([]);
});

test('defines every object that the project references', () => {
  const ids = listMatches(
    'ios/Hereabouts.xcodeproj/project.pbxproj',
    /\b([0-9A-F]{24})\b/g,
  );

  expect(ids.filter((id) => !objects[id])).toEqual([]);
});

test.each(['AppIcon.appiconset', 'SplashLogo.imageset'])(
  'has every image of %s',
  (name) => {
    const paths = listMatches(
      join(CATALOG_DIRECTORY, name, 'Contents.json'),
      /"filename" : "(.+)"/g,
    ).map((fileName) => join(CATALOG_DIRECTORY, name, fileName));

    expect(listAbsentPaths(paths)).toEqual([]);
  },
);

test.each([
  ['image', 'imageset'],
  ['namedColor', 'colorset'],
])('has the %s of the launch screen', (tagName, extension) => {
  const [element] = listXmlElements(
    `${APP_DIRECTORY}/${info.UILaunchStoryboardName}.storyboard`,
    tagName,
  );

  expect(readdirSync(getProjectPath(CATALOG_DIRECTORY))).toContain(
    `${element.getAttribute('name')}.${extension}`,
  );
});

test('has an app icon that the App Store accepts', async () => {
  const icon = sharp(
    getProjectPath(CATALOG_DIRECTORY, 'AppIcon.appiconset/AppIcon.png'),
  );

  expect(await icon.metadata()).toMatchObject({ width: 1024, hasAlpha: false });
});

test('gives a privacy reason for reading the free disk space', () => {
  const manifest = plist.parse(
    readProjectFile(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`),
  );

  expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: ['E174.1'],
  });
});

test('implements the class that codegen registers for the device module', () => {
  const className = codegenConfig.ios.modulesProvider.HereaboutsDevice;

  expect(readProjectFile(`${APP_DIRECTORY}/Device/${className}.mm`)).toContain(
    `@implementation ${className} `,
  );
});

test('mounts the component that the app registers', () => {
  expect(readProjectFile(`${APP_DIRECTORY}/SceneDelegate.swift`)).toContain(
    `withModuleName: "${componentName}"`,
  );
});
