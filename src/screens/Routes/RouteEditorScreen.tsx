export function RouteEditorScreen(): null {
  return null;
}
