import { normalizeText, type Language } from '@hereabouts/contracts';
import { parseWordList } from '../../narration/text/wordPatterns';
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

/** Applies a vocabulary to text. All methods but `listWords` take its output. */
export class Matcher {
  /** Bounded, because the keys come from the vocabulary only. */
  private readonly patterns = new Map<WordList, RegExp>();
  private readonly stopWords: Set<string>;
  private readonly synonymStems: string[][];

  constructor(readonly vocabulary: Vocabulary) {
    this.stopWords = new Set(this.listWords(vocabulary.stopWords.join(' ')));
    this.synonymStems = vocabulary.synonyms.map((group) =>
      this.listWords(group).map(vocabulary.stemWord),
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

  /** The number of words that match `cue`, or 0 if one of its lists is unmet. */
  countCueWords(words: readonly string[], cue: Cue): number {
    const phrases = cue
      .split('&')
      .map((wordList) => this.findPhrase(words, wordList)?.[0]);
    return phrases.includes(undefined)
      ? 0
      : phrases.join(' ').split(' ').length;
  }

  /** The stem of `word`, then those of its synonyms. */
  listSynonymStems(word: string): string[] {
    const stem = this.vocabulary.stemWord(word);
    const groups = this.synonymStems.filter((group) => group.includes(stem));
    return [...new Set([stem, ...groups.flat()])];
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
      heads.some((head) => stemWord(word).endsWith(head)) ||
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
        entry.replaceAll('*', '[a-z]*').replaceAll('#', '[0-9]+'),
      );
    return new RegExp(String.raw`\b(?:${alternatives.join('|')})\b`);
  }
}

export const MATCHERS: Record<Language, Matcher> = {
  en: new Matcher(englishVocabulary),
  nb: new Matcher(norwegianVocabulary),
  de: new Matcher(germanVocabulary),
  fr: new Matcher(frenchVocabulary),
  es: new Matcher(spanishVocabulary),
};
