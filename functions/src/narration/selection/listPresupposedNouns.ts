import type { Language } from '@hereabouts/contracts';
import { LEXICONS } from '../languages/lexicons';
import { createWordPattern } from '../text/wordPatterns';
import { hasComplement } from './placeMentions';

const definiteNounPatterns = new Map<Language, RegExp>();

function getDefiniteNounPattern(language: Language): RegExp {
  const { introducedNouns, listDefiniteForms } = LEXICONS[language];
  const pattern =
    definiteNounPatterns.get(language) ??
    new RegExp(
      createWordPattern(introducedNouns.map(listDefiniteForms).join()),
      'giu',
    );
  definiteNounPatterns.set(language, pattern);
  return pattern;
}

/**
 * The stems of the nouns that `maskedText` treats as known: `the abbey`, but
 * not `the abbey of Cluny`. Norwegian replaces the last letter with a suffix.
 */
export function listPresupposedNouns(
  maskedText: string,
  language: Language,
): string[] {
  const stems = LEXICONS[language].introducedNouns.map((noun) =>
    noun.replace(/e$/, ''),
  );
  return [...maskedText.matchAll(getDefiniteNounPattern(language))]
    .filter(
      ({ 0: phrase, index }) =>
        !hasComplement(maskedText, index + phrase.length),
    )
    .flatMap(
      ([phrase]) =>
        stems.find((stem) => phrase.toLowerCase().includes(stem)) ?? [],
    );
}
