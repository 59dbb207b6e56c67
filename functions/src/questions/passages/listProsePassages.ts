import { countWords } from '@hereabouts/contracts';
import {
  isInIntroduction,
  isNextSentence,
  type Candidate,
} from '../../narration/selection/candidate';
import { listCandidates } from '../../narration/selection/listCandidates';
import { shortenSentence } from '../../narration/selection/shortenSentence';
import { parseArticle } from '../../narration/text/parseArticle';
import type { PlaceSources, SourceDocument } from '../../places/placeSources';
import { createSubjectDetector } from './createSubjectDetector';
import { createPassage, type Passage, type Subject } from './passage';

/** Shortening can remove the clause that answers, so it is the exception. */
const MAX_UNSHORTENED_WORD_COUNT = 60;

function listSourcePassages(
  source: SourceDocument,
  candidates: readonly Candidate[],
  sources: PlaceSources,
): Passage[] {
  const detectSubject = createSubjectDetector(sources);
  const sentences = parseArticle(source.extract, sources.language);
  const hasSections = sentences.some(({ headings }) => headings.length > 0);
  let subject: Subject = 'place';
  return sentences.map((sentence, index) => {
    const { headings, paragraphIndex, sentenceIndex } = sentence;
    const candidate = candidates.find(
      (other) =>
        other.source === source &&
        other.paragraphIndex === paragraphIndex &&
        other.sentenceIndex === sentenceIndex,
    );
    const text =
      countWords(sentence.text) > MAX_UNSHORTENED_WORD_COUNT
        ? (shortenSentence(sentence.text, sources.language) ?? sentence.text)
        : sentence.text;
    const isContinuation =
      index > 0 && isNextSentence(sentences[index - 1], sentence);
    // An introduction is about the place, and so are its pronouns. An article
    // without sections goes on to other topics, but returns to it in each paragraph.
    const isIntroduction =
      headings.length === 0 &&
      (hasSections || sentenceIndex === 0 || isInIntroduction(sentence));
    if (index === 0 || isIntroduction) {
      subject = 'place';
    } else if (!isContinuation) {
      subject = 'other';
    }
    subject = candidate?.isDefinition ? 'place' : detectSubject(text, subject);
    return {
      ...createPassage({ text, source }, 'prose', sources),
      headings,
      paragraphId: `${source.url}#${paragraphIndex}`,
      subject,
      isSelfContained: candidate?.dependencies.length === 0,
      isContinuation,
      topic: candidate?.isDefinition ? 'identity' : undefined,
    };
  });
}

/** Every sentence of the article and the guide, also those that no episode uses. */
export function listProsePassages(sources: PlaceSources): Passage[] {
  const candidates = listCandidates(sources);
  return [sources.article, sources.guide?.source].flatMap((source) =>
    source ? listSourcePassages(source, candidates, sources) : [],
  );
}
