import type { SourcedSentence } from '../../narration/script';
import type { PlaceSources } from '../../places/placeSources';
import { MATCHERS } from '../languages/matchers';
import { createSubjectDetector } from './createSubjectDetector';
import { createPassage, isRestatedBy, type Passage } from './passage';

/** What reviewers changed in the episodes of one place and language. */
export interface Review {
  removedTexts: string[];
  addedSentences: SourcedSentence[];
}

/** An episode can hold a shortened sentence, or a fact in other words. */
export function isVersionOf(
  passage: Passage,
  text: string,
  sources: PlaceSources,
): boolean {
  const words = MATCHERS[sources.language].listWords(text);
  return (
    passage.pronounText === text ||
    words.every((word) => passage.words.includes(word)) ||
    (passage.origin === 'fact' && isRestatedBy(passage, words, sources))
  );
}

/** Drops the sentences that reviewers removed, and puts their own first. */
export function applyReview(
  passages: readonly Passage[],
  { removedTexts, addedSentences }: Review,
  sources: PlaceSources,
): Passage[] {
  const detectSubject = createSubjectDetector(sources);
  const corrections = addedSentences
    .filter(({ text }) => !removedTexts.includes(text))
    .map((sentence) => {
      const subject = detectSubject(sentence.text, 'place');
      return {
        ...createPassage(sentence, 'correction', sources),
        subject,
        isSelfContained: subject === 'place',
      };
    });
  const isRemoved = passages.map((passage) =>
    removedTexts.some((text) => isVersionOf(passage, text, sources)),
  );
  return [
    ...corrections,
    ...passages
      .map((passage, index) =>
        isRemoved[index - 1] ? { ...passage, isContinuation: false } : passage,
      )
      .filter((_passage, index) => !isRemoved[index]),
  ];
}
