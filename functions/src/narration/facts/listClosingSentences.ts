import { LOCALE_TAGS } from '@hereabouts/contracts';
import type { PlaceSources } from '../../places/placeSources';
import { listSourceDocuments } from '../createScript';
import { TEMPLATES } from '../languages/templatesByLanguage';
import type { SourcedSentence } from '../script';

/**
 * Sentences about the sources themselves: the last resort of a place whose
 * facts and surroundings do not fill the minimum length.
 */
export function listClosingSentences(sources: PlaceSources): SourcedSentence[] {
  const { closing } = TEMPLATES[sources.language];
  const documents = listSourceDocuments(sources);
  const proseDocument = documents.find(
    ({ provider }) => provider === 'Wikipedia' || provider === 'Wikivoyage',
  );
  const source = proseDocument ?? documents[0];
  // Some wiki codes, such as `zh-min-nan`, are not valid language tags.
  const languageCode =
    /^[a-z]{2,3}(?=-|$)/.exec(source.language ?? '')?.[0] ?? 'und';
  const languageName = new Intl.DisplayNames(LOCALE_TAGS[sources.language], {
    type: 'language',
  }).of(languageCode);
  return [
    ...(proseDocument && languageName
      ? [closing.formatLink(source.provider, languageName)]
      : []),
    closing.apology,
    closing.formatInvitation(source.provider),
  ].map((text) => ({ text, source }));
}
