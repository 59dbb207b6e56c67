import { LEXICONS } from '../../narration/languages/lexicons';
import type { PlaceSources } from '../../places/placeSources';
import { MATCHERS } from '../languages/matchers';
import { listPlaceStems } from '../placeWords';
import type { Subject } from './passage';

/** The main clause starts a sentence, or follows one introductory phrase. */
const MAX_CLAUSE_COUNT = 2;
/** The longest opening before an inverted subject: `Im Jahr 1894 wurde`. */
const MAX_OPENING_WORD_COUNT = 5;

/** `avenue` in `The Mall is an avenue in London`, unless an adjective obscures it. */
function findDefiningNoun({
  article,
  language,
}: PlaceSources): string | undefined {
  const matcher = MATCHERS[language];
  const [firstParagraph] = (article?.extract ?? '').split('\n', 1);
  const match = matcher.findPhrase(
    matcher.listWords(firstParagraph),
    matcher.vocabulary.definitionPhrases,
  );
  const [noun, nextWord] = matcher.listWords(
    match?.input.slice(match.index + match[0].length) ?? '',
  );
  return matcher.isStopWord(nextWord) ? noun : undefined;
}

/** Creates a function that finds what a sentence about the place is about. */
export function createSubjectDetector(
  sources: PlaceSources,
): (text: string, previousSubject: Subject) => Subject {
  const matcher = MATCHERS[sources.language];
  const { vocabulary } = matcher;
  const { finiteVerb } = LEXICONS[sources.language];
  const placeStems = listPlaceStems(sources);
  const definingNoun = findDefiningNoun(sources);
  if (definingNoun) {
    placeStems.add(vocabulary.stemWord(definingNoun));
  }
  const isPlaceWord = (word: string): boolean =>
    !matcher.isStopWord(word) &&
    (placeStems.has(vocabulary.stemWord(word)) ||
      matcher.hasPhrase([word], vocabulary.aspectNouns));
  const isComplement = (word: string): boolean =>
    matcher.hasPhrase([word], vocabulary.complementWords);
  const canPrecedeSubject = (word: string): boolean =>
    /^\d+$/.test(word) || (vocabulary.hasInversion && finiteVerb.test(word));

  function hasPlaceSubject(clause: string): boolean {
    const words = matcher
      .listWords(clause)
      .filter(
        (word) => !matcher.hasPhrase([word], vocabulary.subjectModifiers),
      );
    const startIndex = words
      .slice(0, MAX_OPENING_WORD_COUNT + 1)
      .findIndex(isPlaceWord);
    if (
      startIndex < 0 ||
      (startIndex > 0 && !canPrecedeSubject(words[startIndex - 1]))
    ) {
      return false;
    }
    const endIndex = words.findIndex(
      (word, index) =>
        index > startIndex && !isPlaceWord(word) && !isComplement(word),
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

  return (text, previousSubject) => {
    const clauses = text
      .replace(vocabulary.subjectAttribute ?? '', '')
      .split(', ')
      .slice(0, MAX_CLAUSE_COUNT);
    if (clauses.some(hasPlaceSubject)) {
      return 'place';
    }
    const hasPrefix = (wordList: string): boolean =>
      clauses.some((clause) =>
        matcher.startsWithPhrase(matcher.listWords(clause), wordList),
      );
    if (previousSubject === 'place' && hasPrefix(vocabulary.subjectPronouns)) {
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
