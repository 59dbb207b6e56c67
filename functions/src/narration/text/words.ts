/** The runs of letters in `text`. An apostrophe or a hyphen separates them. */
export function listWords(text: string): string[] {
  return text.match(/\p{L}+/gu) ?? [];
}

/** The voice says a number in its own language, also inside a foreign name. */
export function hasNumber(text: string): boolean {
  return /\d|\b[IVX]+(?![\p{L}'’])/u.test(text);
}
