import type {
  WikidataEntity,
  WikidataSnak,
  WikidataStatement,
  WikiPage,
} from '../providers/dataset';
import { createSitelinks, getLabelLanguage } from '../providers/sitelinks';
import { projectPoint } from './plan/projection';
import type { Site } from './plan/sites';
import type { Subject } from './subject';

/** Undefined when the subject lacks the fact. */
type DataValue = WikidataSnak['datavalue'];

const ENTITY_URI = 'http://www.wikidata.org/entity/';
const METRE_URI = `${ENTITY_URI}Q11573`;
const HECTARE_URI = `${ENTITY_URI}Q35852`;
const EARTH_URI = `${ENTITY_URI}Q2`;
const GREGORIAN_CALENDAR_URI = `${ENTITY_URI}Q1985727`;
const YEAR_PRECISION = 9;

function createItemValue(item?: Subject): DataValue {
  return (
    item && {
      type: 'wikibase-entityid',
      value: {
        'entity-type': 'item',
        'numeric-id': Number(item.wikidataId.slice(1)),
        id: item.wikidataId,
      },
    }
  );
}

function createYearValue(year?: number): DataValue {
  if (year === undefined) {
    return undefined;
  }
  const time = `+${String(year).padStart(4, '0')}-00-00T00:00:00Z`;
  return {
    type: 'time',
    value: {
      time,
      precision: YEAR_PRECISION,
      calendarmodel: GREGORIAN_CALENDAR_URI,
    },
  };
}

function createQuantityValue(
  amount: number | undefined,
  unit: string,
): DataValue {
  return amount === undefined
    ? undefined
    : { type: 'quantity', value: { amount: `+${amount}`, unit } };
}

function createCoordinateValue({ center }: Site): DataValue {
  const { lat, lon } = projectPoint(center);
  return {
    type: 'globecoordinate',
    value: { latitude: lat, longitude: lon, precision: 1e-7, globe: EARTH_URI },
  };
}

function createClaims({
  facts = {},
  site,
  photo,
}: Subject): Record<string, WikidataStatement[]> {
  const valuesByProperty: Record<string, DataValue> = {
    P17: createItemValue(facts.country),
    P18: photo && { type: 'string', value: photo.name },
    P31: createItemValue(facts.instanceOf),
    P84: createItemValue(facts.architect),
    P138: createItemValue(facts.namedAfter),
    P149: createItemValue(facts.style),
    P186: createItemValue(facts.material),
    P279: createItemValue(facts.subclassOf),
    P571: createYearValue(facts.inceptionYear),
    P576: createYearValue(facts.demolitionYear),
    P585: createYearValue(facts.eventYear),
    P625: site && createCoordinateValue(site),
    P1082: createQuantityValue(facts.population, '1'),
    P1435: createItemValue(facts.heritageDesignation),
    P1619: createYearValue(facts.openingYear),
    P2046: createQuantityValue(facts.areaHectares, HECTARE_URI),
    P2048: createQuantityValue(facts.heightM, METRE_URI),
  };
  return Object.fromEntries(
    Object.entries(valuesByProperty)
      .filter(([, datavalue]) => datavalue)
      .map(([property, datavalue]) => [
        property,
        [
          {
            type: 'statement',
            rank: 'normal',
            mainsnak: { snaktype: 'value', property, datavalue },
          },
        ],
      ]),
  );
}

export function createEntity(
  subject: Subject,
  allPages: WikiPage[],
): WikidataEntity {
  const labels = Object.entries(subject.names).map(([wikiLanguage, value]) => {
    const language = getLabelLanguage(wikiLanguage);
    return [language, { language, value }];
  });
  return {
    type: 'item',
    id: subject.wikidataId,
    labels: Object.fromEntries(labels),
    claims: createClaims(subject),
    sitelinks: createSitelinks(
      allPages.filter(({ wikidataId }) => wikidataId === subject.wikidataId),
    ),
  };
}
