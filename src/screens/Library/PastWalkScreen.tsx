export function PastWalkScreen(): null {
  return null;
}
