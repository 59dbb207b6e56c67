import type { PlaceSources } from '../places/placeSources';
import {
  appendPassages,
  countDraftWords,
  isLongEnough,
  padSentences,
  type DraftSentence,
} from './draft';
import type { FactSentence, FactTopic } from './facts/factSentence';
import { findSubjectDefinition } from './facts/findSubjectDefinition';
import type { Candidate } from './selection/candidate';
import { findYear } from './selection/findYear';
import { listTerms } from './selection/terms';

const CONTEXT_TOPICS: FactTopic[] = ['location', 'neighbors'];
const VISIT_TOPICS: FactTopic[] = ['admission', 'accessibility'];
/** The operator is an answer to a question, but never part of an episode. */
const SECONDARY_TOPICS: FactTopic[] = [
  ...CONTEXT_TOPICS,
  ...VISIT_TOPICS,
  'operator',
];

function listMainFacts(facts: readonly FactSentence[]): FactSentence[] {
  return facts.filter(({ topic }) => !SECONDARY_TOPICS.includes(topic));
}

/** Counts the words about the place itself. */
export function countOwnWords(
  facts: readonly FactSentence[],
  sources: PlaceSources,
): number {
  return countDraftWords(
    listMainFacts(facts)
      // The person on the pedestal is what a statue is about; its sculptor is not.
      .flatMap((fact) => [
        fact,
        fact.topic === 'subject'
          ? findSubjectDefinition(fact, sources)
          : undefined,
      ])
      .filter((sentence) => sentence !== undefined),
  );
}

/** Omits a fact that `prose` may already state, or contradict with a year. */
export function listNewFacts(
  facts: readonly FactSentence[],
  prose: readonly Candidate[],
  { language }: PlaceSources,
): FactSentence[] {
  const proseTerms = new Set(prose.flatMap(({ terms }) => [...terms]));
  return facts.filter(({ topic, text, pronounText = text }) => {
    if (topic === 'date' && prose.some((sentence) => findYear(sentence.text))) {
      return false;
    }
    return (
      topic === 'neighbors' ||
      !listTerms(pronounText, language).some((term) => proseTerms.has(term))
    );
  });
}

/** Each fact, followed by who or what it names. */
function listFactPassages(
  facts: readonly FactSentence[],
  sources: PlaceSources,
): DraftSentence[][] {
  const definitions = facts.map((fact) => findSubjectDefinition(fact, sources));
  const texts = definitions.map((definition) => definition?.text);
  return facts.map((fact, index) => {
    const definition = definitions[index];
    return definition && texts.indexOf(definition.text) === index
      ? [fact, definition]
      : [fact];
  });
}

/** Appends the main facts, then only what the minimum length still needs. */
export function appendFacts(
  sentences: readonly DraftSentence[],
  facts: readonly FactSentence[],
  targetWordCount: number,
  sources: PlaceSources,
): DraftSentence[] {
  const draft = appendPassages(
    sentences,
    listFactPassages(listMainFacts(facts), sources),
    targetWordCount,
  );
  // Neighbors are chosen by their importance, and spoken nearest first.
  const padDraft = (topics: readonly FactTopic[]): DraftSentence[] =>
    padSentences(
      draft,
      facts.filter(({ topic }) => topics.includes(topic)),
    ).sort((first, second) => (first.distanceM ?? 0) - (second.distanceM ?? 0));
  const draftWithContext = padDraft(CONTEXT_TOPICS);
  const canBeEntered = !['memorial', 'artwork'].includes(
    sources.place.category,
  );
  return isLongEnough(draftWithContext) || !canBeEntered
    ? draftWithContext
    : padDraft([...VISIT_TOPICS, ...CONTEXT_TOPICS]);
}
