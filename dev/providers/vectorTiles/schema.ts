import type { OsmTags } from '../dataset';

/** A feature's layer and fields in the OpenMapTiles schema. */
export type Classification = {
  layer: string;
  minZoom: number;
  fields: Record<string, string | undefined>;
};

/** Each rule has a pattern for `key=value`, a layer and a class. */
const AREA_RULES: [RegExp, string, string][] = [
  [/^(water=(river|canal)|waterway=riverbank)$/, 'water', 'river'],
  [/^(natural=water|landuse=(basin|reservoir))$/, 'water', 'lake'],
  [/^(natural=wood|landuse=forest)$/, 'landcover', 'wood'],
  [/^leisure=(park|garden|golf_course)$/, 'landcover', 'grass'],
  [/^natural=(grassland|heath|scrub)$/, 'landcover', 'grass'],
  [/^landuse=(grass|meadow|village_green|allotments)$/, 'landcover', 'grass'],
  [/^landuse=(farmland|orchard|vineyard)$/, 'landcover', 'farmland'],
  [/^(landuse=cemetery|amenity=grave_yard)$/, 'landuse', 'cemetery'],
  [/^leisure=pitch$/, 'landuse', 'pitch'],
  [/^man_made=bridge$/, 'transportation', 'bridge'],
  [/^man_made=pier$/, 'transportation', 'pier'],
];

/** Each rule has a pattern for `highway` or `railway`, a class and a zoom. */
const TRANSPORTATION_RULES: [RegExp, string, number][] = [
  [/^motorway(_link)?$/, 'motorway', 4],
  [/^trunk(_link)?$/, 'trunk', 5],
  [/^primary(_link)?$/, 'primary', 7],
  [/^secondary(_link)?$/, 'secondary', 9],
  [/^tertiary(_link)?$/, 'tertiary', 11],
  [/^(residential|unclassified|living_street|road)$/, 'minor', 12],
  [/^service$/, 'service', 13],
  [/^track$/, 'track', 13],
  [/^(pedestrian|footway|path|steps|cycleway|bridleway)$/, 'path', 13],
  [/^rail$/, 'rail', 10],
];

function getBrunnel(tags: OsmTags): string | undefined {
  return ['bridge', 'tunnel'].find((key) => tags[key] && tags[key] !== 'no');
}

function classifyTransportation(tags: OsmTags): Classification[] {
  const subclass = tags.highway ?? tags.railway ?? '';
  return TRANSPORTATION_RULES.filter(([pattern]) => pattern.test(subclass)).map(
    ([, className, minZoom]) => ({
      layer: 'transportation',
      minZoom,
      fields: { class: className, subclass, brunnel: getBrunnel(tags) },
    }),
  );
}

export function classifyArea(tags: OsmTags): Classification[] {
  if (tags.building && tags.location !== 'underground') {
    return [{ layer: 'building', minZoom: 13, fields: {} }];
  }
  if (tags.highway && (tags.area === 'yes' || tags.type === 'multipolygon')) {
    return classifyTransportation(tags);
  }
  const pairs = Object.entries(tags).map(([key, value]) => `${key}=${value}`);
  const rule = AREA_RULES.find(([pattern]) =>
    pairs.some((pair) => pattern.test(pair)),
  );
  if (!rule) {
    return [];
  }
  const [, layer, className] = rule;
  return [{ layer, minZoom: 8, fields: { class: className } }];
}

export function classifyLine(tags: OsmTags): Classification[] {
  if (['river', 'canal', 'stream'].includes(tags.waterway)) {
    const fields = {
      class: tags.waterway,
      name: tags.name,
      brunnel: getBrunnel(tags),
    };
    return [{ layer: 'waterway', minZoom: 9, fields }];
  }
  const lines = classifyTransportation(tags);
  const names = lines.map(({ fields }) => ({
    layer: 'transportation_name',
    minZoom: 14,
    fields: { ...fields, name: tags.name },
  }));
  return tags.highway && tags.name ? [...lines, ...names] : lines;
}

export function classifyPoint({ place, name }: OsmTags): Classification[] {
  return place && name
    ? [{ layer: 'place', minZoom: 2, fields: { class: place, name } }]
    : [];
}
