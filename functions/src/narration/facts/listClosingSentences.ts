import {
  LOCALE_TAGS,
  type Language,
  type PlaceCategory,
} from '@hereabouts/contracts';
import type { PlaceSources, SourceDocument } from '../../places/placeSources';
import { listSourceDocuments } from '../createScript';
import type { FarewellKind } from '../languages/templates';
import { TEMPLATES } from '../languages/templatesByLanguage';
import type { SourcedSentence } from '../script';
import { selectVariant } from '../selectVariant';

const FAREWELL_KINDS: Partial<Record<PlaceCategory, FarewellKind>> = {
  worship: 'building',
  castle: 'building',
  building: 'building',
  memorial: 'artwork',
  artwork: 'artwork',
};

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

/** Selects a wording of each sentence, with the link to any prose at `linkIndex`. */
function createSentences(
  sources: PlaceSources,
  variantLists: readonly string[][],
  linkIndex: number,
): SourcedSentence[] {
  const documents = listSourceDocuments(sources);
  const source = documents.find(isProse) ?? documents[0];
  return [
    ...variantLists.slice(0, linkIndex),
    ...(isProse(source) ? [formatLinks(source, sources.language)] : []),
    ...variantLists.slice(linkIndex),
  ].map((variants, index) => ({
    text: selectVariant(variants, `${sources.place.id}/${index}`),
    source,
  }));
}

/** Sentences about the sources that fill an answer, the most useful first. */
export function listClosingSentences(sources: PlaceSources): SourcedSentence[] {
  const { apologies, invitations } = TEMPLATES[sources.language].closing;
  return createSentences(sources, [apologies, invitations], 0);
}

/** The last resort of an episode that its facts and surroundings do not fill. */
export function listPaddingSentences(sources: PlaceSources): SourcedSentence[] {
  const { farewells, explanations } = TEMPLATES[sources.language].closing;
  const kind = FAREWELL_KINDS[sources.place.category] ?? 'other';
  return createSentences(sources, [farewells[kind], explanations], 1);
}
