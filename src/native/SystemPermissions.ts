import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../services/permissions';

function listSystemPermissions(
  name: Exclude<PermissionName, 'notifications'>,
): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  const permissionsByName =
    Platform.OS === 'android'
      ? {
          // Android 12 ignores a request for the fine location alone.
          location: [
            ANDROID.ACCESS_FINE_LOCATION,
            ANDROID.ACCESS_COARSE_LOCATION,
          ],
          backgroundLocation: [ANDROID.ACCESS_BACKGROUND_LOCATION],
          camera: [ANDROID.CAMERA],
          microphone: [ANDROID.RECORD_AUDIO],
        }
      : {
          location: [IOS.LOCATION_WHEN_IN_USE],
          backgroundLocation: [IOS.LOCATION_ALWAYS],
          camera: [IOS.CAMERA],
          microphone: [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION],
        };
  return permissionsByName[name];
}

async function checkStatuses(name: PermissionName): Promise<SystemStatus[]> {
  return name === 'notifications'
    ? [(await checkNotifications()).status]
    : Object.values(await checkMultiple(listSystemPermissions(name)));
}

async function requestStatuses(name: PermissionName): Promise<SystemStatus[]> {
  return name === 'notifications'
    ? [(await requestNotifications(['alert'])).status]
    : Object.values(await requestMultiple(listSystemPermissions(name)));
}

async function isApproximate(statuses: SystemStatus[]): Promise<boolean> {
  if (!statuses.includes('granted')) {
    return false;
  }
  return Platform.OS === 'android'
    ? statuses.some((status) => status !== 'granted')
    : (await checkLocationAccuracy()) === 'reduced';
}

/**
 * `unavailable` counts as granted, because there is nothing to ask for: for
 * example, Android 9 has no separate background permission.
 */
async function combineStatuses(
  name: PermissionName,
  statuses: SystemStatus[],
): Promise<PermissionStatus> {
  if (name === 'location' && (await isApproximate(statuses))) {
    return 'approximate';
  }
  if (statuses.includes('blocked')) {
    return 'blocked';
  }
  return statuses.includes('denied') ? 'requestable' : 'granted';
}

export class SystemPermissions implements Permissions {
  /** Android reports `blocked` only as the result of a request. */
  private readonly blockedNames = new Set<PermissionName>();

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    const status = await combineStatuses(name, await checkStatuses(name));
    return status === 'requestable' && this.blockedNames.has(name)
      ? 'blocked'
      : status;
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const status = await combineStatuses(name, await requestStatuses(name));
    if (status === 'blocked') {
      this.blockedNames.add(name);
    }
    return status;
  }

  openSettings(): Promise<void> {
    // "Ask every time" in the settings makes a permission requestable again.
    this.blockedNames.clear();
    return openSettings();
  }
}
