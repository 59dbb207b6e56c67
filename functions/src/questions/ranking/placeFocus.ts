import type { KnowledgeBase } from '../knowledgeBase';
import type { ParsedQuestion } from '../parseQuestion';
import type { Passage } from '../passages/passage';
import { isPlaceWord } from '../placeWords';

/** Whether the place is the subject of the keywords: `Did it ever burn?` */
export function asksAboutPlace(
  { words, keywords }: ParsedQuestion,
  { matcher }: KnowledgeBase,
): boolean {
  const { fillerWords, questionSubjects } = matcher.vocabulary;
  const openingWords = words
    .slice(0, words.indexOf(keywords[0]))
    .filter((word) => !matcher.hasPhrase([word], fillerWords));
  return matcher.hasPhrase(openingWords, questionSubjects);
}

/** `The spire weighs 750 tonnes` has the keyword, but not for the place. */
export function isAboutPlace(
  { subject, text, words, headings }: Passage,
  { matcher, sources }: KnowledgeBase,
): boolean {
  const hasOwnNoun = words.some(
    (word) => isPlaceWord(word, sources) && matcher.isPlaceNoun(word),
  );
  return (
    ['place', 'part'].includes(subject) ||
    text.includes(sources.place.name) ||
    // Under a heading, the noun is mostly a location: `near the arch`.
    (headings.length === 0 && hasOwnNoun)
  );
}
