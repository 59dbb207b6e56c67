import type { OsmTags } from '../../providers/dataset';
import { GREAT_FLOOD } from '../subjects/nonPlaces';

/** The memorial has no article, listing or Wikidata item of its own. */
export const FLOOD_MEMORIAL_TAGS: OsmTags = {
  name: 'Hochwasserdenkmal',
  'name:en': 'Flood Memorial',
  'name:no': 'Flomminnesmerket',
  'name:fr': 'Mémorial de la Crue',
  'name:es': 'Monumento a la Riada',
  historic: 'memorial',
  memorial: 'obelisk',
  start_date: '1884',
  artist_name: 'Emil Hartung',
  material: 'sandstone',
  height: '7',
  heritage: '4',
  inscription: 'Bis hierher stieg die Merle am 28. Februar 1784',
  'inscription:de': 'Bis hierher stieg die Merle am 28. Februar 1784',
  'inscription:en': 'The Merle rose to this mark on 28 February 1784',
  'subject:wikidata': GREAT_FLOOD.wikidataId,
  'addr:street': 'Hafenufer',
  wheelchair: 'yes',
};
