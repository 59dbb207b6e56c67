import type { SourcedSentence } from '../../narration/script';
import type { PlaceSources } from '../../places/placeSources';
import { createSubjectDetector } from './createSubjectDetector';
import { createPassage, type Passage } from './passage';
import { removeVersions } from './removeVersions';

/** What reviewers changed in the episodes of one place and language. */
export interface Review {
  removedTexts: string[];
  addedSentences: SourcedSentence[];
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
  return [...corrections, ...removeVersions(passages, removedTexts, sources)];
}
