import { countWords } from '@hereabouts/contracts';
import type { Lexicon } from '../languages/lexicon';
import type { ArticleSentence } from '../text/parseArticle';
import { listWords } from '../text/words';
import { MAX_SENTENCE_WORD_COUNT } from './shortenSentence';

const BRACKETED_ACRONYM =
  /(?<=\()[A-Z]{2,5}(?=[,;])|\b[A-Z]{2,5}(?<!\b[IVX]+)(?=\))/g;

/** Cleaning removes the parenthesis that introduces such an acronym. */
export function listUnexplainedAcronyms(
  extract: string,
  definitionText: string,
): Set<string> {
  return new Set(
    extract
      .match(BRACKETED_ACRONYM)
      ?.filter((acronym) => !definitionText.includes(acronym)),
  );
}

/** Whether any episode may contain the sentence. */
export function isNarratable(
  { text, headings }: ArticleSentence,
  unexplainedAcronyms: ReadonlySet<string>,
  { offTopicHeading, offTopicPhrase }: Lexicon,
): boolean {
  return (
    countWords(text) <= MAX_SENTENCE_WORD_COUNT &&
    !headings.some((heading) => offTopicHeading.test(heading)) &&
    !offTopicPhrase.test(text) &&
    !listWords(text).some((word) => unexplainedAcronyms.has(word))
  );
}
