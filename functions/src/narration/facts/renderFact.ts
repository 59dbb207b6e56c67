import { countWords, type Language, type Place } from '@hereabouts/contracts';
import { MAX_PROPER_NAME_WORD_COUNT } from '../../places/candidates/candidateNames';
import type { PlaceSources } from '../../places/placeSources';
import { capitalizeText } from '../../places/placeTypes';
import type { Template, Templates } from '../languages/templates';
import { TEMPLATES } from '../languages/templatesByLanguage';
import { cleanName } from '../names/cleanName';
import { findNameNoun, LEADING_ARTICLE } from '../names/findNameNoun';
import { includesType } from '../names/includesType';
import { listTypeTranslations } from '../names/isType';
import { selectVariant } from '../selectVariant';
import type { FactSentence, FactTopic } from './factSentence';
import type { SourcedValue } from './readValues';
import { getNoun, getSubjectNoun, getTypeNoun } from './typeNouns';

export const MUSEUM_WORD = /mus[eé]/i;
const BUILDING_TOPICS: FactTopic[] = [
  'creator',
  'style',
  'material',
  'height',
  'heritage',
];

/** What the functions that describe one kind of fact work with. */
export interface FactContext {
  sources: PlaceSources;
  templates: Templates['sentences'];
  /** Returns a sentence for the first of `values`, or none without a value. */
  renderFact: <Value>(
    topic: FactTopic,
    template: Template<Value>,
    values: readonly SourcedValue<Value>[],
  ) => FactSentence[];
}

/** Returns undefined when the map has a type or a description instead of a name. */
export function findSpokenName(place: Place): string | undefined {
  const name = cleanName(place.name) ?? '';
  const isDescription =
    countWords(name) > MAX_PROPER_NAME_WORD_COUNT &&
    !findNameNoun(name) &&
    !includesType(name, { noun: place.localizedType });
  const isTypeNoun = listTypeTranslations(place.localizedType).includes(
    name.toLowerCase(),
  );
  return name && !isDescription && !isTypeNoun ? name : undefined;
}

/** With `isTypeOptional`, a name that has its own article stands alone. */
export function describePlace(
  place: Place,
  language: Language,
  isTypeOptional = false,
): string {
  const name = findSpokenName(place);
  const type =
    isTypeOptional && findNameNoun(name ?? '')
      ? getNoun('sight', language)
      : getTypeNoun(place, language);
  // `La Tour Carrée` is inflected like `Tour Carrée`, instead of being quoted.
  const bareName = name?.replace(LEADING_ARTICLE, '') ?? '';
  const isInflectable = findNameNoun(bareName) && includesType(bareName, type);
  return TEMPLATES[language].describePlace(
    isInflectable ? bareName : name,
    type,
    place.countryCode,
  );
}

/** A name can end in a full stop of its own: `Friedrich II.` */
function finishSentence(text: string): string {
  return capitalizeText(text.trim()).replace(/(?<=[.!?])\.$/, '');
}

/** A museum is often much younger than its building. */
function isAboutMuseumBuilding(
  topic: FactTopic,
  { value, source }: SourcedValue<unknown>,
  { place, map }: PlaceSources,
): boolean {
  const isBuildingTag = source === map?.source && 'building' in map.tags;
  return (
    place.category === 'museum' &&
    (BUILDING_TOPICS.includes(topic) ||
      (isBuildingTag &&
        (topic === 'date' ||
          (topic === 'otherName' && !MUSEUM_WORD.test(String(value))))))
  );
}

export function createFactContext(sources: PlaceSources): FactContext {
  const { place, language } = sources;
  const { sentences, pronouns, getDefiniteNoun } = TEMPLATES[language];
  const placeNoun = getSubjectNoun(
    place,
    describePlace(place, language),
    language,
  );
  return {
    sources,
    templates: sentences,
    renderFact: (topic, template, values) =>
      values.slice(0, 1).map(({ value, source }) => {
        const noun = isAboutMuseumBuilding(topic, { value, source }, sources)
          ? getNoun('building', language)
          : placeNoun;
        const { gender } = noun;
        const [text, pronounText] = [
          getDefiniteNoun(noun),
          pronouns[gender],
        ].map((subjectText) =>
          finishSentence(
            selectVariant(
              [template({ text: subjectText, gender }, value)].flat(),
              `${place.id}/${topic}`,
            ),
          ),
        );
        const fact = { topic, text, source, subjectNoun: noun.noun };
        return text === pronounText ? fact : { ...fact, pronounText };
      }),
  };
}
