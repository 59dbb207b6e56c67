import { LOCALE_TAGS, type Language } from '@hereabouts/contracts';
import type { PlaceSources, SourceDocument } from '../../places/placeSources';
import { listSourceDocuments } from '../createScript';
import { TEMPLATES } from '../languages/templatesByLanguage';
import type { SourcedSentence } from '../script';
import { selectVariant } from '../selectVariant';

function isProse({ provider }: SourceDocument): boolean {
  return provider === 'Wikipedia' || provider === 'Wikivoyage';
}

function formatLinks(source: SourceDocument, language: Language): string[] {
  const { closing } = TEMPLATES[language];
  // Some wiki codes, such as `zh-min-nan`, are not valid language tags.
  const languageCode = /^[a-z]{2,3}(?=-|$)/.exec(source.language ?? '')?.[0];
  const languageName =
    languageCode &&
    languageCode !== language &&
    new Intl.DisplayNames(LOCALE_TAGS[language], {
      type: 'language',
      fallback: 'none',
    }).of(languageCode);
  return languageName
    ? closing.formatForeignLinks(source.provider, languageName)
    : closing.formatLinks(source.provider);
}

/** Sentences about the sources themselves, starting with the most useful. */
export function listClosingSentences(sources: PlaceSources): SourcedSentence[] {
  const { place, language } = sources;
  const { closing } = TEMPLATES[language];
  const documents = listSourceDocuments(sources);
  const source = documents.find(isProse) ?? documents[0];
  return [
    ...(isProse(source) ? [formatLinks(source, language)] : []),
    closing.apologies,
    closing.invitations,
  ].map((variants, index) => ({
    text: selectVariant(variants, `${place.id}/${index}`),
    source,
  }));
}

/** The last resort of an episode that its facts and surroundings do not fill. */
export function listPaddingSentences(sources: PlaceSources): SourcedSentence[] {
  const sentences = listClosingSentences(sources);
  const { farewells } = TEMPLATES[sources.language].closing;
  return [
    {
      text: selectVariant(farewells, sources.place.id),
      source: sentences[0].source,
    },
    ...sentences,
  ];
}
