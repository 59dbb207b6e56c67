export const PERMISSION_NAMES = [
  'location',
  'backgroundLocation',
  'notifications',
  'camera',
  'microphone',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/**
 * `requestable`: the system can still show its prompt.
 * `blocked`: only the system settings can grant it.
 * `approximate`: location is granted without precise positions.
 */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'approximate';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
