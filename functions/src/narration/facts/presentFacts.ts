import { countWords, LOCALE_TAGS, normalizeText } from '@hereabouts/contracts';
import { PROPERTIES } from '../../places/itemProperties';
import type { PlaceSources } from '../../places/placeSources';
import { includesType, isType } from '../names/includesType';
import { listTerms } from '../selection/terms';
import { cleanParagraph } from '../text/cleanParagraph';
import { isSpeakableSentence } from '../text/isSpeakableSentence';
import type { FactSentence } from './factSentence';
import {
  convertValues,
  joinValues,
  readLabels,
  readMatchingTags,
  readNameTags,
  readStatements,
  readTags,
  readTerms,
  type SourcedValue,
} from './readValues';
import type { FactContext } from './renderFact';
import { getTypeNoun } from './typeNouns';

/** Smaller values are unremarkable, and would need singular templates. */
const MIN_MEASUREMENT = 2;
const EMBASSY_NAME = /embassy|ambassade|botschaft|embajada/i;
const HECTARE_M2 = 10_000;
const MAX_INSCRIPTION_WORD_COUNT = 30;

export function describePurpose({
  sources,
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  const { place, language, map } = sources;
  // `orthodox` and `reformed` are also denominations of other religions.
  const denominations =
    map?.tags.religion === 'christian'
      ? readTerms(sources, 'christianDenomination', 'denomination')
      : [];
  const faiths =
    map?.tags.amenity === 'place_of_worship'
      ? [...denominations, ...readTerms(sources, 'religion', 'religion')]
      : [];
  const type = getTypeNoun(place, language);
  const isTypedByUse =
    place.category === 'museum' ||
    isType(type, 'operaHouse') ||
    EMBASSY_NAME.test(place.name);
  const uses =
    map?.tags.building && !isTypedByUse
      ? readTerms(sources, 'currentUse', 'tourism', 'amenity', 'office')
      : [];
  const isAbsentFromName = ({ value }: SourcedValue<string>): boolean =>
    !listTerms(value, language).some((term) =>
      normalizeText(place.name).includes(term),
    );
  // The English tag value has a cognate in many names: `Historisches Museum`.
  const themes = readTags(sources, 'museum').every(isAbsentFromName)
    ? readTerms(sources, 'museumTheme', 'museum').filter(isAbsentFromName)
    : [];
  return [
    ...renderFact(
      'religion',
      templates.religion,
      faiths.filter(isAbsentFromName),
    ),
    ...renderFact(
      'purpose',
      templates.currentUse,
      uses.filter(({ value }) => !includesType(value, type)),
    ),
    ...renderFact(
      'purpose',
      templates.museumTheme,
      joinValues(themes, language),
    ),
  ];
}

export function describeDesign({
  sources,
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  const type = getTypeNoun(sources.place, sources.language);
  const styles = [
    ...readLabels(sources, PROPERTIES.architecturalStyle),
    ...readTerms(sources, 'style', 'building:architecture'),
  ];
  const materials = [
    ...readLabels(sources, PROPERTIES.material),
    ...readTerms(sources, 'material', 'material', 'building:material'),
  ].filter(
    ({ value }) => !type.noun.toLowerCase().endsWith(value.toLowerCase()),
  );
  return [
    ...renderFact('style', templates.style, styles),
    ...renderFact(
      'material',
      templates.material,
      joinValues(materials, sources.language),
    ),
  ];
}

function readMetres(
  sources: PlaceSources,
  propertyId: string,
  ...tagKeys: string[]
): SourcedValue<number>[] {
  return [
    ...convertValues(
      readStatements(sources, propertyId, 'quantity'),
      ({ amount, unit }) => (unit === 'm' ? amount : undefined),
    ),
    ...convertValues(readTags(sources, ...tagKeys), (text) =>
      /^\d{1,4}(\.\d+)?( ?m)?$/.test(text) ? parseFloat(text) : undefined,
    ),
  ];
}

export function describeSize({
  sources,
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  const { place, language, map } = sources;
  const formatMeasurements = (
    values: SourcedValue<number>[],
  ): SourcedValue<string>[] =>
    convertValues(values, (value) =>
      value >= MIN_MEASUREMENT
        ? value.toLocaleString(LOCALE_TAGS[language], {
            maximumFractionDigits: 1,
          })
        : undefined,
    );
  const areas =
    map && place.category === 'park'
      ? [{ value: Math.round(place.areaM2 / HECTARE_M2), source: map.source }]
      : [];
  const capacities = convertValues(
    readStatements(sources, PROPERTIES.capacity, 'quantity'),
    ({ amount }) => amount,
  );
  const floorCounts = convertValues(
    readMatchingTags(sources, 'building:levels', /^\d{1,3}$/),
    Number,
  ).filter(
    // Mappers give churches and monuments a level count only for 3D rendering.
    ({ value }) =>
      value >= MIN_MEASUREMENT &&
      ['building', 'castle', 'museum'].includes(place.category),
  );
  // The tag often leaves out a church's towers, and may be a bridge's clearance.
  const heightKeys = ['worship', 'bridge'].includes(place.category)
    ? []
    : ['height'];
  const heights = formatMeasurements(
    readMetres(sources, PROPERTIES.height, ...heightKeys),
  );
  return [
    ...renderFact('height', templates.height, heights),
    ...renderFact(
      'size',
      templates.length,
      formatMeasurements(readMetres(sources, PROPERTIES.length)),
    ),
    ...renderFact('size', templates.capacity, formatMeasurements(capacities)),
    ...renderFact('size', templates.areaHectares, formatMeasurements(areas)),
    ...renderFact(
      'size',
      templates.floorCount,
      heights.length > 0 ? [] : floorCounts,
    ),
  ];
}

/** Only the key `inscription:LANGUAGE` declares the language of its text. */
function readLocalizedInscription({
  map,
  language,
}: PlaceSources): SourcedValue<string>[] {
  const text = cleanParagraph(
    map?.tags[`inscription:${language}`] ?? '',
  ).replace(/\.$/, '');
  return map &&
    countWords(text) <= MAX_INSCRIPTION_WORD_COUNT &&
    isSpeakableSentence(`${text}.`, language)
    ? [{ value: text, source: map.source }]
    : [];
}

export function describeAppearance({
  sources,
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  const { name, localizedType } = sources.place;
  // All five languages have this stem.
  const isKnownRuin = /ruin/i.test(`${name} ${localizedType}`);
  const inscriptions = [
    ...renderFact(
      'appearance',
      templates.quotedInscription,
      readLocalizedInscription(sources),
    ),
    ...renderFact(
      'appearance',
      templates.inscription,
      readMatchingTags(sources, 'inscription', /^(?!no$)/),
    ),
  ];
  return [
    ...renderFact(
      'appearance',
      templates.bridgeStructure,
      readTerms(sources, 'bridgeStructure', 'bridge:structure'),
    ),
    ...renderFact(
      'appearance',
      templates.ruins,
      isKnownRuin ? [] : readMatchingTags(sources, 'ruins', /^yes$/),
    ),
    ...renderFact(
      'appearance',
      templates.roofShape,
      readTerms(sources, 'roofShape', 'roof:shape'),
    ),
    ...inscriptions.slice(0, 1),
  ];
}

export function describeVisit({
  sources,
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  const fees = convertValues(
    readMatchingTags(sources, 'fee', /^(yes|no)$/),
    (value) => value === 'yes',
  );
  return [
    ...renderFact('admission', templates.admission, fees),
    ...renderFact(
      'accessibility',
      templates.wheelchairAccess,
      readMatchingTags(sources, 'wheelchair', /^yes$/),
    ),
    ...renderFact(
      'accessibility',
      templates.limitedWheelchairAccess,
      readMatchingTags(sources, 'wheelchair', /^limited$/),
    ),
    ...renderFact(
      'accessibility',
      templates.noWheelchairAccess,
      readMatchingTags(sources, 'wheelchair', /^no$/),
    ),
    ...renderFact(
      'operator',
      templates.operator,
      readNameTags(sources, 'operator'),
    ),
  ];
}
