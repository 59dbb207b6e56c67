import type { WikidataEntity, WikidataTerms } from '../dataset';
import { MediaWikiError, type ApiCall } from './ApiCall';
import { filterByKeys } from './wiki';

interface EntityOptions {
  properties?: string[];
  languages?: string[];
  siteIds?: string[];
  hasLanguageFallback: boolean;
}

function selectTerms(
  terms: WikidataTerms,
  { languages, hasLanguageFallback }: EntityOptions,
): object {
  if (!languages || !hasLanguageFallback) {
    return filterByKeys(terms, languages);
  }
  const fallback = terms.mul ?? terms.en;
  return Object.fromEntries(
    languages.map((language) => [
      language,
      terms[language] ??
        (fallback && { ...fallback, 'for-language': language }),
    ]),
  );
}

function formatEntity(entity: WikidataEntity, options: EntityOptions): object {
  const {
    type,
    id,
    lastrevid = 1,
    labels,
    descriptions = {},
    claims = {},
    sitelinks,
  } = entity;
  const hasInfo = options.properties?.includes('info') ?? true;
  const parts = {
    labels: selectTerms(labels, options),
    descriptions: selectTerms(descriptions, options),
    claims,
    sitelinks: filterByKeys(sitelinks, options.siteIds),
  };
  return {
    type,
    id,
    ...(hasInfo && { lastrevid }),
    ...filterByKeys(parts, options.properties),
  };
}

/** Answers `action=wbgetentities`. */
export function getEntities(entities: WikidataEntity[], call: ApiCall): object {
  const ids = call.getList('ids') ?? [];
  if (ids.length === 0) {
    throw new MediaWikiError(
      'param-missing',
      'The "ids" parameter must be set.',
    );
  }
  const malformedId = ids.find((id) => !/^Q[1-9]\d*$/.test(id));
  if (malformedId) {
    throw new MediaWikiError(
      'no-such-entity',
      `Could not find such an entity. (Invalid id: ${malformedId})`,
      { id: malformedId },
    );
  }
  const options = {
    properties: call.getList('props'),
    languages: call.getList('languages'),
    siteIds: call.getList('sitefilter'),
    hasLanguageFallback: call.hasFlag('languagefallback'),
  };
  const entries = ids.map((id) => {
    const entity = entities.find((candidate) => candidate.id === id);
    return [id, entity ? formatEntity(entity, options) : { id, missing: '' }];
  });
  return { entities: Object.fromEntries(entries), success: 1 };
}
