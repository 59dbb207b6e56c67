import type { Dependencies } from '../../core/dependencies';
import type { Item } from '../../providers/wikidata';
import { listClaimedIds } from '../itemProperties';
import type { PlaceType } from '../placeTypes';
import { getClassItems } from '../wikimediaCache';

const NON_PLACE_KINDS = [
  'person',
  'event',
  'organization',
  'demolished',
  'hidden',
  'abstract',
] as const;

/** What a Wikidata item is, according to its classes. */
export type ItemKind = PlaceType | (typeof NON_PLACE_KINDS)[number];

/** Beyond this depth, nearly every class leads to every abstract root. */
const MAX_SUPERCLASS_DEPTH = 3;

/** Among the classes at one depth, the first matching row decides. */
const KIND_CLASSES: [ItemKind, ...classIds: string[]][] = [
  ['person', 'Q5'],
  // Disambiguation page, list, timeline, proposed structure, constituency, taxon, diocese.
  [
    'abstract',
    'Q4167410',
    'Q13406463',
    'Q18340550',
    'Q811683',
    'Q192611',
    'Q16521',
    'Q665487',
  ],
  ['amphitheatre', 'Q54831'],
  ['city', 'Q515', 'Q1549591'],
  ['archaeologicalSite', 'Q839954'],
  ['ruin', 'Q109607'],
  // Destroyed structure, historical country.
  ['demolished', 'Q19860854', 'Q3024240'],
  // Metro station, railway line, tunnel, bus stop, tram stop, painting.
  ['hidden', 'Q928830', 'Q728937', 'Q44377', 'Q953806', 'Q2175765', 'Q3305213'],
  ['cathedral', 'Q2977'],
  ['basilica', 'Q163687'],
  ['chapel', 'Q108325'],
  ['church', 'Q16970'],
  ['monastery', 'Q44613', 'Q160742'],
  ['mosque', 'Q32815'],
  ['synagogue', 'Q34627'],
  ['temple', 'Q44539'],
  ['palace', 'Q16560', 'Q751876'],
  ['castle', 'Q23413'],
  ['cityGate', 'Q82117'],
  ['cityWall', 'Q16748868'],
  ['fortress', 'Q57821'],
  ['museum', 'Q33506', 'Q207694'],
  ['fountain', 'Q483453'],
  ['warMemorial', 'Q575759'],
  ['plaque', 'Q721747'],
  ['tomb', 'Q381885'],
  ['ship', 'Q11446'],
  ['statue', 'Q179700'],
  ['sculpture', 'Q860861'],
  ['zoo', 'Q43501'],
  ['cemetery', 'Q39614'],
  ['garden', 'Q1107656'],
  ['park', 'Q22698'],
  ['aqueduct', 'Q474'],
  ['bridge', 'Q12280'],
  ['square', 'Q174782'],
  ['street', 'Q79007', 'Q34442', 'Q83620'],
  ['lighthouse', 'Q39715'],
  ['tower', 'Q12518'],
  ['operaHouse', 'Q153562'],
  ['theatre', 'Q24354'],
  ['cinema', 'Q41253'],
  ['library', 'Q7075'],
  ['townHall', 'Q25550691', 'Q543654'],
  ['station', 'Q55488'],
  ['stadium', 'Q483110'],
  ['hotel', 'Q27686'],
  ['cafe', 'Q30022'],
  ['restaurant', 'Q11707'],
  ['mansion', 'Q1365179'],
  ['house', 'Q3947'],
  ['country', 'Q6256'],
  ['island', 'Q23442'],
  ['mountain', 'Q8502'],
  ['lake', 'Q23397'],
  ['river', 'Q4022'],
  ['canal', 'Q12284'],
  ['waterfall', 'Q34038'],
  ['beach', 'Q40080'],
  ['cave', 'Q35509'],
  ['town', 'Q3957'],
  ['village', 'Q532'],
  ['neighbourhood', 'Q123705'],
  ['municipality', 'Q15284', 'Q486972'],
  ['memorial', 'Q5003624'],
  ['monument', 'Q4989906'],
  ['building', 'Q41176'],
  ['artwork', 'Q838948'],
  ['sight', 'Q811979'],
  ['region', 'Q56061'],
  // Event, occurrence, battle, siege.
  ['event', 'Q1656682', 'Q1190554', 'Q178561', 'Q188055'],
  ['organization', 'Q43229', 'Q4830453'],
];

export function isPlaceKind(kind: ItemKind): kind is PlaceType {
  return NON_PLACE_KINDS.every((nonPlaceKind) => nonPlaceKind !== kind);
}

function findKind(classIds: string[]): ItemKind | undefined {
  return KIND_CLASSES.find(([, ...ids]) =>
    ids.some((id) => classIds.includes(id)),
  )?.[0];
}

/** Uses the item's own classes only, and so needs no request. */
export function getDirectKind(item: Item): ItemKind | undefined {
  return findKind(listClaimedIds(item, 'instanceOf'));
}

/** Searches the superclasses breadth-first, with one batch per depth. */
export async function resolveKinds(
  dependencies: Dependencies,
  items: Item[],
): Promise<Map<string, ItemKind>> {
  const kindsByItemId = new Map<string, ItemKind>();
  let searches = items.map((item) => ({
    itemId: item.id,
    classIds: listClaimedIds(item, 'instanceOf'),
  }));
  for (let depth = 1; depth <= MAX_SUPERCLASS_DEPTH; depth += 1) {
    const classes = await getClassItems(
      dependencies,
      searches.flatMap(({ classIds }) => classIds),
    );
    for (const search of searches) {
      search.classIds = search.classIds.flatMap((id) =>
        listClaimedIds(classes.get(id), 'subclassOf'),
      );
      const kind = findKind(search.classIds);
      if (kind) {
        kindsByItemId.set(search.itemId, kind);
      }
    }
    searches = searches.filter(({ itemId }) => !kindsByItemId.has(itemId));
  }
  return kindsByItemId;
}
