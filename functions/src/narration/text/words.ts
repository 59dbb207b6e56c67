/** The runs of letters in `text`. An apostrophe or a hyphen separates them. */
export function listWords(text: string): string[] {
  return text.match(/\p{L}+/gu) ?? [];
}
