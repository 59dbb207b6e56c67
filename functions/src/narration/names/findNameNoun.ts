import type { Language } from '@hereabouts/contracts';
import type { Gender } from '../../places/placeTypes';
import { germanNameNouns } from '../languages/de/nameNouns';
import { spanishNameNouns } from '../languages/es/nameNouns';
import { frenchNameNouns } from '../languages/fr/nameNouns';

/** The common noun that decides a name's article: `Pont` in `Pont Neuf`. */
export interface NameNoun {
  language: Language;
  gender: Gender;
}

export const LEADING_ARTICLE =
  /^((the|der|die|das|am|an|im|zum|zur|le|la|les|el|los|las) |l['’])/i;

function matchNoun(
  text: string,
  language: Language,
  nouns: readonly [Gender, RegExp][],
): NameNoun | undefined {
  const match = nouns.find(([, pattern]) => pattern.test(text));
  return match && { language, gender: match[0] };
}

/** A German noun ends a compound, and precedes any preposition or subtitle. */
function findGermanNoun(name: string): NameNoun | undefined {
  return name
    .split(/ (?:\p{Ll}|D(?:er|ie|as) )/u)[0]
    .split(' ')
    .map((word) =>
      matchNoun(word.slice(word.lastIndexOf('-') + 1), 'de', germanNameNouns),
    )
    .find((noun) => noun !== undefined);
}

/** French and Spanish say `la Alexanderplatz`, after `place` and `plaza`. */
export function getRomanceGender(name: string, { gender }: NameNoun): Gender {
  return gender === 'masculine' && /^(\p{Lu}\S* )*\S*[Pp]latz$/u.test(name)
    ? 'feminine'
    : gender;
}

/** Returns undefined for a name that takes no article, or an unknown one. */
export function findNameNoun(name: string): NameNoun | undefined {
  if (LEADING_ARTICLE.test(name)) {
    return undefined;
  }
  const romanceName = name.replace(/^(gran|grande?|real) (?!vía)/i, '');
  return (
    matchNoun(romanceName, 'fr', frenchNameNouns) ??
    matchNoun(romanceName, 'es', spanishNameNouns) ??
    findGermanNoun(name)
  );
}
