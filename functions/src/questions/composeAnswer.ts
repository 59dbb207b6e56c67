import { ANSWER_WORD_RANGE } from '@hereabouts/contracts';
import { createScript } from '../narration/createScript';
import { applyPronouns, countDraftWords } from '../narration/draft';
import { listClosingSentences } from '../narration/facts/listClosingSentences';
import type { Script } from '../narration/script';
import { INTENT_RULES, type Intent, type Topic } from './intents';
import type { KnowledgeBase } from './knowledgeBase';
import { createPassage, isRestatedBy, type Passage } from './passages/passage';

/** About 20 seconds. Only sentences that also answer extend an answer to this. */
const TARGET_WORD_COUNT = 50;
/** These facts are noise in an answer to any other question. */
const UNREQUESTED_TOPICS: (Topic | undefined)[] = [
  'hours',
  'admission',
  'operator',
];

/** The passages that directly follow `passage` in its paragraph. */
function listContinuations(
  passage: Passage,
  { passages }: KnowledgeBase,
): Passage[] {
  const following = passages.slice(passages.indexOf(passage) + 1);
  const endIndex = following.findIndex(({ isContinuation }) => !isContinuation);
  return endIndex < 0 ? following : following.slice(0, endIndex);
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

function canAppend(
  answer: readonly Passage[],
  passage: Passage,
  { sources }: KnowledgeBase,
): boolean {
  return (
    countDraftWords([...answer, passage]) <= ANSWER_WORD_RANGE.max &&
    !answer.some(
      ({ text, words, topic }) =>
        text === passage.text ||
        (topic === 'identity' && passage.topic === 'identity') ||
        (passage.topic !== 'neighbors' &&
          isRestatedBy(passage, words, sources)),
    )
  );
}

/** What to say when the answering sentences are too short, best first. */
function listPadding(
  intent: Intent | undefined,
  { passages, sources }: KnowledgeBase,
): Passage[] {
  const relatedTopics = (intent && INTENT_RULES[intent].relatedTopics) ?? [];
  return [
    ...[...relatedTopics, 'identity'].flatMap((topic) =>
      passages.filter((passage) => passage.topic === topic),
    ),
    ...passages.filter(
      ({ isSelfContained, topic }) =>
        isSelfContained && !UNREQUESTED_TOPICS.includes(topic),
    ),
    ...listClosingSentences(sources).map((sentence) =>
      createPassage(sentence, 'fact', sources),
    ),
  ];
}

/** Leads with the first of `matches`, and continues with related sentences. */
export function composeAnswer(
  [lead, ...otherMatches]: readonly Passage[],
  intent: Intent | undefined,
  base: KnowledgeBase,
): Script {
  const answer = [lead];
  const appendPassages = (
    passages: readonly Passage[],
    targetWordCount: number,
  ): void => {
    for (const passage of passages) {
      if (
        countDraftWords(answer) < targetWordCount &&
        canAppend(answer, passage, base)
      ) {
        answer.push(passage);
      }
    }
  };
  for (const passage of listContinuations(lead, base)) {
    const targetWordCount =
      otherMatches.includes(passage) || intent === 'history'
        ? TARGET_WORD_COUNT
        : ANSWER_WORD_RANGE.min;
    // After a gap, a pronoun would refer to the wrong sentence.
    if (
      countDraftWords(answer) >= targetWordCount ||
      !canAppend(answer, passage, base)
    ) {
      break;
    }
    answer.push(passage);
  }
  appendPassages(listDefinitions(lead, base), TARGET_WORD_COUNT);
  appendPassages(
    otherMatches.filter(({ isSelfContained }) => isSelfContained),
    TARGET_WORD_COUNT,
  );
  appendPassages(listPadding(intent, base), ANSWER_WORD_RANGE.min);
  return createScript(base.sources, applyPronouns(answer));
}
