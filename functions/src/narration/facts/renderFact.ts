import type { Language, Place } from '@hereabouts/contracts';
import type { PlaceSources } from '../../places/placeSources';
import {
  capitalizeText,
  findTypeNoun,
  type TypeNoun,
} from '../../places/placeTypes';
import type { Template, Templates } from '../languages/templates';
import { TEMPLATES } from '../languages/templatesByLanguage';
import type { FactSentence, FactTopic } from './factSentence';
import type { SourcedValue } from './readValues';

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

export function getTypeNoun(place: Place, language: Language): TypeNoun {
  return (
    findTypeNoun(place.localizedType, language) ??
    TEMPLATES[language].genericNoun
  );
}

/** A name can end in a full stop of its own: `Friedrich II.` */
function finishSentence(text: string): string {
  return capitalizeText(text.trim()).replace(/(?<=[.!?])\.$/, '');
}

export function createFactContext(sources: PlaceSources): FactContext {
  const { sentences, pronouns, getDefiniteNoun } = TEMPLATES[sources.language];
  const noun = getTypeNoun(sources.place, sources.language);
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
          finishSentence(template({ text: subjectText, gender }, value)),
        );
        return text === pronounText
          ? { topic, text, source }
          : { topic, text, pronounText, source };
      }),
  };
}
