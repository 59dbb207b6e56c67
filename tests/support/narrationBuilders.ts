import type { Language, Place } from '@hereabouts/contracts';
import type {
  MapFacts,
  PlaceSources,
  SourceDocument,
  StatementValue,
  WikidataFacts,
} from '../../functions/src/places/placeSources';
import {
  getCategory,
  getLocalizedType,
  type PlaceType,
} from '../../functions/src/places/placeTypes';
import { buildPlace, buildSourceRef } from './builders';

export function buildTypedPlace(
  name: string,
  type: PlaceType,
  language: Language = 'en',
): Place {
  return buildPlace({
    name,
    category: getCategory(type),
    localizedType: getLocalizedType(type, language),
  });
}

export function buildArticle(
  extract: string,
  title = 'Old Mill',
): SourceDocument {
  const url = `https://en.wikipedia.org/wiki/${encodeURIComponent(title)}`;
  return { ...buildSourceRef({ title, url }), extract };
}

export function buildListing(extract: string): SourceDocument {
  const url = 'https://en.wikivoyage.org/wiki/Millbrook';
  return {
    ...buildSourceRef({ kind: 'travelGuide', provider: 'Wikivoyage', url }),
    extract,
  };
}

export function buildMapFacts(
  tags: Record<string, string>,
  overrides: Partial<MapFacts> = {},
): MapFacts {
  const url = 'https://www.openstreetmap.org/way/1';
  const source = buildSourceRef({
    kind: 'map',
    provider: 'OpenStreetMap',
    url,
    language: undefined,
  });
  return {
    source: { ...source, extract: '' },
    tags: { historic: 'yes', ...tags },
    neighbors: [],
    ...overrides,
  };
}

export function buildWikidataFacts(
  statements: Record<string, StatementValue[]>,
): WikidataFacts {
  const url = 'https://www.wikidata.org/wiki/Q1';
  const source = buildSourceRef({
    provider: 'Wikidata',
    url,
    language: undefined,
  });
  return { source: { ...source, extract: '' }, statements };
}

export function buildPlaceSources(
  overrides: Partial<PlaceSources> = {},
): PlaceSources {
  return {
    place: buildPlace(),
    language: 'en',
    subjects: [],
    foreignSources: [],
    ...overrides,
  };
}
