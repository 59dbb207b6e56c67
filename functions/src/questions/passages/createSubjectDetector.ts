import { LEXICONS } from '../../narration/languages/lexicons';
import type { PlaceSources } from '../../places/placeSources';
import { MATCHERS } from '../languages/matchers';
import { isPlaceWord } from '../placeWords';
import type { Subject } from './passage';

/** The main clause starts a sentence, or follows one introductory phrase. */
const MAX_CLAUSE_COUNT = 2;
/** The longest opening before an inverted subject: `Im Jahr 1894 wurde`. */
const MAX_OPENING_WORD_COUNT = 5;

/** Creates a function that finds what a sentence about the place is about. */
export function createSubjectDetector(
  sources: PlaceSources,
): (text: string, previousSubject: Subject) => Subject {
  const matcher = MATCHERS[sources.language];
  const { vocabulary } = matcher;
  const { finiteVerb } = LEXICONS[sources.language];
  const isSubjectWord = (word: string): boolean =>
    !matcher.isStopWord(word) &&
    (isPlaceWord(word, sources) ||
      matcher.hasPhrase([word], vocabulary.aspectNouns));
  const isComplement = (word: string): boolean =>
    matcher.hasPhrase([word], vocabulary.complementWords);
  const isNumber = (word: string): boolean => /^\d+$/.test(word);
  const listClauseWords = (clause: string): string[] =>
    matcher.replacePhrases(
      matcher.listWords(clause),
      vocabulary.presentAdverbs,
      '',
    );
  const canPrecedeSubject = (word: string): boolean =>
    isNumber(word) || (vocabulary.hasInversion && finiteVerb.test(word));

  function hasPlaceSubject(clause: string): boolean {
    const words = listClauseWords(clause).filter(
      (word) => !matcher.hasPhrase([word], vocabulary.subjectModifiers),
    );
    const startIndex = words
      .slice(0, MAX_OPENING_WORD_COUNT + 1)
      .findIndex(isSubjectWord);
    if (
      startIndex < 0 ||
      (startIndex > 0 &&
        (!canPrecedeSubject(words[startIndex - 1]) ||
          matcher.hasPhrase(
            words.slice(0, startIndex + 1),
            vocabulary.falseSubjects,
          )))
    ) {
      return false;
    }
    const endIndex = words.findIndex(
      (word, index) =>
        index > startIndex && !isSubjectWord(word) && !isComplement(word),
    );
    // `The church of the abbey` and `Saint Paul` are not Saint Peter's Church.
    const capitalizedWords = matcher.listWords(
      clause.match(/\p{Lu}\p{L}+/gu)?.join(' ') ?? '',
    );
    return (
      endIndex < 0 ||
      !(
        isComplement(words[endIndex - 1]) ||
        capitalizedWords.includes(words[endIndex])
      )
    );
  }

  function hasPronounSubject(clause: string): boolean {
    const words = listClauseWords(clause);
    const openingWordCount =
      words.slice(0, MAX_OPENING_WORD_COUNT).findIndex(isNumber) + 1;
    return [words, words.slice(openingWordCount)].some((mainWords) =>
      matcher.startsWithPhrase(mainWords, vocabulary.subjectPronouns),
    );
  }

  return (text, previousSubject) => {
    const clauses = text
      .replace(vocabulary.subjectAttribute ?? '', '')
      .split(', ')
      .slice(0, MAX_CLAUSE_COUNT);
    if (clauses.some(hasPlaceSubject)) {
      return 'place';
    }
    if (previousSubject === 'place' && clauses.some(hasPronounSubject)) {
      return 'place';
    }
    const words = matcher.listWords(text);
    if (
      ['place', 'part'].includes(previousSubject) &&
      matcher.startsWithPhrase(words, vocabulary.possessivePronouns)
    ) {
      return 'part';
    }
    return matcher.startsWithPhrase(words, vocabulary.anaphors)
      ? 'unresolved'
      : 'other';
  };
}
