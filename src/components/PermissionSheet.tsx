export function PermissionSheet(): null {
  return null;
}
