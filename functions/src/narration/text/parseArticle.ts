import type { Language } from '@hereabouts/contracts';
import { cleanParagraph } from './cleanParagraph';
import { splitSentences } from './splitSentences';

export interface ArticleSentence {
  text: string;
  /** The innermost heading. Empty in the introduction. */
  section: string;
  /** The enclosing headings, outermost first. */
  headings: string[];
  paragraphIndex: number;
  /** The index in the paragraph. A gap marks a rejected sentence. */
  sentenceIndex: number;
}

const HEADING = /^(={2,6})([^=]{1,200})\1$/;

/** Lists the complete, speakable sentences of a plain-text extract. */
export function parseArticle(
  extract: string,
  language: Language,
): ArticleSentence[] {
  let headings: string[] = [];
  return extract.split('\n').flatMap((line, paragraphIndex) => {
    const heading = HEADING.exec(line.trim());
    if (heading) {
      const [, marker, title] = heading;
      headings = [...headings.slice(0, marker.length - 2), title.trim()];
      return [];
    }
    return splitSentences(cleanParagraph(line), language)
      .map((text, sentenceIndex) => ({
        text,
        section: headings.at(-1) ?? '',
        headings,
        paragraphIndex,
        sentenceIndex,
      }))
      .filter(({ text }) => /[.!?]$/.test(text));
  });
}
