import type { Language } from '@hereabouts/contracts';
import { createKnowledgeBase } from '../../functions/src/questions/knowledgeBase';
import {
  buildArticle,
  buildMapFacts,
  buildPlaceSources,
  buildTypedPlace,
} from './narrationBuilders';

const CHURCHES: Record<Language, [name: string, definition: string]> = {
  en: ['High Church', 'High Church is a parish church in Millbrook.'],
  nb: ['Olavskapellet', 'Olavskapellet er en kirke i Lillevik.'],
  de: ['Annenkapelle', 'Die Annenkapelle ist eine Kirche in Mühlbach.'],
  fr: ['Sainte-Anne', 'Sainte-Anne est une église de Moulins.'],
  es: ['Santa Ana', 'Santa Ana es una iglesia de Molinos.'],
};

/** A church whose article has a definition, followed by `text`. */
export function createChurchBase(
  language: Language,
  text: string,
  tags: Record<string, string> = {},
) {
  const [name, definition] = CHURCHES[language];
  return createKnowledgeBase(
    buildPlaceSources({
      language,
      place: buildTypedPlace(name, 'church', language),
      article: buildArticle(`${definition} ${text}`, name),
      map: buildMapFacts(tags),
    }),
  );
}
