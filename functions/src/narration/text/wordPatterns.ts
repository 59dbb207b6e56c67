/** Latin letters. A Unicode property in every entry is slow to compile. */
const LETTERS = 'a-zß-öø-ž';
const WORD_START = `(?<![${LETTERS}0-9])`;
/** An elided form such as `l'` ends at its apostrophe. */
const WORD_END = `(?:(?<=['’])|(?![${LETTERS}0-9]))`;

/** Splits a comma-separated list that may span several lines. */
export function parseWordList(wordList: string): string[] {
  return wordList.split(',').map((entry) => entry.trim().replace(/\s+/g, ' '));
}

function createAlternation(wordList: string): string {
  const alternatives = parseWordList(wordList).map((entry) =>
    entry
      .replaceAll('.', String.raw`\.`)
      .replaceAll("'", "['’]")
      .replaceAll('*', `[${LETTERS}]{0,30}`)
      .replaceAll('#', String.raw`\d{1,4}`),
  );
  return `(?:${alternatives.join('|')})${WORD_END}`;
}

/**
 * Matches any entry of the comma-separated `wordList` as whole words, ignoring
 * case. In an entry, `*` stands for any letters and `#` for a number.
 */
export function createWordPattern(wordList: string): RegExp {
  return new RegExp(WORD_START + createAlternation(wordList), 'iu');
}

/** Like `createWordPattern`, but matches only at the start of a text. */
export function createPrefixPattern(wordList: string): RegExp {
  return new RegExp(`^${createAlternation(wordList)}`, 'iu');
}
