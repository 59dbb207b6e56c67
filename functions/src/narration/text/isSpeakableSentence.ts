import { countWords, LANGUAGES, type Language } from '@hereabouts/contracts';
import { LEXICONS } from '../languages/lexicons';
import { listWords } from './words';

/** Longer text is not prose, and some later patterns take quadratic time. */
export const MAX_SENTENCE_LENGTH = 1500;
const MIN_WORD_COUNT = 3;
/** A foreign name, such as `Place de la Concorde`, has fewer function words. */
const MIN_FOREIGN_WORD_COUNT = 3;

const SENTENCE_START = /^(?:["'“„‘«»¿¡] ?)?[\p{Lu}\p{N}]/u;
const SENTENCE_END = /(?<!\.)[.!?](?: ?»|["'”“’«])?$/;
const QUOTATION = /["“„«][^"“”„«»]{1,400}["”“»]/g;

const DEFECT_PATTERNS = {
  markup: /[()[\]{}<>|=*#_\\^~†↑→•]|''|&\w{2,8};|https?:|www\.|@|\bISBN\b/,
  nonLatinLetter: /(?![\p{Script=Latin}\p{Script=Common}])\p{L}/u,
  phoneticSymbol: /[\u0250-\u02ba\u02bd-\u02ff]|\p{M}/u,
  coordinates: /\d° ?\d{1,2} ?[′'’]|\d ?° ?[NS]\b/,
  isoDate: /\d{4}-\d\d-\d\d/,
  danglingInitials: /\p{Ll} (?:\p{Lu}\.){2,}$/u,
  /** The gap that a template leaves when the extract omits its text. */
  omittedText: / [.,]|[,:;][.,;]|« ?»|""|“”/,
  omittedNumber:
    /[\p{Ll}.] (?:km|k?m[²2])[ .,]|\b(?:mit|rund) (?:Millionen|Einwohner|Quadrat\w*meter)/u,
};

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

export function hasBalancedQuotes(text: string): boolean {
  return (
    countMatches(text, /["“”„]/g) % 2 === 0 &&
    countMatches(text, /«/g) === countMatches(text, /»/g)
  );
}

function countFunctionWords(words: string[], language: Language): number {
  const { functionWords } = LEXICONS[language];
  return words.filter((word) => functionWords.includes(word)).length;
}

/** Recognizes the app's other languages by their function words. */
function isForeignText(text: string, language: Language): boolean {
  const words = listWords(text.toLowerCase());
  const threshold = Math.max(
    MIN_FOREIGN_WORD_COUNT,
    2 * countFunctionWords(words, language) + 1,
  );
  return LANGUAGES.some(
    (otherLanguage) => countFunctionWords(words, otherLanguage) >= threshold,
  );
}

function endsWithAbbreviation(text: string, language: Language): boolean {
  const lastWord = text.slice(text.lastIndexOf(' ') + 1, -1);
  return (
    lastWord.length > 1 &&
    LEXICONS[language].abbreviations.includes(lastWord.toLowerCase())
  );
}

/** Whether a voice can read every character of `text`. */
export function isSpeakableText(text: string): boolean {
  return (
    hasBalancedQuotes(text) &&
    !Object.values(DEFECT_PATTERNS).some((pattern) => pattern.test(text))
  );
}

/** Whether `text` is a whole sentence that the voice of `language` can read. */
export function isSpeakableSentence(text: string, language: Language): boolean {
  return (
    text.length <= MAX_SENTENCE_LENGTH &&
    countWords(text) >= MIN_WORD_COUNT &&
    SENTENCE_START.test(text) &&
    SENTENCE_END.test(text) &&
    !endsWithAbbreviation(text, language) &&
    isSpeakableText(text) &&
    !LEXICONS[language].brokenText.test(text) &&
    ![text, ...(text.match(QUOTATION) ?? [])].some((passage) =>
      isForeignText(passage, language),
    )
  );
}
