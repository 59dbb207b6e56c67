import type { Language } from '@hereabouts/contracts';
import { germanLexicon } from './de/lexicon';
import { englishLexicon } from './en/lexicon';
import { spanishLexicon } from './es/lexicon';
import { frenchLexicon } from './fr/lexicon';
import type { Lexicon } from './lexicon';
import { norwegianLexicon } from './nb/lexicon';

export const LEXICONS: Record<Language, Lexicon> = {
  en: englishLexicon,
  nb: norwegianLexicon,
  de: germanLexicon,
  fr: frenchLexicon,
  es: spanishLexicon,
};
