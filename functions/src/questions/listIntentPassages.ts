import { composeScripts } from '../narration/composeScripts';
import { INTENT_RULES, type Intent, type Topic } from './intents';
import type { KnowledgeBase } from './knowledgeBase';
import { isVersionOf } from './passages/applyReview';
import { isRestatedBy, type Passage } from './passages/passage';
import { listNameWords } from './placeWords';
import { hasAnswerType } from './ranking/hasAnswerType';

/** An encyclopedia's hours and prices are often historical. */
const VISIT_INTENTS: Intent[] = ['hours', 'fee'];
/** `Marble Arch` is no statement about a material. */
const COMPOUND_NAME = /\p{Lu}\p{L}+(?: \p{Lu}\p{L}+)+/gu;
const PHRASE_AFTER_NAME = /(?<=(\p{Lu}\p{L}+)), (\p{Ll}+)/gu;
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
  // After a colon or a semicolon, a sentence often has another subject.
  const [mainClause] = passage.text.split(/[:;] /);
  const text =
    intent === 'material' ? mainClause.replace(COMPOUND_NAME, '') : mainClause;
  return (
    matcher.countCueWords(matcher.listWords(text), evidence) > 0 &&
    hasAnswerType(passage, evidenceType, listNameWords(sources), matcher)
  );
}

/** In `It resembles Marble Arch, built in 1827`, the date is another place's. */
function removeForeignClauses(
  passage: Passage,
  { matcher, sources }: KnowledgeBase,
): Passage {
  const nameWords = listNameWords(sources);
  const attachment = [...passage.text.matchAll(PHRASE_AFTER_NAME)].find(
    ([, name, nextWord]) =>
      !nameWords.includes(matcher.listWords(name)[0]) &&
      !matcher.isStopWord(matcher.listWords(nextWord)[0]),
  );
  // In a definition, the name before the comma is the town of the place.
  return attachment && passage.topic !== 'identity'
    ? { ...passage, text: passage.text.slice(0, attachment.index) }
    : passage;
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
      passage.origin !== 'fact' &&
      hasEvidence(removeForeignClauses(passage, base), intent, base),
  );
  const sectionMatches = matches.filter(
    (passage) =>
      passage.subject === 'other' &&
      matcher.hasPhrase(
        matcher.listWords(passage.headings.join(' ')),
        headings,
      ),
  );
  return [
    ...matches.filter(({ subject }) => subject === 'place'),
    ...matches.filter(({ subject }) => subject === 'part' && isAnsweredByPart),
    ...sectionMatches.filter(({ isSelfContained }) => isSelfContained),
    ...sectionMatches,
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
        .filter(
          ({ subject, isSelfContained }) =>
            subject === 'place' && isSelfContained,
        );
  return [...new Set([...corrections, ...preferredProse, ...facts, ...prose])];
}
