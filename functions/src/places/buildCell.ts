import type { Bounds, Language, Place } from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import type { Discovery } from './candidates/discoverCandidates';
import { resolveCandidates } from './candidates/resolveCandidates';
import type { SourceCollector } from './candidates/SourceCollector';
import { localizePlaces } from './localizePlace';
import type { SurroundingArea } from './map/surroundingAreas';
import { storeCandidates } from './storeCandidates';

/** The places of one queried box, in one language. */
export interface Cell {
  places: Place[];
  areas: SurroundingArea<Place>[];
}

/** `replacedBounds` is the box in which `discovery` has every outline part. */
export async function buildCell(
  dependencies: Dependencies,
  collector: SourceCollector,
  discovery: Discovery,
  language: Language,
  replacedBounds?: Bounds,
): Promise<Cell> {
  const candidates = await resolveCandidates(
    dependencies,
    collector,
    discovery.candidates,
  );
  const records = await storeCandidates(
    dependencies,
    candidates,
    replacedBounds,
  );
  const places = await localizePlaces(dependencies, records, language);
  const placesByElementId = new Map(
    records.map(({ feature }, index) => [feature?.id, places[index]]),
  );
  return {
    places: places.filter(({ category }) => category !== 'area'),
    areas: discovery.areas.flatMap((surroundingArea) => {
      const area = placesByElementId.get(surroundingArea.area.id);
      return area?.category === 'area' ? { ...surroundingArea, area } : [];
    }),
  };
}
