import { getBoundsCenter, type Bounds } from '@hereabouts/contracts';

/** Servers under load admit small limits more readily. */
const SETTINGS = '[out:json][timeout:7][maxsize:134217728];';

export const NOTABLE_TOURISM_VALUES = [
  'attraction',
  'museum',
  'gallery',
  'artwork',
  'viewpoint',
  'zoo',
  'aquarium',
  'theme_park',
];

const NOTABLE_FILTERS = [
  '[historic][historic!=no]',
  `[tourism~"^(${NOTABLE_TOURISM_VALUES.join('|')})$"]`,
  '[memorial]',
  '[amenity=place_of_worship]',
];

/** Routes, boundaries and very long outlines would return megabytes of geometry. */
const OUTPUT_STATEMENTS = `node.matches; out body;
way.matches; out tags geom;
rel.matches[type=multipolygon](if:length()<20000)->.outlines;
.outlines out body geom;
(rel.matches[type~"^(multipolygon|site|building)$"]; - .outlines;); out tags bb;`;

function formatCoordinates(...degrees: number[]): string {
  return degrees.map((value) => value.toFixed(5)).join(',');
}

function formatBox({ south, west, north, east }: Bounds): string {
  return formatCoordinates(south, west, north, east);
}

function formatSelectors(filters: string[], bounds: Bounds): string {
  const box = formatBox(bounds);
  return filters.map((filter) => `nwr${filter}(${box});`).join('\n');
}

/**
 * A box filter matches outlines only, so `is_in` adds a park or site that
 * contains the whole box. The last two sections describe the box's centre.
 */
function buildQuery(filters: string[], bounds: Bounds): string {
  const { lat, lon } = getBoundsCenter(bounds);
  const center = formatCoordinates(lat, lon);
  return `${SETTINGS}
is_in(${center})->.enclosing;
(
${formatSelectors(filters, bounds)}
wr(pivot.enclosing)[leisure];
wr(pivot.enclosing)[historic];
wr(pivot.enclosing)[tourism];
wr(pivot.enclosing)[landuse][wikidata];
)->.matches;
${OUTPUT_STATEMENTS}
make section name="enclosing"; out;
wr(pivot.enclosing)[name]; out tags bb;
make section name="settlements"; out;
(
node(around:1500,${center})[place~"^(hamlet|suburb|quarter|neighbourhood)$"];
node(around:10000,${center})[place~"^(city|town|village)$"];
);
out body;`;
}

/**
 * Named highways provide each place's street. The boundaries that cross the box
 * come with geometry, because they differ between positions in one cell.
 */
export function buildCellQuery(bounds: Bounds): string {
  const filters = [
    ...NOTABLE_FILTERS,
    '[wikipedia]',
    '[wikidata]',
    '[highway][name]',
  ];
  return `${buildQuery(filters, bounds)}
make section name="borders"; out;
rel[boundary=administrative][admin_level~"^(8|9|10|11)$"][name](${formatBox(bounds)});
out body geom;`;
}

/** Omits streets and plaques, so that the reply stays small for a whole city centre. */
export function buildSightsQuery(bounds: Bounds): string {
  const notableFilters = NOTABLE_FILTERS.map(
    (filter) => `${filter}[name][memorial!=stolperstein][memorial!=plaque]`,
  );
  const linkedFilters = [
    '[building]',
    '[leisure]',
    '[man_made]',
    '[place=square]',
    '[amenity=fountain]',
  ].map((filter) => `[wikidata]${filter}`);
  return buildQuery([...notableFilters, ...linkedFilters], bounds);
}
