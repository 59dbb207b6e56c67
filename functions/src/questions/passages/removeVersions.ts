import type { PlaceSources } from '../../places/placeSources';
import { MATCHERS } from '../languages/matchers';
import { isRestatedBy, type Passage } from './passage';

/** The passage after a removed one no longer continues its predecessor. */
function removePassages(
  passages: readonly Passage[],
  shouldRemove: (passage: Passage) => boolean,
): Passage[] {
  const isRemoved = passages.map(shouldRemove);
  return passages
    .map((passage, index) =>
      isRemoved[index - 1] ? { ...passage, isContinuation: false } : passage,
    )
    .filter((_passage, index) => !isRemoved[index]);
}

/**
 * Drops the passages that `texts` state. An episode can hold a shortened
 * sentence, or a fact in other words.
 */
export function removeVersions(
  passages: readonly Passage[],
  texts: readonly string[],
  sources: PlaceSources,
): Passage[] {
  const wordLists = texts.map((text) =>
    MATCHERS[sources.language].listWords(text),
  );
  return removePassages(
    passages,
    (passage) =>
      texts.some((text) => text === passage.pronounText) ||
      wordLists.some(
        (words) =>
          words.every((word) => passage.words.includes(word)) ||
          (passage.origin === 'fact' && isRestatedBy(passage, words, sources)),
      ),
  );
}
