import { VAGUE_TYPES, type PlaceType } from '../placeTypes';

const BUILDING_TYPES: PlaceType[] = ['building', 'historicBuilding'];

/** The types that the map gives, a name, and the type that this name reveals. */
const REFINEMENTS: [PlaceType[], RegExp, PlaceType][] = [
  [['church', 'castle', ...VAGUE_TYPES], /^ruin|ruine?$/i, 'ruin'],
  [['church'], /^(chapelle|capilla) |(chapel|kapelle?)$/i, 'chapel'],
  [['church'], /^bas[ií]li(que|ca) |basili[ck]a$/i, 'basilica'],
  [['street'], /^(parc|parque) /i, 'park'],
  [['river'], /^[ck]anal |[ck]anal$/i, 'canal'],
  [
    ['park', ...VAGUE_TYPES],
    /^jard[ií]n |(gardens?|(?<!kinder|bier)garten|(?<!barne)hage)$/i,
    'garden',
  ],
  [
    ['lake', 'monument', 'artwork', ...BUILDING_TYPES, ...VAGUE_TYPES],
    /^(fontaine|fontana|fuente)\b|(fountain|brunnen|fontenen?)$/i,
    'fountain',
  ],
  [
    ['street', ...VAGUE_TYPES],
    /^(\S+-)?(pont|ponte|puente|passerelle)\b|(bridge|brücke|\bbr[ou])$/i,
    'bridge',
  ],
  [
    ['street', ...VAGUE_TYPES],
    /^(place|plaza|piazza|parvis)\b|(square|platz|plass|torg|torget)$/i,
    'square',
  ],
  [VAGUE_TYPES, /^(tour|torre) |(tower|turm)$/i, 'tower'],
  [VAGUE_TYPES, /^([iî]le|isla) |(island|insel)$/i, 'island'],
  [VAGUE_TYPES, /rempart|muralla|stadtmauer/i, 'cityWall'],
  [
    [...BUILDING_TYPES, ...VAGUE_TYPES],
    /^(arco?|colonne|columna|porte|puerta|ob[eé]lis(que|co)|pyramide) |\b(arch|column|obelisk|pyramid|tor)$|(säule|denkmal|ehrenmal|mahnmal)\b/i,
    'monument',
  ],
];

/** In `Haus am Marktplatz`, the words from the preposition on name another place. */
const LOCATION_PHRASE = / (am|an|im|in|auf|zum|zur|at|on|ved|på) .*/;

/** Bridges are often tagged as streets, and chapels as churches. */
export function refineTypeByName(type: PlaceType, name = ''): PlaceType {
  const ownName = name.replace(LOCATION_PHRASE, '');
  return (
    REFINEMENTS.find(
      ([types, pattern]) => types.includes(type) && pattern.test(ownName),
    )?.[2] ?? type
  );
}
