import type { ApiCall } from './ApiCall';
import { addImageInfo, FILE_PREFIX } from './imageInfo';
import {
  addCoordinates,
  addExtracts,
  addInfo,
  addPageProps,
  addRevisions,
} from './pageProperties';
import { resolvePageSet } from './pageSet';
import type { PageResult, Wiki } from './wiki';

type PropertyModule = (
  results: PageResult[],
  call: ApiCall,
  wiki: Wiki,
) => void | Promise<void>;

const FILE_NAMESPACE = 6;
const PROPERTY_MODULES = new Map<string, PropertyModule>([
  ['coordinates', addCoordinates],
  ['extracts', addExtracts],
  ['imageinfo', addImageInfo],
  ['info', addInfo],
  ['pageprops', addPageProps],
  ['revisions', addRevisions],
]);

function formatPage({ title, page, fields }: PageResult): object {
  return {
    ...(page ? { pageid: page.pageId } : { missing: true }),
    ns: title.startsWith(FILE_PREFIX) ? FILE_NAMESPACE : 0,
    title,
    ...fields,
  };
}

function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

/** Answers `action=query`. */
export async function queryPages(wiki: Wiki, call: ApiCall): Promise<object> {
  const { results, normalized, redirects } = resolvePageSet(wiki, call);
  for (const name of call.getList('prop') ?? []) {
    const addProperty = PROPERTY_MODULES.get(name);
    if (addProperty) {
      await addProperty(results, call, wiki);
    } else {
      call.addWarning(
        'query',
        `Unrecognized value for parameter "prop": ${name}`,
      );
    }
  }
  const query = {
    normalized: omitIfEmpty(normalized),
    redirects: omitIfEmpty(redirects),
    pages: results.map(formatPage),
  };
  const isComplete = Object.keys(call.continuation).length === 0;
  return {
    ...(isComplete
      ? { batchcomplete: true }
      : { continue: { ...call.continuation, continue: '||' } }),
    query: results.length > 0 ? query : undefined,
  };
}
