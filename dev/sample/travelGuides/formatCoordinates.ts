import { projectPoint } from '../plan/projection';
import type { Site } from '../plan/sites';

/** A listing's position parameters. French templates name them differently. */
export function formatCoordinates(
  { center }: Site,
  latParameter = 'lat',
  lonParameter = 'long',
): string {
  const { lat, lon } = projectPoint(center);
  return `${latParameter}=${lat} | ${lonParameter}=${lon}`;
}
