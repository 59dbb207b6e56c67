/** The Wikidata properties that become sentences. */
export const PROPERTIES = {
  architect: 'P84',
  commemorates: 'P547',
  creator: 'P170',
  height: 'P2048',
  heritageDesignation: 'P1435',
  inception: 'P571',
  length: 'P2043',
  material: 'P186',
  namedAfter: 'P138',
  officialOpening: 'P1619',
  style: 'P149',
} as const;
