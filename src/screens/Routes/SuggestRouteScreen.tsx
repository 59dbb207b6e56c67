export function SuggestRouteScreen(): null {
  return null;
}
