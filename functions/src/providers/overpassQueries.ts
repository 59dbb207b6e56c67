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

/**
 * `length()` and `out bb` make the server load the geometry of every input
 * relation, and `count_members()` does not. In a statement before them, this
 * filter keeps a region's or a coast's geometry from exceeding `SETTINGS`.
 */
const MEMBER_COUNT_FILTER = '(if:count_members()<500)';

/** Routes, boundaries and very long outlines would return megabytes of geometry. */
const OUTPUT_STATEMENTS = `node.matches; out body;
way.matches; out tags geom;
rel.matches[type~"^(multipolygon|site|building)$"]${MEMBER_COUNT_FILTER}->.small;
rel.small[type=multipolygon](if:length()<20000)->.outlines;
.outlines out body geom;
(.small; - .outlines;); out tags bb;`;

const TOWN_VALUES = 'city|town|village';
const NEIGHBOURHOOD_VALUES = 'hamlet|suburb|quarter|neighbourhood';
const SETTLEMENT_FILTER = `[place~"^(${TOWN_VALUES}|${NEIGHBOURHOOD_VALUES})$"]`;
const ENCLOSING_BOUNDARY_FILTER =
  '(pivot.enclosing)[boundary=administrative][admin_level!=2]';
/** Admits a large city's border, but not the megabytes of a state's. */
const MAX_BORDER_LENGTH_M = 500_000;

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
wr(pivot.enclosing)[name]->.named;
(way.named; rel.named${MEMBER_COUNT_FILTER};)->.small;
.small out tags bb;
(.named; - .small;); out tags;
make section name="settlements"; out;
(
node(around:1500,${center})[place~"^(${NEIGHBOURHOOD_VALUES})$"];
node(around:10000,${center})[place~"^(${TOWN_VALUES})$"];
);
out body;`;
}

/**
 * Outputs the boundaries that cross the box, with geometry unless they are too
 * large. A box filter also matches a relation by its label node, so the
 * recursion keeps only the relations that have a way in the box.
 */
function buildBordersSection(filters: string[], bounds: Bounds): string {
  const box = formatBox(bounds);
  return `make section name="borders"; out;
(
${filters.map((filter) => `wr${filter}[name](${box});`).join('\n')}
)->.boundaries;
way(r.boundaries)(${box})->.crossings;
(way.boundaries; rel.boundaries(bw.crossings);)->.borders;
(way.borders; rel.borders${MEMBER_COUNT_FILTER};)->.small;
wr.small(if:length()<${MAX_BORDER_LENGTH_M})->.outlines;
.outlines out body geom;
(.borders; - .outlines;); out tags;`;
}

/** Named highways provide each place's street. */
export function buildCellQuery(bounds: Bounds): string {
  const filters = [
    ...NOTABLE_FILTERS,
    '[wikipedia]',
    '[wikidata]',
    '[highway][name]',
  ];
  const boundaryFilters = [
    ENCLOSING_BOUNDARY_FILTER,
    '[boundary=administrative][admin_level~"^(8|9|10|11)$"]',
    SETTLEMENT_FILTER,
  ];
  return `${buildQuery(filters, bounds)}
${buildBordersSection(boundaryFilters, bounds)}`;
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
  const boundaryFilters = [
    ENCLOSING_BOUNDARY_FILTER,
    `(pivot.enclosing)${SETTLEMENT_FILTER}`,
  ];
  return `${buildQuery([...notableFilters, ...linkedFilters], bounds)}
${buildBordersSection(boundaryFilters, bounds)}`;
}
