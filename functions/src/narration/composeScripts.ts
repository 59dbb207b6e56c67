import type { PlaceSources } from '../places/placeSources';
import { composeAreaScripts } from './composeAreaScripts';
import { composePlaceScript } from './composePlaceScript';
import type { Script } from './script';

/** Returns at most one script for a place, and one per part for an area. */
export function composeScripts(sources: PlaceSources): Script[] {
  if (sources.place.category === 'area') {
    return composeAreaScripts(sources);
  }
  const script = composePlaceScript(sources);
  return script ? [script] : [];
}
