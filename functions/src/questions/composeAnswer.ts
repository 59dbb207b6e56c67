import { ANSWER_WORD_RANGE, countWords } from '@hereabouts/contracts';
import { createScript } from '../narration/createScript';
import { applyPronouns, countDraftWords } from '../narration/draft';
import { listClosingSentences } from '../narration/facts/listClosingSentences';
import type { Script, SourcedSentence } from '../narration/script';
import { findYear } from '../narration/selection/findYear';
import { INTENT_RULES, type Intent, type Topic } from './intents';
import type { KnowledgeBase } from './knowledgeBase';
import { isRestatedBy, type Passage } from './passages/passage';

/** About 20 seconds of speech. Padding stops at the minimum length instead. */
const TARGET_WORD_COUNT = 50;
/** These facts are noise in an answer to any other question. */
const UNREQUESTED_TOPICS: (Topic | undefined)[] = [
  'identity',
  'religion',
  'hours',
  'admission',
  'operator',
];
/** These ask for a story, which the rest of a paragraph continues. */
const NARRATIVE_INTENTS: (Intent | undefined)[] = [
  'history',
  'nameOrigin',
  'more',
];

export function fitsAnswer({ text }: Passage): boolean {
  return countWords(text) <= ANSWER_WORD_RANGE.max;
}

/** An article's introduction and its history section date the same events. */
function repeatsYear(passage: Passage, answer: readonly Passage[]): boolean {
  return passage.words
    .filter((word) => findYear(word) !== undefined)
    .some((year) => answer.some(({ words }) => words.includes(year)));
}

/** The passages after `lead` in its paragraph, as far as they stay on its topic. */
function listContinuations(
  [lead, ...otherMatches]: readonly Passage[],
  intent: Intent | undefined,
  { passages }: KnowledgeBase,
): Passage[] {
  const continuations: Passage[] = [];
  for (const passage of passages.slice(passages.indexOf(lead) + 1)) {
    const isRelated =
      NARRATIVE_INTENTS.includes(intent) ||
      passage.subject === 'unresolved' ||
      otherMatches.includes(passage);
    if (
      !passage.isContinuation ||
      !isRelated ||
      (intent === 'date' && repeatsYear(passage, [lead])) ||
      !hasRoom([lead, ...continuations], passage, TARGET_WORD_COUNT)
    ) {
      break;
    }
    continuations.push(passage);
  }
  return continuations;
}

function hasRoom(
  answer: readonly Passage[],
  passage: Passage,
  targetWordCount: number,
): boolean {
  return (
    countDraftWords(answer) < targetWordCount &&
    countDraftWords([...answer, passage]) <= ANSWER_WORD_RANGE.max
  );
}

/** The definitions of the people and styles that `passage` names. */
function listDefinitions(
  passage: Passage,
  { passages, matcher }: KnowledgeBase,
): Passage[] {
  return passages.filter(
    ({ origin, source, paragraphId }) =>
      origin === 'linkedSubject' &&
      (paragraphId === passage.paragraphId ||
        matcher
          .listWords(source.title)
          .every((word) => passage.words.includes(word))),
  );
}

/** `Its walls are of brick` can follow a lead whose subject is the place. */
function listPartDetails(
  [lead, ...otherMatches]: readonly Passage[],
  { matcher }: KnowledgeBase,
): Passage[] {
  return lead.subject === 'place' && !matcher.vocabulary.hasGenderedPossessives
    ? otherMatches.filter(({ subject }) => subject === 'part').slice(0, 1)
    : [];
}

function isRedundant(
  passage: Passage,
  answer: readonly Passage[],
  { sources }: KnowledgeBase,
): boolean {
  return answer.some(
    ({ text, words }) =>
      text === passage.text ||
      (passage.topic !== 'neighbors' && isRestatedBy(passage, words, sources)),
  );
}

/** What to say when the answering sentences are too short, best first. */
function listPadding(
  lead: Passage,
  intent: Intent | undefined,
  { passages }: KnowledgeBase,
): Passage[] {
  const relatedTopics = (intent && INTENT_RULES[intent].relatedTopics) ?? [];
  const generalPassages = passages.filter(
    ({ isSelfContained, origin, topic }) =>
      isSelfContained &&
      !(origin === 'fact' && UNREQUESTED_TOPICS.includes(topic)),
  );
  return [
    ...relatedTopics.flatMap((topic) =>
      passages.filter((passage) => passage.topic === topic),
    ),
    ...generalPassages.filter(
      ({ paragraphId }) => paragraphId === lead.paragraphId,
    ),
    ...generalPassages,
  ];
}

/** The fewest closing sentences that bring `answer` to the minimum length. */
function listEnding(
  answer: readonly Passage[],
  { sources }: KnowledgeBase,
): SourcedSentence[] {
  return listClosingSentences(sources).filter(
    (_sentence, index, sentences) =>
      countDraftWords([...answer, ...sentences.slice(index + 1)]) <
      ANSWER_WORD_RANGE.min,
  );
}

/** Leads with the first of `matches`, and continues with related sentences. */
export function composeAnswer(
  matches: readonly Passage[],
  intent: Intent | undefined,
  base: KnowledgeBase,
): Script {
  const [lead] = matches;
  const answer = [lead, ...listContinuations(matches, intent, base)];
  const appendPassages = (
    passages: readonly Passage[],
    targetWordCount: number,
  ): void => {
    for (const passage of passages) {
      if (
        hasRoom(answer, passage, targetWordCount) &&
        !repeatsYear(passage, answer) &&
        !isRedundant(passage, answer, base)
      ) {
        answer.push(passage);
      }
    }
  };
  appendPassages(
    [
      ...(answer.length === 1 ? listPartDetails(matches, base) : []),
      ...listDefinitions(lead, base),
      ...matches.filter(({ isSelfContained }) => isSelfContained),
    ],
    TARGET_WORD_COUNT,
  );
  appendPassages(listPadding(lead, intent, base), ANSWER_WORD_RANGE.min);
  return createScript(base.sources, [
    ...applyPronouns(answer),
    ...listEnding(answer, base),
  ]);
}
