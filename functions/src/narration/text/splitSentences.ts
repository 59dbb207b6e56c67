import type { Language } from '@hereabouts/contracts';
import { segment } from 'sentencex';
import type { Lexicon } from '../languages/lexicon';
import { LEXICONS } from '../languages/lexicons';

/** Final punctuation, any closing quotation marks, and the following space. */
const POSSIBLE_BOUNDARY = /[.!?…](?: ?»|["'”“’«)]){0,3} (?![»:;,])/g;
/** Excludes the last digits of a number such as `21.988`. */
const DOTTED_ORDINAL = /(?<![\p{L}\d]|\d[ .,-])(?:\d{1,3}|[IVX]+)\. $/u;
const QUOTATION_OR_UNIT_END = /(?:\p{Ll}\.["”“»]|\d [ck]?m\.) $/u;
/** Longer than any word that a rule inspects. */
const CONTEXT_LENGTH = 40;

function listSegmenterOffsets(text: string, language: Language): Set<number> {
  const offsets = new Set<number>();
  let offset = 0;
  for (const sentence of segment(language, text)) {
    offset += sentence.length;
    offsets.add(text[offset] === ' ' ? offset + 1 : offset);
  }
  return offsets;
}

function startsWithFunctionWord(text: string, lexicon: Lexicon): boolean {
  const word = /^(?:[-–] )?(\p{Lu}\p{Ll}*)[ ,'’]/u.exec(text)?.[1] ?? '';
  return lexicon.functionWords.includes(word.toLowerCase());
}

/** Corrects the segmenter's decision on the gap between `before` and `after`. */
function isSentenceBoundary(
  before: string,
  after: string,
  isSegmenterBoundary: boolean,
  lexicon: Lexicon,
): boolean {
  const lastWord = /([\p{L}\p{N}.]+)\. $/u.exec(before)?.[1] ?? '';
  const isInitial = /^\p{Lu}$/u.test(lastWord);
  const isAbbreviation =
    !isInitial && lexicon.abbreviations.includes(lastWord.toLowerCase());
  if (isAbbreviation || /^\p{Ll}/u.test(after)) {
    return false;
  }
  if (startsWithFunctionWord(after, lexicon)) {
    return true;
  }
  const isOrdinal = lexicon.capitalizesNouns && DOTTED_ORDINAL.test(before);
  if (isInitial || isOrdinal) {
    return false;
  }
  const isBeforeYear =
    /^\p{L}{3,}$/u.test(lastWord) && /^\d{4} \p{Ll}/u.test(after);
  // The segmenter takes some ordinary words, such as `det`, for abbreviations.
  const isMissedEnding =
    (/^\p{Ll}{3,}$/u.test(lastWord) || QUOTATION_OR_UNIT_END.test(before)) &&
    /^\p{Lu}\p{Ll}/u.test(after);
  return isSegmenterBoundary || isBeforeYear || isMissedEnding;
}

/** Splits one paragraph, whose words are separated by single spaces. */
export function splitSentences(text: string, language: Language): string[] {
  const segmenterOffsets = listSegmenterOffsets(text, language);
  const offsets = [...text.matchAll(POSSIBLE_BOUNDARY)]
    .map((match) => match.index + match[0].length)
    .filter((offset) =>
      isSentenceBoundary(
        text.slice(Math.max(0, offset - CONTEXT_LENGTH), offset),
        text.slice(offset, offset + CONTEXT_LENGTH),
        segmenterOffsets.has(offset),
        LEXICONS[language],
      ),
    );
  return [0, ...offsets]
    .map((offset, index) => text.slice(offset, offsets[index]).trim())
    .filter((sentence) => sentence !== '');
}
