import type { Position } from '@hereabouts/contracts';
import type { Item } from '../providers/wikidata';

/** The Wikidata properties that narration can use. */
export const FACT_PROPERTIES = {
  instanceOf: 'P31',
  inception: 'P571',
  officialOpening: 'P1619',
  architect: 'P84',
  creator: 'P170',
  commissionedBy: 'P88',
  architecturalStyle: 'P149',
  material: 'P186',
  namedAfter: 'P138',
  commemorates: 'P547',
  depicts: 'P180',
  dedicatedTo: 'P825',
  heritageDesignation: 'P1435',
  height: 'P2048',
  length: 'P2043',
  area: 'P2046',
  population: 'P1082',
  religion: 'P140',
  use: 'P366',
  foundedBy: 'P112',
  capacity: 'P1083',
  collectionSize: 'P1436',
  visitorsPerYear: 'P1174',
  earliestRecord: 'P1249',
};

export const PROPERTIES = {
  ...FACT_PROPERTIES,
  image: 'P18',
  nightImage: 'P3451',
  position: 'P625',
  subclassOf: 'P279',
  demolitionDate: 'P576',
  pointInTime: 'P585',
  endTime: 'P582',
  headquarters: 'P159',
  collection: 'P195',
};
export type PropertyName = keyof typeof PROPERTIES;

export function hasClaim(
  item: Item | undefined,
  property: PropertyName,
): boolean {
  return item?.claims[PROPERTIES[property]] !== undefined;
}

export function listClaimedIds(
  item: Item | undefined,
  property: PropertyName,
): string[] {
  const values = item?.claims[PROPERTIES[property]] ?? [];
  return values.flatMap((value) => (value.type === 'item' ? value.id : []));
}

export function listClaimedTexts(
  item: Item | undefined,
  property: PropertyName,
): string[] {
  const values = item?.claims[PROPERTIES[property]] ?? [];
  return values.flatMap((value) => (value.type === 'text' ? value.text : []));
}

export function getItemPosition(item: Item | undefined): Position | undefined {
  return item?.claims[PROPERTIES.position]?.find(
    (value) => value.type === 'position',
  )?.position;
}
