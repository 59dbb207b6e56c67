import { countWords } from '@hereabouts/contracts';
import type { Tags } from '../../providers/overpass';
import { NOTABLE_TOURISM_VALUES } from '../../providers/overpassQueries';
import { getOwnLinks } from './elementLinks';
import { isAreaElement, matchesAnySelector } from './elementTypes';

const NOTABLE_SELECTORS = [
  'historic',
  'memorial',
  'amenity=place_of_worship',
  `tourism=${NOTABLE_TOURISM_VALUES.join('|')}`,
];

/** Infrastructure and abstract features, which often have an article. */
const INFRASTRUCTURE_SELECTORS = [
  'boundary=political|postal_code|historic|religious_administration|maritime',
  'highway=bus_stop|platform|motorway|motorway_link|motorway_junction|proposed|construction|raceway',
  'place=country|state|region|province|county|municipality|locality|sea|ocean',
  'amenity=parking|parking_entrance|bicycle_rental|bus_station|ferry_terminal',
  'public_transport=platform|stop_position|stop_area',
  'station=subway',
  'natural=coastline',
  'route',
];

const HIDDEN_SELECTORS = [
  'tunnel=yes|culvert|flooded',
  'location=underground|underwater|indoor',
  'indoor',
];
const DEMOLISHED_KEY_PATTERN =
  /^(demolished|razed|destroyed|removed)(:(building|man_made|historic))?$/;

/** Cities have thousands of unnamed plaques and graffiti with nothing to tell. */
const MIN_UNNAMED_INSCRIPTION_WORD_COUNT = 20;

export function hasNotableTag(tags: Tags): boolean {
  return matchesAnySelector(tags, NOTABLE_SELECTORS);
}

function isInfrastructure(tags: Tags): boolean {
  const isTrack =
    'railway' in tags &&
    !matchesAnySelector(tags, ['railway=station', 'building', 'highway']);
  return isTrack || matchesAnySelector(tags, INFRASTRUCTURE_SELECTORS);
}

/** A walker can enter an underground museum, but passes over a tunnel. */
function isHidden(tags: Tags): boolean {
  return (
    matchesAnySelector(tags, HIDDEN_SELECTORS) &&
    !matchesAnySelector(tags, ['tourism=museum|attraction'])
  );
}

function isDemolished(tags: Tags): boolean {
  return (
    Object.keys(tags).some((key) => DEMOLISHED_KEY_PATTERN.test(key)) &&
    !matchesAnySelector(tags, [
      'building',
      'leisure',
      'memorial',
      'historic=ruins|archaeological_site|memorial',
    ])
  );
}

function isDescribed(tags: Tags): boolean {
  const { wikidataId, article } = getOwnLinks(tags);
  const hasContent =
    matchesAnySelector(tags, [
      'name',
      'subject:wikidata',
      'subject:wikipedia',
    ]) ||
    countWords(tags.inscription ?? '') >= MIN_UNNAMED_INSCRIPTION_WORD_COUNT;
  const isBuildingPart =
    matchesAnySelector(tags, ['building:part']) && !tags.building;
  return (
    Boolean(wikidataId ?? article) ||
    (hasNotableTag(tags) && hasContent && !isBuildingPart)
  );
}

export function isVisible(tags: Tags): boolean {
  return !isInfrastructure(tags) && !isHidden(tags) && !isDemolished(tags);
}

/** Whether a walker can see the element and a source may describe it. */
export function isPossibleSight(tags: Tags): boolean {
  return isDescribed(tags) && !isAreaElement(tags) && isVisible(tags);
}
