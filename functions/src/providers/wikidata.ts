import { LANGUAGES, type Language } from '@hereabouts/contracts';
import { z } from 'zod';
import type { Dependencies } from '../core/dependencies';
import { fetchJson, ProviderError } from './httpClient';
import { getApiUrl } from './mediaWiki';
import { claimSchema, parseClaims, type ClaimValue } from './wikidataClaims';

export type LocalizedTexts = Partial<Record<Language, string>>;

export interface Item {
  /** Differs from the requested id when that item was merged into this one. */
  id: string;
  revisionId?: number;
  /** Without language fallback. */
  labels: LocalizedTexts;
  /** With language fallback, so valid for proper names only. */
  names: LocalizedTexts;
  descriptions: LocalizedTexts;
  /** Wikipedia titles by wiki code. */
  articleTitles: Record<string, string>;
  /** Wikivoyage titles by wiki code. */
  guideTitles: Record<string, string>;
  /** By property id. A property without a usable value is absent. */
  claims: Partial<Record<string, ClaimValue[]>>;
}

/** Wikibase serializes some empty maps as arrays. */
function createMapSchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<Record<string, Value>> {
  return z
    .union([
      z.record(z.string(), valueSchema),
      z.tuple([]).transform(() => ({})),
    ])
    .default({});
}

const termsSchema = createMapSchema(
  z.object({ value: z.string(), language: z.string() }),
);

const entitySchema = z.object({
  id: z.string(),
  missing: z.unknown().optional(),
  lastrevid: z.number().optional(),
  labels: termsSchema,
  descriptions: termsSchema,
  sitelinks: createMapSchema(z.object({ title: z.string() })),
  claims: createMapSchema(z.array(claimSchema)),
});
type Entity = z.infer<typeof entitySchema>;

const replySchema = z.union([
  z.object({
    error: z.object({ code: z.string(), id: z.string().optional() }),
  }),
  z.object({ entities: z.record(z.string(), entitySchema) }),
]);

export function isItemId(text: string): boolean {
  return /^Q[1-9]\d{0,8}$/.test(text);
}

function selectTerms(
  terms: Entity['labels'],
  allowsFallback: boolean,
): LocalizedTexts {
  return Object.fromEntries(
    LANGUAGES.flatMap((language) => {
      const term = terms[language];
      return term && (allowsFallback || term.language === language)
        ? [[language, term.value]]
        : [];
    }),
  );
}

/** `sitePattern` captures the wiki code, and excludes sites such as `commonswiki`. */
function selectTitles(
  { sitelinks }: Entity,
  sitePattern: RegExp,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(sitelinks).flatMap(([siteId, { title }]) => {
      const wikiCode = sitePattern.exec(siteId)?.[1];
      return wikiCode ? [[wikiCode, title]] : [];
    }),
  );
}

function convertEntity(entity: Entity, propertyIds: readonly string[]): Item {
  return {
    id: entity.id,
    revisionId: entity.lastrevid,
    labels: selectTerms(entity.labels, false),
    names: selectTerms(entity.labels, true),
    descriptions: selectTerms(entity.descriptions, false),
    articleTitles: selectTitles(entity, /^([a-z]{2,3})wiki$/),
    guideTitles: selectTitles(entity, /^([a-z]{2,3})wikivoyage$/),
    claims: Object.fromEntries(
      propertyIds
        .map((propertyId) => [
          propertyId,
          parseClaims(entity.claims[propertyId] ?? []),
        ])
        .filter(([, values]) => values.length > 0),
    ),
  };
}

/**
 * Returns existing items by requested id, for at most 50 `ids`. Empty
 * `propertyIds` skips the claims, which are most of an entity's size.
 */
export async function fetchItems(
  dependencies: Dependencies,
  ids: string[],
  propertyIds: readonly string[],
): Promise<Map<string, Item>> {
  const validIds = ids.filter(isItemId);
  if (validIds.length === 0) {
    return new Map();
  }
  const url = getApiUrl(
    dependencies,
    { project: 'wikidata' },
    {
      action: 'wbgetentities',
      ids: validIds.join('|'),
      props:
        propertyIds.length > 0
          ? 'info|labels|descriptions|claims|sitelinks'
          : 'labels|sitelinks',
      languages: LANGUAGES.join('|'),
      languagefallback: '1',
    },
  );
  const reply = await fetchJson(
    dependencies,
    { provider: 'wikidata', url },
    replySchema,
  );
  if ('entities' in reply) {
    return new Map(
      Object.entries(reply.entities)
        .filter(([, entity]) => entity.missing === undefined)
        .map(([id, entity]) => [id, convertEntity(entity, propertyIds)]),
    );
  }
  // One unassigned id fails the whole batch.
  const remainingIds = validIds.filter((id) => id !== reply.error.id);
  if (
    reply.error.code === 'no-such-entity' &&
    remainingIds.length < validIds.length
  ) {
    return fetchItems(dependencies, remainingIds, propertyIds);
  }
  throw new ProviderError('wikidata', `API error ${reply.error.code}`);
}
