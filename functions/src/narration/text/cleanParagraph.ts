const OPENING_BRACKETS: Record<string, string> = { ')': '(', ']': '[' };

/**
 * Removes every balanced pair of brackets with its content and the space
 * before it. An unbalanced bracket stays, so that its sentence is rejected.
 */
export function removeBracketedText(text: string): string {
  const characters: string[] = [];
  const openIndexes: number[] = [];
  for (const character of text) {
    const openIndex = openIndexes.at(-1);
    if (
      openIndex !== undefined &&
      characters[openIndex] === OPENING_BRACKETS[character]
    ) {
      openIndexes.pop();
      characters.length =
        characters[openIndex - 1] === ' ' ? openIndex - 1 : openIndex;
      continue;
    }
    if (character === '(' || character === '[') {
      openIndexes.push(characters.length);
    }
    characters.push(character);
  }
  return characters.join('');
}

/** The page number that a removed footnote leaves behind: `built.: 12–14`. */
const PAGE_REFERENCE = /(?<=[.,])(?: ?: ?\d{1,4}(?:[–-]\d{1,4})?){1,5}(?= |$)/g;
/** Extracts omit the space between some sentences: `in 1850.The tower`. */
const MISSING_SPACE = /(?<=(?:\p{Ll}{3}|\d{4})[.!?])(?=\p{Lu}[\p{Ll}'’])/gu;
const MISSING_SPACE_AFTER_COMMA = /(?<=\p{L}{2},)(?=\p{L}{2})/gu;
/** An editor's slip: `in the town of town of Millbrook`. */
const REPEATED_WORD_PAIR =
  /(?<= )((\p{Ll}{1,20}) (?!\2 )\p{L}{1,20}) \1(?!\p{L})/gu;
/** A removed audio link leaves a space after a name: `The Louvre , or`. */
const SPACE_AFTER_NAME = /(?<=\p{Lu}\p{L}{0,30}) (?=[,.])/gu;
/** An extract turns small capitals into lowercase: `siglo xix`, `xixe siècle`. */
const LOWERCASE_CENTURY =
  /(?<=\bsiglos? (?:[ivx]{1,5} (?:y|al?) )?)[ivx]{1,5}(?!\p{L})|(?<= )[ivx]{1,5}(?=er? (?:(?:et|au) [ivx]{1,5}e )?siècle)/gu;

/** Removes what a narrator would not read aloud from one line of an extract. */
export function cleanParagraph(paragraph: string): string {
  const normalizedText = paragraph
    .replace(/(?!\s)\p{C}/gu, '')
    .replace(/\s+/g, ' ');
  return removeBracketedText(normalizedText)
    .normalize('NFC')
    .replace(PAGE_REFERENCE, '')
    .replace(MISSING_SPACE, ' ')
    .replace(MISSING_SPACE_AFTER_COMMA, ' ')
    .replace(REPEATED_WORD_PAIR, '$1')
    .replace(SPACE_AFTER_NAME, '')
    .replace(LOWERCASE_CENTURY, (numeral) => numeral.toUpperCase())
    .replace(/,(?=[,.;])/g, '')
    .replace(/ {2,}/g, ' ')
    .trim();
}
