import { randomUUID } from 'node:crypto';
import type {
  Episode,
  Place,
  SourceRef,
  WalkSession,
} from '@hereabouts/contracts';

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: 'way/1',
    name: 'Old Mill',
    category: 'building',
    localizedType: 'Mill',
    countryCode: 'DE',
    localizedCountry: 'Germany',
    lat: 50,
    lon: 8,
    outline: [],
    areaM2: 0,
    importance: 0.5,
    ...overrides,
  };
}

export function buildSourceRef(overrides: Partial<SourceRef> = {}): SourceRef {
  return {
    kind: 'encyclopedia',
    provider: 'Wikipedia',
    title: 'Old Mill',
    url: 'https://en.wikipedia.org/w/index.php?oldid=1',
    revisionId: '1',
    language: 'en',
    license: 'CC BY-SA 4.0',
    ...overrides,
  };
}

/** The default episode has sentences of 2, 11 and 3 seconds. */
export function buildEpisode(overrides: Partial<Episode> = {}): Episode {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    placeId: 'way/1',
    language: 'en',
    kind: 'place',
    partIndex: 0,
    title: 'Old Mill',
    sentences: [
      { text: 'The mill is old.', offsetMs: 0 },
      { text: 'It ground grain for the whole valley.', offsetMs: 2000 },
      { text: 'Its wheel still turns.', offsetMs: 13_000 },
    ].map((sentence) => ({
      ...sentence,
      spokenText: sentence.text,
      sourceIndexes: [0],
    })),
    sources: [buildSourceRef()],
    audioUrl: `http://127.0.0.1/getMedia/${id}.mp3`,
    audioBytes: 64_000,
    durationSec: 16,
    status: 'published',
    version: 1,
    createdAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildWalk(overrides: Partial<WalkSession> = {}): WalkSession {
  return {
    id: randomUUID(),
    language: 'en',
    startedAt: '2027-01-01T12:00:00.000Z',
    endedAt: '2027-01-01T13:00:00.000Z',
    playedEpisodeIds: [],
    playedPlaceIds: [],
    pathPolyline: '',
    distanceM: 0,
    ...overrides,
  };
}
