import { normalizeText, type Language } from '@hereabouts/contracts';
import { LEXICONS } from '../../narration/languages/lexicons';
import { parseWordList } from '../../narration/text/wordPatterns';
import { getMonthName } from '../visit/calendarNames';
import { germanVocabulary } from './de';
import { englishVocabulary } from './en';
import { spanishVocabulary } from './es';
import { frenchVocabulary } from './fr';
import { norwegianVocabulary } from './nb';
import type { Cue, Vocabulary, WordList } from './vocabulary';

/** A shorter stem occurs inside unrelated words. */
const MIN_WORD_PART_LENGTH = 5;
/** The shortest noun that ends a compound: `Turm` in `Kirchturm`. */
export const MIN_HEAD_LENGTH = 4;
/** The shortest word that starts a compound. `Sturm` is no `Turm`. */
const MIN_MODIFIER_LENGTH = 3;

/** Applies a vocabulary to text. All methods but `listWords` take its output. */
export class Matcher {
  /** Bounded, because the keys come from the vocabulary only. */
  private readonly patterns = new Map<WordList, RegExp>();
  private readonly stopWords: Set<string>;
  private readonly placeNounStems: Set<string>;
  private readonly monthNames: string[];
  private readonly synonymStems: string[][];
  private readonly narrowerStems: Map<string, string[]>;

  constructor(
    readonly vocabulary: Vocabulary,
    language: Language,
  ) {
    const { structureNouns, openPlaceNouns } = LEXICONS[language];
    this.stopWords = new Set(this.listWords(vocabulary.stopWords.join(' ')));
    const listStems = (text: string): string[] =>
      this.listWords(text).map(vocabulary.stemWord);
    this.placeNounStems = new Set(
      [...structureNouns, ...openPlaceNouns].flatMap(listStems),
    );
    this.monthNames = Array.from({ length: 12 }, (_, index) =>
      getMonthName(index, language),
    ).flatMap((name) => this.listWords(name));
    this.synonymStems = vocabulary.synonyms.map(listStems);
    this.narrowerStems = new Map(
      Object.entries(vocabulary.narrowerWords).map(([word, wordList]) => [
        listStems(word)[0],
        listStems(wordList),
      ]),
    );
  }

  /** The words of `text`, without case, accents or punctuation. */
  listWords(text: string): string[] {
    const { transliteration } = this.vocabulary;
    return normalizeText(text)
      .split(' ')
      .filter((word) => word !== '')
      .map((word) =>
        transliteration ? word.replace(transliteration, '') : word,
      );
  }

  isStopWord(word: string): boolean {
    return this.stopWords.has(word);
  }

  /** Whether `word` names a kind of place, such as `church` or `square`. */
  isPlaceNoun(word: string): boolean {
    return this.placeNounStems.has(this.vocabulary.stemWord(word));
  }

  isMonthName(word: string): boolean {
    return this.monthNames.includes(word);
  }

  /** The first match of `wordList`, and the longest at that index. */
  findPhrase(
    words: readonly string[],
    wordList: WordList,
  ): RegExpExecArray | null {
    return this.getPattern(wordList).exec(words.join(' '));
  }

  hasPhrase(words: readonly string[], wordList?: WordList): boolean {
    return wordList !== undefined && this.findPhrase(words, wordList) !== null;
  }

  startsWithPhrase(words: readonly string[], wordList: WordList): boolean {
    return this.findPhrase(words, wordList)?.index === 0;
  }

  /** Replaces every match of `wordList` with the words of `replacement`. */
  replacePhrases(
    words: readonly string[],
    wordList: WordList,
    replacement: string,
  ): string[] {
    return words
      .join(' ')
      .split(this.getPattern(wordList))
      .join(this.listWords(replacement).join(' '))
      .split(' ')
      .filter((word) => word !== '');
  }

  /** The number of words that match `cue`, or 0 if one of its lists is unmet. */
  countCueWords(words: readonly string[], cue: Cue): number {
    const phrases = cue
      .split('&')
      .map((wordList) => this.findPhrase(words, wordList)?.[0]);
    return phrases.includes(undefined)
      ? 0
      : phrases.join(' ').split(' ').length;
  }

  /** The stem of `word`, then those of its root, synonyms and narrower words. */
  listSynonymStems(word: string): string[] {
    const { stemWord, participle } = this.vocabulary;
    const stem = stemWord(word);
    const root = participle?.exec(word)?.slice(1).join('') ?? stem;
    const groups = this.synonymStems.filter((group) => group.includes(stem));
    return [
      ...new Set([
        stem,
        root,
        ...groups.flat(),
        ...(this.narrowerStems.get(stem) ?? []),
      ]),
    ];
  }

  /** The indexes of the forms, compounds and synonyms of `keyword` in `words`. */
  listKeywordIndexes(words: readonly string[], keyword: string): number[] {
    const { stemWord, hasCompounds } = this.vocabulary;
    const stems = this.listSynonymStems(keyword);
    const wordParts = stems.filter(
      (stem) => stem.length >= MIN_WORD_PART_LENGTH,
    );
    const heads = stems.filter(
      (stem) => hasCompounds && stem.length >= MIN_HEAD_LENGTH,
    );
    return words.flatMap((word, index) =>
      stems.includes(stemWord(word)) ||
      heads.some((head) =>
        stemWord(word).slice(MIN_MODIFIER_LENGTH).endsWith(head),
      ) ||
      wordParts.some((part) =>
        hasCompounds ? word.includes(part) : word.startsWith(part),
      )
        ? [index]
        : [],
    );
  }

  private getPattern(wordList: WordList): RegExp {
    const pattern = this.patterns.get(wordList) ?? this.createPattern(wordList);
    this.patterns.set(wordList, pattern);
    return pattern;
  }

  /** Normalized text needs no Unicode case folding, which is slow to compile. */
  private createPattern(wordList: WordList): RegExp {
    const alternatives = parseWordList(wordList)
      .map((entry) =>
        entry.replace(/[\p{L}'-]+/gu, (word) => this.listWords(word).join(' ')),
      )
      .sort((first, second) => second.length - first.length)
      .map((entry) =>
        entry
          .replaceAll('*', '[a-z]*')
          .replaceAll('#', '[0-9]+')
          .replaceAll('…', '.+'),
      );
    return new RegExp(String.raw`\b(?:${alternatives.join('|')})\b`);
  }
}

export const MATCHERS: Record<Language, Matcher> = {
  en: new Matcher(englishVocabulary, 'en'),
  nb: new Matcher(norwegianVocabulary, 'nb'),
  de: new Matcher(germanVocabulary, 'de'),
  fr: new Matcher(frenchVocabulary, 'fr'),
  es: new Matcher(spanishVocabulary, 'es'),
};
