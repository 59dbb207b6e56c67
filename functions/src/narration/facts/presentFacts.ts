import { countWords, normalizeText } from '@hereabouts/contracts';
import { PROPERTIES } from '../../places/itemProperties';
import type { PlaceSources } from '../../places/placeSources';
import type { PlaceType } from '../../places/placeTypes';
import { includesType } from '../names/includesType';
import { isType } from '../names/isType';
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
  readTags,
  readTerms,
  type SourcedValue,
} from './readValues';
import { describePlace, type FactContext } from './renderFact';
import { getTypeNoun } from './typeNouns';

const MULTI_FAITH_TYPES: PlaceType[] = [
  'temple',
  'shrine',
  'monastery',
  'placeOfWorship',
];
const EMBASSY_NAME = /embassy|ambassade|botschaft|embajada/i;
const LODGING = /^(hotel|hostel|guest_house|apartment)$/;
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
  const type = getTypeNoun(place, language);
  // A church, a mosque and a synagogue show their religion by their type.
  const religions = MULTI_FAITH_TYPES.some((other) => isType(type, other))
    ? readTerms(sources, 'religion', 'religion')
    : [];
  const faiths =
    place.category === 'worship' && map?.tags.amenity === 'place_of_worship'
      ? [...denominations, ...religions]
      : [];
  const isTypedByUse =
    place.category === 'museum' ||
    isType(type, 'operaHouse') ||
    EMBASSY_NAME.test(place.name);
  const uses =
    map?.tags.building && !isTypedByUse
      ? readTerms(
          sources,
          'currentUse',
          'tourism',
          'amenity',
          'office',
          'building:use',
        )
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

/** Mappers give ruins, towers and monuments these tags only for 3D rendering. */
function hasRoofAndFacade({ place, language, map }: PlaceSources): boolean {
  const type = getTypeNoun(place, language);
  return (
    map?.tags.ruins !== 'yes' &&
    !isType(type, 'tower') &&
    !['ruins', 'memorial', 'artwork'].includes(place.category)
  );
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
    ...readTerms(sources, 'material', 'material'),
  ].filter(
    ({ value }) => !type.noun.toLowerCase().includes(value.toLowerCase()),
  );
  const facades =
    materials.length > 0 || !hasRoofAndFacade(sources)
      ? []
      : readTerms(sources, 'material', 'building:material');
  return [
    ...renderFact('style', templates.style, styles),
    ...renderFact(
      'material',
      templates.material,
      joinValues(materials, sources.language),
    ),
    ...renderFact(
      'material',
      templates.facade,
      joinValues(facades, sources.language),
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
  // All five languages have this stem.
  const isKnownRuin = /ruin/i.test(
    describePlace(sources.place, sources.language),
  );
  const ruinTags = [
    ...readMatchingTags(sources, 'ruins', /^yes$/),
    ...readMatchingTags(sources, 'historic', /^ruins$/),
  ];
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
    ...renderFact('appearance', templates.ruins, isKnownRuin ? [] : ruinTags),
    ...renderFact(
      'appearance',
      templates.roofShape,
      hasRoofAndFacade(sources)
        ? readTerms(sources, 'roofShape', 'roof:shape')
        : [],
    ),
    ...inscriptions.slice(0, 1),
  ];
}

export function describeVisit({
  sources,
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  // The fee of a hotel is for a room.
  const isLodging = readMatchingTags(sources, 'tourism', LODGING).length > 0;
  const fees = convertValues(
    isLodging ? [] : readMatchingTags(sources, 'fee', /^(yes|no)$/),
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
