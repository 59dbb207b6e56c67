export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const BUILD_TYPES = ['debug', 'release'] as const;
type BuildType = (typeof BUILD_TYPES)[number];

const COMMON_NAMES = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'SENTRY_DSN'];

/** All iOS settings are written into the app, so none of them may be secret. */
export const SETTING_NAMES: Record<Platform, string[]> = {
  android: [
    ...COMMON_NAMES,
    'ANDROID_KEYSTORE_PATH',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEY_PASSWORD',
    'OPERATOR_CONTACT',
    'GOOGLE_MAPS_API_KEY',
  ],
  ios: COMMON_NAMES,
};

const OPTIONAL_NAMES = ['GOOGLE_MAPS_API_KEY'];

/** OkHttp throws on a header value with any other character. */
const HEADER_VALUE = /^[ -~]*$/;

/** An absent setting is empty. Throws if a release build requires it. */
export function selectBuildSettings(
  platform: Platform,
  buildType: BuildType,
  environment: Record<string, string | undefined>,
): Record<string, string> {
  const names = SETTING_NAMES[platform];
  const settings = Object.fromEntries(
    names.map((name) => [name, environment[name] ?? '']),
  );
  const missingNames = names.filter(
    (name) => !settings[name].trim() && !OPTIONAL_NAMES.includes(name),
  );
  if (buildType === 'release' && missingNames.length > 0) {
    // Xcode lists a line of a script's output only if it starts with "error:".
    throw new Error(
      `error: the ${platform} release build requires ${missingNames.join(', ')} in the environment or in .env; see .env.example`,
    );
  }
  if (platform === 'android' && !HEADER_VALUE.test(settings.OPERATOR_CONTACT)) {
    throw new Error(
      `error: OPERATOR_CONTACT must be printable ASCII, received ${settings.OPERATOR_CONTACT}`,
    );
  }
  return settings;
}
