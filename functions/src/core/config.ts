import type { TimeoutsMs } from './timeouts';

export interface ProviderUrls {
  /** A wiki's base URL, with `{language}` in place of the wiki's code. */
  wikipedia: string;
  wikivoyage: string;
  wikidata: string;
  commons: string;
  /** The only origins from which images are downloaded. */
  imageOrigins: string[];
  /** The interpreter endpoint. */
  overpass: string;
  /** The base URL of a server with the foot profile. */
  osrm: string;
  /** OpenMapTiles-schema tiles, with `{z}`, `{x}` and `{y}`. */
  vectorTiles: string;
}

export const PUBLIC_PROVIDER_URLS: ProviderUrls = {
  wikipedia: 'https://{language}.wikipedia.org',
  wikivoyage: 'https://{language}.wikivoyage.org',
  wikidata: 'https://www.wikidata.org',
  commons: 'https://commons.wikimedia.org',
  imageOrigins: ['https://upload.wikimedia.org', 'https://thumb.wikimedia.org'],
  overpass: 'https://overpass-api.de/api/interpreter',
  osrm: 'https://routing.openstreetmap.de/routed-foot',
  vectorTiles: 'https://tiles.openfreemap.org/planet/latest/{z}/{x}/{y}.pbf',
};

/** Wikimedia's limit for a client with contact details, over all its APIs. */
export const PUBLIC_WIKIMEDIA_REQUESTS_PER_MINUTE = 200;

export interface Config {
  /** `${functionsBaseUrl}/${functionName}` reaches an HTTP function. */
  functionsBaseUrl: string;
  /** The operator's URL or email address, sent to providers in User-Agent. */
  operatorContact: string;
  providerUrls: ProviderUrls;
  /** The limit for all instances together. */
  wikimediaRequestsPerMinute: number;
  timeoutsMs: TimeoutsMs;
  /** The key of every HMAC: login codes, tile tokens, counter ids, hidden zones. */
  serverSecret: string;
  /** Contains `fonts/`, and `web/` with the assets of the two web pages. */
  assetDirectory: string;
  /** What the reviewer console needs for Firebase Auth in a browser. */
  webApp: { apiKey: string; projectId: string; authEmulatorUrl?: string };
}
