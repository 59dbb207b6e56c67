import { LANGUAGES, type Language, type Place } from '@hereabouts/contracts';
import type { PlaceSources } from '../../places/placeSources';
import { capitalizeText, findTypeNoun } from '../../places/placeTypes';
import type { Template, Templates } from '../languages/templates';
import { TEMPLATES } from '../languages/templatesByLanguage';
import { cleanName } from '../names/cleanName';
import { findNameNoun, LEADING_ARTICLE } from '../names/findNameNoun';
import { includesType } from '../names/includesType';
import { selectVariant } from '../selectVariant';
import type { FactSentence, FactTopic } from './factSentence';
import type { SourcedValue } from './readValues';
import { getSubjectNoun, getTypeNoun } from './typeNouns';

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

export function describePlace(place: Place, language: Language): string {
  const type = getTypeNoun(place, language);
  // An unnamed place is called by its type, perhaps in the local language.
  const isUnnamed = LANGUAGES.some((nameLanguage) =>
    findTypeNoun(place.name, nameLanguage),
  );
  const name = isUnnamed ? undefined : cleanName(place.name);
  // `La Tour Carrée` is inflected like `Tour Carrée`, instead of being quoted.
  const bareName = name?.replace(LEADING_ARTICLE, '') ?? '';
  const isInflectable = findNameNoun(bareName) && includesType(bareName, type);
  return TEMPLATES[language].describePlace(
    isInflectable ? bareName : name,
    type,
  );
}

/** A name can end in a full stop of its own: `Friedrich II.` */
function finishSentence(text: string): string {
  return capitalizeText(text.trim()).replace(/(?<=[.!?])\.$/, '');
}

export function createFactContext(sources: PlaceSources): FactContext {
  const { sentences, pronouns, getDefiniteNoun } = TEMPLATES[sources.language];
  const noun = getSubjectNoun(sources.place, sources.language);
  const { gender } = noun;
  return {
    sources,
    templates: sentences,
    renderFact: (topic, template, values) =>
      values.slice(0, 1).map(({ value, source }) => {
        const [text, pronounText] = [
          getDefiniteNoun(noun),
          pronouns[gender],
        ].map((subjectText) =>
          finishSentence(
            selectVariant(
              [template({ text: subjectText, gender }, value)].flat(),
              `${sources.place.id}/${topic}`,
            ),
          ),
        );
        return text === pronounText
          ? { topic, text, source }
          : { topic, text, pronounText, source };
      }),
  };
}
