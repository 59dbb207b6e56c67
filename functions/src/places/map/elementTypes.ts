import type { Tags } from '../../providers/overpass';
import type { PlaceType } from '../placeTypes';

/** `key` matches any value but `no`; `key=a|b` matches the listed values. */
type TagSelector = string;

/** The first matching row decides, so specific types precede general ones. */
const TYPE_SELECTORS: [PlaceType, ...TagSelector[]][] = [
  ['cathedral', 'building=cathedral'],
  ['basilica', 'building=basilica'],
  ['chapel', 'building=chapel', 'historic=chapel|wayside_chapel'],
  ['aquarium', 'tourism=aquarium'],
  [
    'palace',
    'castle_type=palace|stately',
    'historic=palace',
    'building=palace',
  ],
  ['fortress', 'castle_type=fortress', 'historic=fort'],
  ['mansion', 'castle_type=manor'],
  ['castle', 'historic=castle', 'building=castle'],
  ['museum', 'tourism=museum'],
  ['church', 'building=church', 'historic=church'],
  [
    'monastery',
    'amenity=monastery',
    'historic=monastery',
    'building=monastery',
  ],
  ['mosque', 'building=mosque'],
  ['synagogue', 'building=synagogue'],
  ['temple', 'building=temple', 'historic=temple'],
  ['shrine', 'building=shrine', 'historic=wayside_shrine'],
  ['placeOfWorship', 'amenity=place_of_worship'],
  ['cityGate', 'historic=city_gate'],
  ['cityWall', 'historic=citywalls|city_wall', 'barrier=city_wall'],
  ['aqueduct', 'historic=aqueduct', 'bridge=aqueduct'],
  ['amphitheatre', 'historic=amphitheatre', 'archaeological_site=amphitheatre'],
  ['bathhouse', 'archaeological_site=baths|thermae'],
  ['archaeologicalSite', 'historic=archaeological_site'],
  ['ruin', 'historic=ruins', 'building=ruins', 'ruins'],
  ['fountain', 'amenity=fountain', 'artwork_type=fountain', 'fountain'],
  ['plaque', 'memorial=plaque|blue_plaque', 'memorial:type=plaque|plate'],
  [
    'memorialStone',
    'memorial=stone|stolperstein|stele',
    'memorial:type=stolperstein',
  ],
  ['warMemorial', 'memorial=war_memorial'],
  ['statue', 'memorial=statue', 'artwork_type=statue'],
  ['bust', 'memorial=bust', 'artwork_type=bust'],
  ['sculpture', 'memorial=sculpture', 'artwork_type=sculpture'],
  ['mural', 'artwork_type=mural|graffiti'],
  ['tomb', 'historic=tomb', 'cemetery=grave'],
  ['cross', 'historic=wayside_cross', 'man_made=cross'],
  ['memorial', 'historic=memorial', 'memorial'],
  ['clock', 'amenity=clock'],
  ['artwork', 'tourism=artwork'],
  ['bridge', 'man_made=bridge', 'historic=bridge'],
  ['lighthouse', 'man_made=lighthouse'],
  ['mill', 'man_made=windmill|watermill', 'historic=mill'],
  [
    'tower',
    'man_made=tower|water_tower|communications_tower',
    'historic=tower',
    'building=tower',
  ],
  ['operaHouse', 'theatre:genre=opera'],
  ['theatre', 'amenity=theatre'],
  ['cinema', 'amenity=cinema'],
  ['artsCentre', 'amenity=arts_centre'],
  ['casino', 'amenity=casino'],
  ['library', 'amenity=library'],
  ['townHall', 'amenity=townhall'],
  ['courthouse', 'amenity=courthouse'],
  ['university', 'amenity=university|college'],
  ['school', 'amenity=school'],
  ['hospital', 'amenity=hospital'],
  ['station', 'railway=station', 'building=train_station'],
  ['stadium', 'leisure=stadium', 'building=stadium'],
  ['market', 'amenity=marketplace'],
  ['departmentStore', 'shop=department_store'],
  ['shoppingCentre', 'shop=mall'],
  ['gallery', 'tourism=gallery'],
  ['hotel', 'tourism=hotel'],
  ['restaurant', 'amenity=restaurant'],
  ['cafe', 'amenity=cafe'],
  ['shop', 'shop'],
  ['zoo', 'tourism=zoo'],
  ['themePark', 'tourism=theme_park'],
  ['garden', 'leisure=garden'],
  ['park', 'leisure=park'],
  ['cemetery', 'landuse=cemetery', 'amenity=grave_yard'],
  ['natureReserve', 'leisure=nature_reserve'],
  ['forest', 'landuse=forest', 'natural=wood'],
  ['tree', 'natural=tree'],
  ['mountain', 'natural=peak|volcano'],
  ['viewpoint', 'tourism=viewpoint'],
  ['harbour', 'leisure=marina', 'harbour'],
  ['ship', 'historic=ship', 'building=ship'],
  ['waterfall', 'waterway=waterfall'],
  ['river', 'waterway=river|riverbank', 'water=river'],
  ['canal', 'waterway=canal', 'water=canal'],
  ['lake', 'natural=water'],
  ['island', 'place=island|islet'],
  ['beach', 'natural=beach'],
  ['cave', 'natural=cave_entrance'],
  ['square', 'place=square'],
  ['mansion', 'historic=manor'],
  ['monument', 'historic=monument', 'man_made=obelisk'],
  ['street', 'highway'],
  ['house', 'historic=house', 'building=house'],
  ['historicBuilding', 'historic=building'],
  ['building', 'building', 'building:part', 'type=building'],
  ['historicSite', 'historic'],
  ['sight', 'tourism=attraction'],
];

