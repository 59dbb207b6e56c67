import { composeScripts } from '../narration/composeScripts';
import { INTENT_RULES, type Intent, type Topic } from './intents';
import type { KnowledgeBase } from './knowledgeBase';
import { isVersionOf } from './passages/applyReview';
import { isRestatedBy, type Passage } from './passages/passage';
import { hasAnswerType } from './ranking/hasAnswerType';

/** An encyclopedia's hours and prices are often historical. */
const VISIT_INTENTS: Intent[] = ['hours', 'fee'];
/** These facts are not what a visitor means by `Tell me more`. */
const INCIDENTAL_TOPICS: (Topic | undefined)[] = [
  'identity',
  'religion',
  'operator',
  'hours',
  'admission',
  'accessibility',
  'location',
  'neighbors',
];

/** Whether `passage` states the kind of thing that `intent` asks for. */
export function hasEvidence(
  passage: Passage,
  intent: Intent,
  { matcher, sources }: KnowledgeBase,
): boolean {
  const { topics, evidenceType = 'any' } = INTENT_RULES[intent];
  const { evidence } = matcher.vocabulary.intents[intent];
  if (passage.origin === 'fact') {
    return topics.some((topic) => topic === passage.topic);
  }
  if (
    !evidence ||
    (VISIT_INTENTS.includes(intent) && passage.source.kind === 'encyclopedia')
  ) {
    return false;
  }
  // The name of the Stone Bridge is no statement about its material.
  const nameWords = matcher.listWords(sources.place.name);
  const words = passage.words
    .join(' ')
    .replace(nameWords.join(' '), '')
    .split(' ');
  return (
    matcher.countCueWords(words, evidence) > 0 &&
    hasAnswerType(passage, evidenceType, nameWords, matcher)
  );
}

function listProseAnswers(intent: Intent, base: KnowledgeBase): Passage[] {
  const { matcher, passages, sources } = base;
  const { isAnsweredByPart, appliesToAreas } = INTENT_RULES[intent];
  if (sources.place.category === 'area' && !appliesToAreas) {
    return [];
  }
  const { headings } = matcher.vocabulary.intents[intent];
  const matches = passages.filter(
    (passage) =>
      passage.origin !== 'fact' && hasEvidence(passage, intent, base),
  );
  const sectionMatches = matches.filter(
    (passage) =>
      (passage.isSelfContained || passage.subject === 'place') &&
      matcher.hasPhrase(
        matcher.listWords(passage.headings.join(' ')),
        headings,
      ),
  );
  return [
    ...sectionMatches,
    ...matches.filter(
      ({ subject }) =>
        subject === 'place' || (subject === 'part' && isAnsweredByPart),
    ),
  ];
}

/** What the place's first episode, which the visitor has heard, leaves out. */
function listUntoldPassages({ passages, sources }: KnowledgeBase): Passage[] {
  const toldSentences = composeScripts(sources).at(0)?.sentences ?? [];
  return passages.filter(
    (passage) =>
      passage.isSelfContained &&
      !INCIDENTAL_TOPICS.includes(passage.topic) &&
      !toldSentences.some(({ text }) => isVersionOf(passage, text, sources)),
  );
}

/** The passages that answer `intent` for the place as a whole, best first. */
export function listIntentPassages(
  intent: Intent,
  base: KnowledgeBase,
): Passage[] {
  if (intent === 'more') {
    return listUntoldPassages(base);
  }
  const prose = listProseAnswers(intent, base);
  const facts = INTENT_RULES[intent].topics.flatMap((topic) =>
    base.passages.filter((passage) => passage.topic === topic),
  );
  const corrections = prose.filter(({ origin }) => origin === 'correction');
  // A fact is the safest answer, and a sentence that confirms it tells more.
  const preferredProse = INTENT_RULES[intent].prefersProse
    ? prose
    : prose
        .filter(
          ({ words }) =>
            facts[0] && isRestatedBy(facts[0], words, base.sources),
        )
        .filter(({ subject }) => subject === 'place');
  return [...new Set([...corrections, ...preferredProse, ...facts, ...prose])];
}
