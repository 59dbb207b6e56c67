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

/**
 * The larger Wikipedia editions. A request for an edition that does not exist
 * always fails, which would leave the whole cell without episodes.
 */
const WIKI_CODES =
  `af als am an ar arz ast az azb ba bar be bg bn br bs ca ce ceb
  ckb co cs cv cy da de el en eo es et eu fa fi fo fr fy ga gd gl gu ha he hi hr
  hsb ht hu hy id is it ja jv ka kk km kn ko ku ky la lb li lmo lo lt lv mg mi mk
  ml mn mr ms mt my nds ne nl nn no oc pa pl pms ps pt rm ro ru sc scn sco se sh
  si sk sl sq sr su sv sw szl ta te tg th tk tl tr tt uk ur uz vec vi wa yo zh
  zu`.split(/\s+/);

function parseWikipediaTag(value: string): Article | undefined {
  const [, code, title] = WIKIPEDIA_TAG_PATTERN.exec(value) ?? [];
  const wikiCode = code === 'nb' ? 'no' : code;
  return WIKI_CODES.includes(wikiCode)
    ? { wikiCode, title: title.replaceAll('_', ' ').trim() }
    : undefined;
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
