import type { Tags } from '../../providers/overpass';
import { isItemId } from '../../providers/wikidata';
import type { Article } from '../../providers/wikipedia';

export interface ElementLinks {
  wikidataId?: string;
  article?: Article;
}

/** Mappers sometimes repeat the link of one of these in the element's own tag. */
const RELATED_PREFIXES = ['brand:', 'network:', 'subject:'];

/** The wiki code becomes a host name. A `#section` link is to a broader article. */
const WIKIPEDIA_TAG_PATTERN = /^([a-z]{2,3}):([^#|<>[\]{}]+)$/;

const languageNames = new Intl.DisplayNames('en', {
  type: 'language',
  fallback: 'none',
});

function parseWikipediaTag(value: string): Article | undefined {
  const [, code, title] = WIKIPEDIA_TAG_PATTERN.exec(value) ?? [];
  if (!code || !languageNames.of(code)) {
    return undefined;
  }
  return {
    wikiCode: code === 'nb' ? 'no' : code,
    title: title.replaceAll('_', ' ').trim(),
  };
}

/** Reads `{prefix}wikidata`, `{prefix}wikipedia` and the legacy `wikipedia:{code}`. */
export function parseLinks(tags: Tags, prefix: string): ElementLinks {
  const wikidataId = tags[`${prefix}wikidata`]?.split(';')[0].trim() ?? '';
  const legacyPrefix = `${prefix}wikipedia:`;
  const legacyKey = Object.keys(tags).find((key) =>
    key.startsWith(legacyPrefix),
  );
  const legacyValue =
    legacyKey && `${legacyKey.slice(legacyPrefix.length)}:${tags[legacyKey]}`;
  return {
    wikidataId: isItemId(wikidataId) ? wikidataId : undefined,
    article: parseWikipediaTag(tags[`${prefix}wikipedia`] ?? legacyValue ?? ''),
  };
}

/** The links that claim to describe the element itself. */
export function getOwnLinks(tags: Tags): ElementLinks {
  const repeatsRelatedLink = ['wikidata', 'wikipedia'].some(
    (key) =>
      key in tags &&
      RELATED_PREFIXES.some((prefix) => tags[prefix + key] === tags[key]),
  );
  return repeatsRelatedLink ? {} : parseLinks(tags, '');
}
