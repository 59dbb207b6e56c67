import { composeScripts } from '../narration/composeScripts';
import { createScript, listSourceDocuments } from '../narration/createScript';
import type { Script } from '../narration/script';
import { composeAnswer, fitsAnswer } from './composeAnswer';
import type { Topic } from './intents';
import type { KnowledgeBase } from './knowledgeBase';
import type { Passage } from './passages/passage';
import { removeVersions } from './passages/removeVersions';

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

function canLead(passage: Passage): boolean {
  return (
    passage.isSelfContained &&
    !INCIDENTAL_TOPICS.includes(passage.topic) &&
    fitsAnswer(passage)
  );
}

/**
 * Answers `Tell me more` with what neither the place's first episode nor
 * `heardTexts` states. Returns undefined when nothing is left.
 */
export function composeContinuation(
  heardTexts: readonly string[],
  base: KnowledgeBase,
): Script | undefined {
  const episodeSentences = composeScripts(base.sources).at(0)?.sentences ?? [];
  const passages = removeVersions(
    base.passages,
    [...episodeSentences.map(({ text }) => text), ...heardTexts],
    base.sources,
  );
  const matches = passages.filter(canLead);
  return matches.length > 0
    ? composeAnswer(matches, 'more', { ...base, passages })
    : undefined;
}

/** Says that there is no more. Undefined for a place without a source to cite. */
export function composeNoMoreAnswer({
  matcher,
  sources,
}: KnowledgeBase): Script | undefined {
  const source = sources.article ?? listSourceDocuments(sources).at(0);
  return (
    source &&
    createScript(
      sources,
      matcher.vocabulary.noMoreSentences.map((text) => ({ text, source })),
    )
  );
}
