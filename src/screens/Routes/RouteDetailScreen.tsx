export function RouteDetailScreen(): null {
  return null;
}
