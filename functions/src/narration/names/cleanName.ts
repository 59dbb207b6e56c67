import { cleanParagraph } from '../text/cleanParagraph';
import { isSpeakableText } from '../text/isSpeakableSentence';

/** A longer name is the text of a plaque, in an unknown language. */
const MAX_NAME_WORD_COUNT = 12;
/** Precedes a second name or a subtitle. An abbreviation has fewer letters. */
const NAME_SEPARATOR = /;| [-–—/] |(?<=\p{Ll}{5})\. /u;

/** Cleans a proper name. Returns undefined when the voice cannot read it. */
export function cleanName(name: string): string | undefined {
  const text = cleanParagraph(name.replaceAll('_', ' '))
    .split(NAME_SEPARATOR)[0]
    .replace(/["“”„]|« ?| ?»/g, '')
    .trim();
  const isIdentifier = /^Q\d+$/.test(text);
  return /\p{L}/u.test(text) &&
    !isIdentifier &&
    text.split(' ').length <= MAX_NAME_WORD_COUNT &&
    isSpeakableText(text)
    ? text
    : undefined;
}
