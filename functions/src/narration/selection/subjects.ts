import type { Lexicon } from '../languages/lexicon';
import { listWords } from '../text/words';
import { PLACE_TOKEN } from './placeMentions';

const MAX_NAME_WORD_COUNT = 7;

/** The lowercase article that starts `text`. */
export function findDeterminer(
  text: string,
  lexicon: Lexicon,
): string | undefined {
  const word = text.split(/[ '’]/)[0].toLowerCase();
  return lexicon.determiners.includes(word) ? word : undefined;
}

function removeDeterminer(text: string, lexicon: Lexicon): string {
  const determiner = findDeterminer(text, lexicon);
  return determiner ? text.slice(determiner.length + 1) : text;
}

export function startsWithPlace(maskedText: string, lexicon: Lexicon): boolean {
  return removeDeterminer(maskedText, lexicon).split(/[ ,]/)[0] === PLACE_TOKEN;
}

/** In `The hall is behind the mill`, an earlier sentence introduced the hall. */
export function hasOtherSubject(maskedText: string, lexicon: Lexicon): boolean {
  const [beforeVerb, afterVerb = ''] = maskedText.split(lexicon.finiteVerb);
  // After `Heute` or `I 1850`, the subject follows the verb.
  const isInverted =
    !findDeterminer(maskedText, lexicon) &&
    startsWithPlace(afterVerb.trim(), lexicon);
  // A noun that opens the sentence is its subject, also before an unlisted verb.
  const subject = findDeterminer(maskedText, lexicon)
    ? beforeVerb.split(',')[0]
    : beforeVerb;
  return (
    !isInverted &&
    !subject.split(lexicon.relativePronoun)[0].includes(PLACE_TOKEN)
  );
}

/**
 * Whether the subject is another name than the place's: `Wendham is a town.` The
 * first word of a sentence starts a name only if it is one of `nameWords`.
 */
export function hasOtherNamedSubject(
  maskedText: string,
  nameWords: ReadonlySet<string>,
  lexicon: Lexicon,
): boolean {
  const [subject] = maskedText.split(lexicon.finiteVerb)[0].split(',');
  const words = listWords(removeDeterminer(subject, lexicon));
  const capitalizedWords = words.filter((word) => /^\p{Lu}/u.test(word));
  if (
    subject.includes(PLACE_TOKEN) ||
    words.length > MAX_NAME_WORD_COUNT ||
    capitalizedWords.length === 0 ||
    capitalizedWords[0] !== words[0] ||
    lexicon.functionWords.includes(words[0].toLowerCase())
  ) {
    return false;
  }
  return findDeterminer(subject, lexicon)
    ? !lexicon.capitalizesNouns || capitalizedWords[1] === (words[1] ?? '')
    : nameWords.has(words[0]);
}

/** Whether the sentence says where the place is, as `It lies on the river` does. */
export function statesLocation(maskedText: string, lexicon: Lexicon): boolean {
  const verbIndex = maskedText.search(lexicon.locationVerb);
  const subjectWords = listWords(
    removeDeterminer(maskedText.slice(0, verbIndex), lexicon),
  );
  return (
    verbIndex >= 0 &&
    subjectWords.length <= 1 &&
    (verbIndex === 0 ||
      startsWithPlace(maskedText, lexicon) ||
      lexicon.pronounSubjectPrefix.test(maskedText))
  );
}