const AREA_SELECTORS: [PlaceType, ...TagSelector[]][] = [
  ['city', 'place=city'],
  ['town', 'place=town'],
  ['village', 'place=village|hamlet'],
  ['neighbourhood', 'place=quarter|neighbourhood', 'admin_level=10|11'],
  ['district', 'place=suburb|borough', 'admin_level=9'],
  ['municipality', 'boundary=administrative'],
];

const WORSHIP_TYPES_BY_RELIGION = new Map<string, PlaceType>([
  ['christian', 'church'],
  ['muslim', 'mosque'],
  ['jewish', 'synagogue'],
  ['buddhist', 'temple'],
  ['hindu', 'temple'],
  ['shinto', 'shrine'],
]);

export function matchesAnySelector(
  tags: Tags,
  selectors: TagSelector[],
): boolean {
  return selectors.some((selector) => {
    const [key, values] = selector.split('=');
    return (
      key in tags &&
      (values ? values.split('|').includes(tags[key]) : tags[key] !== 'no')
    );
  });
}

export function isAreaElement(tags: Tags): boolean {
  return matchesAnySelector(tags, [
    'boundary=administrative',
    'place=city|town|village|hamlet|borough|suburb|quarter|neighbourhood',
  ]);
}

export function getElementType(tags: Tags): PlaceType | undefined {
  const rows = isAreaElement(tags) ? AREA_SELECTORS : TYPE_SELECTORS;
  const type = rows.find(([, ...selectors]) =>
    matchesAnySelector(tags, selectors),
  )?.[0];
  if (type === 'placeOfWorship') {
    return WORSHIP_TYPES_BY_RELIGION.get(tags.religion) ?? type;
  }
  if (
    type === 'building' &&
    matchesAnySelector(tags, ['historic', 'heritage'])
  ) {
    return 'historicBuilding';
  }
  // An exhibit, such as a rocket, is also drawn with `building=yes`.
  if (
    type === 'building' &&
    tags.building === 'yes' &&
    tags.tourism === 'attraction'
  ) {
    return 'sight';
  }
  return type;
}
