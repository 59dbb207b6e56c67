import type { Language } from '@hereabouts/contracts';
import { LEXICONS } from '../languages/lexicons';
import { cleanParagraph } from './cleanParagraph';
import { hasMainVerb } from './hasMainVerb';
import { hasBalancedQuotes, isSpeakableSentence } from './isSpeakableSentence';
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

interface Paragraph {
  sentences: string[];
  headings: string[];
}

const HEADING = /^(={2,6})([^=]{1,200})\1$/;
/** A bullet, or a label such as `North tower – Built in 1850.` */
const LIST_ITEM_START =
  /^[-–:*•]|^(?:\S+ ){1,3}[–—] \p{Lu}\p{Ll}+ (?![^.]{0,200} [-–—])/u;
/** A single phrase with a dash: `The harbour at dusk - a popular motif.` */
const CAPTION = /^[^.–-]{1,80} [-–] [^.–]{1,120}\.$/;
/** A line that introduces a list, or is an item of one, has no full stop. */
const LIST_LINE_END = /[^.!?"”“»]$/;

/** A quotation mark that is still open after this many characters is a typo. */
const MAX_QUOTATION_LENGTH = 600;

/** Keeps a quotation whole, so that no part of it passes for the guide's words. */
function joinQuotedSentences(sentences: readonly string[]): string[] {
  const joinedSentences: string[] = [];
  for (const sentence of sentences) {
    const previous = joinedSentences.at(-1) ?? '';
    if (
      previous.length < MAX_QUOTATION_LENGTH &&
      !hasBalancedQuotes(previous)
    ) {
      joinedSentences[joinedSentences.length - 1] += ` ${sentence}`;
    } else {
      joinedSentences.push(sentence);
    }
  }
  return joinedSentences;
}

/** Omits headings and list items. An extract has no marker for the latter. */
function listParagraphs(extract: string, language: Language): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let headings: string[] = [];
  let isInList = false;
  for (const line of extract.split('\n').map(cleanParagraph)) {
    const heading = HEADING.exec(line);
    if (heading) {
      const [, marker, title] = heading;
      headings = [...headings.slice(0, marker.length - 2), title.trim()];
      isInList = false;
    } else if (line !== '') {
      const sentences = joinQuotedSentences(splitSentences(line, language));
      const isListItem: boolean =
        LIST_ITEM_START.test(line) ||
        ((isInList || CAPTION.test(line)) &&
          !hasMainVerb(sentences[0], LEXICONS[language]));
      if (!isListItem) {
        paragraphs.push({ sentences, headings });
      }
      isInList = isListItem || LIST_LINE_END.test(line);
    }
  }
  return paragraphs;
}

/** Lists the complete, speakable sentences of a plain-text extract. */
export function parseArticle(
  extract: string,
  language: Language,
): ArticleSentence[] {
  const { appendixHeading } = LEXICONS[language];
  return listParagraphs(extract, language)
    .filter(({ headings }) => !appendixHeading.test(headings[0] ?? ''))
    .flatMap(({ sentences, headings }, paragraphIndex) =>
      sentences.map((text, sentenceIndex) => ({
        text,
        section: headings.at(-1) ?? '',
        headings,
        paragraphIndex,
        sentenceIndex,
      })),
    )
    .filter(({ text }) => isSpeakableSentence(text, language));
}
