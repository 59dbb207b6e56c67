import { INTENT_RULES, type Intent, type Topic } from './intents';
import type { KnowledgeBase } from './knowledgeBase';
import type { ParsedQuestion } from './parseQuestion';
import { isRestatedBy, type Passage } from './passages/passage';
import { removeForeignClauses } from './passages/removeForeignClauses';
import { listNameWords } from './placeWords';
import { hasAnswerType } from './ranking/hasAnswerType';

/** An encyclopedia's hours and prices are often historical. */
const VISIT_INTENTS: Intent[] = ['hours', 'fee'];
/** `Marble Arch` is no statement about a material. */
const COMPOUND_NAME = /\p{Lu}\p{L}+(?: \p{Lu}\p{L}+)+/gu;

type IntentQuestion = Pick<ParsedQuestion, 'refinement'> & { intent: Intent };

/** A refinement can ask for a related fact: a length instead of the height. */
function listTopics({ intent, refinement }: IntentQuestion): Topic[] {
  const { topics, relatedTopics = [] } = INTENT_RULES[intent];
  return refinement ? [...topics, ...relatedTopics] : topics;
}

/** Whether `passage` states the kind of thing that `question` asks for. */
export function hasEvidence(
  passage: Passage,
  question: IntentQuestion,
  { matcher, sources }: KnowledgeBase,
): boolean {
  const { intent, refinement } = question;
  const { evidenceType = 'any' } = INTENT_RULES[intent];
  const { evidence } = refinement ?? matcher.vocabulary.intents[intent];
  if (passage.origin === 'fact') {
    return (
      listTopics(question).some((topic) => topic === passage.topic) &&
      (!refinement ||
        matcher.countCueWords(passage.words, refinement.evidence) > 0)
    );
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
  // `High Bridge` is no statement about a height.
  const words = matcher.listWords(
    text.toLowerCase().replace(sources.place.name.toLowerCase(), ''),
  );
  return (
    matcher.countCueWords(words, evidence) > 0 &&
    hasAnswerType(passage, evidenceType, listNameWords(sources), matcher)
  );
}

function listProseAnswers(
  question: IntentQuestion,
  base: KnowledgeBase,
): Passage[] {
  const { intent } = question;
  const { matcher, passages, sources } = base;
  const { isAnsweredByPart, appliesToAreas } = INTENT_RULES[intent];
  if (sources.place.category === 'area' && !appliesToAreas) {
    return [];
  }
  const { headings } = matcher.vocabulary.intents[intent];
  const hasHeading = (passage: Passage, wordList?: string): boolean =>
    matcher.hasPhrase(matcher.listWords(passage.headings.join(' ')), wordList);
  const matches = passages.filter(
    (passage) =>
      passage.origin !== 'fact' &&
      !hasHeading(passage, matcher.vocabulary.foreignHeadings) &&
      hasEvidence(passage, question, base) &&
      hasEvidence(removeForeignClauses(passage, sources), question, base),
  );
  const sectionMatches = matches.filter(
    (passage) => passage.subject === 'other' && hasHeading(passage, headings),
  );
  return [
    ...matches.filter(({ subject }) => subject === 'place'),
    ...matches.filter(({ subject }) => subject === 'part' && isAnsweredByPart),
    ...sectionMatches.filter(({ isSelfContained }) => isSelfContained),
    ...sectionMatches,
  ];
}

/** The passages that answer `question` for the place as a whole, best first. */
export function listIntentPassages(
  question: IntentQuestion,
  base: KnowledgeBase,
): Passage[] {
  const prose = listProseAnswers(question, base);
  const facts = listTopics(question).flatMap((topic) =>
    base.passages.filter(
      (passage) =>
        passage.topic === topic && hasEvidence(passage, question, base),
    ),
  );
  const corrections = prose.filter(({ origin }) => origin === 'correction');
  // A fact is the safest answer, and a sentence that confirms it tells more.
  const preferredProse = INTENT_RULES[question.intent].prefersProse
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
