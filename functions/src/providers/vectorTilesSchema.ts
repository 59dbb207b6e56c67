/**
 * The OpenMapTiles features that the map draws. A selector has the form
 * `geometry/layer[/class[/subclass]]`, and the most specific match applies.
 */
const SELECTORS_BY_KIND = {
  park: [
    'polygon/landcover/grass',
    'polygon/landcover/wood',
    'polygon/landcover/wetland',
    'polygon/landuse/cemetery',
    'polygon/landuse/pitch',
  ],
  water: ['polygon/water'],
  river: ['line/waterway/river', 'line/waterway/canal'],
  stream: ['line/waterway/stream'],
  building: ['polygon/building'],
  deck: ['polygon/transportation/bridge', 'polygon/transportation/pier'],
  plaza: ['polygon/transportation/path'],
  railway: ['line/transportation/rail'],
  footway: ['line/transportation/path'],
  trail: ['line/transportation/path/path', 'line/transportation/track'],
  alley: ['line/transportation/service', 'line/transportation/pier'],
  minorStreet: [
    'line/transportation/minor',
    'line/transportation/path/pedestrian',
  ],
  mediumStreet: [
    'line/transportation/secondary',
    'line/transportation/tertiary',
  ],
  majorStreet: [
    'line/transportation/motorway',
    'line/transportation/trunk',
    'line/transportation/primary',
  ],
  mainStreetName: [
    'line/transportation_name/trunk',
    'line/transportation_name/primary',
    'line/transportation_name/secondary',
    'line/transportation_name/tertiary',
  ],
  minorStreetName: [
    'line/transportation_name/minor',
    'line/transportation_name/path/pedestrian',
  ],
  pathName: [
    'line/transportation_name/path',
    'line/transportation_name/service',
    'line/transportation_name/track',
  ],
  country: ['point/place/country'],
  city: ['point/place/city'],
  town: ['point/place/town'],
  district: ['point/place/village', 'point/place/suburb'],
};

export type FeatureKind = keyof typeof SELECTORS_BY_KIND;

const KINDS_BY_SELECTOR = new Map(
  Object.entries(SELECTORS_BY_KIND).flatMap(([kind, selectors]) =>
    selectors.map((selector) => [selector, kind as FeatureKind]),
  ),
);

/** Returns `undefined` for a feature that is not drawn or not in the open. */
export function getFeatureKind(
  layerName: string,
  geometryType: string,
  fields: Record<string, unknown>,
): FeatureKind | undefined {
  if (fields.brunnel === 'tunnel' || fields.indoor) {
    return undefined;
  }
  const prefix = `${geometryType}/${layerName}`;
  return (
    KINDS_BY_SELECTOR.get(`${prefix}/${fields.class}/${fields.subclass}`) ??
    KINDS_BY_SELECTOR.get(`${prefix}/${fields.class}`) ??
    KINDS_BY_SELECTOR.get(prefix)
  );
}
