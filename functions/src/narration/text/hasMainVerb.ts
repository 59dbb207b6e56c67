import type { Lexicon } from '../languages/lexicon';

/** Whether `text` has a frequent finite verb outside its relative clauses. */
export function hasMainVerb(text: string, lexicon: Lexicon): boolean {
  return text
    .split(', ')
    .some((clause) =>
      lexicon.finiteVerb.test(clause.split(lexicon.relativePronoun)[0]),
    );
}
