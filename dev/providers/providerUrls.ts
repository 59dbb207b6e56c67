import type { ProviderUrls } from '../../functions/src/core/config';

export function getLocalProviderUrls(serverUrl: string): ProviderUrls {
  return {
    wikipedia: `${serverUrl}/wikipedia/{language}`,
    wikivoyage: `${serverUrl}/wikivoyage/{language}`,
    wikidata: `${serverUrl}/wikidata`,
    commons: `${serverUrl}/commons`,
    imageOrigins: [serverUrl],
    overpass: `${serverUrl}/overpass/api/interpreter`,
    osrm: `${serverUrl}/osrm`,
    vectorTiles: `${serverUrl}/vectorTiles/{z}/{x}/{y}.pbf`,
  };
}
