import type { Language } from '@hereabouts/contracts';
import type { Dependencies } from '../../core/dependencies';
import type { Item } from '../../providers/wikidata';
import type { ClaimValue } from '../../providers/wikidataClaims';
import { FACT_PROPERTIES } from '../itemProperties';
import type { StatementValue, WikidataFacts } from '../placeSources';
import { getItemLabels } from '../wikimediaCache';

/** A sentence names only a few values, and `depicts` can have dozens. */
const MAX_VALUE_COUNT = 4;

function listFactValues(item: Item, propertyId: string): ClaimValue[] {
  return item.claims[propertyId]?.slice(0, MAX_VALUE_COUNT) ?? [];
}

function convertValue(
  value: ClaimValue,
  referencedItems: Map<string, Item>,
  language: Language,
): StatementValue | undefined {
  if (value.type === 'item') {
    const item = referencedItems.get(value.id);
    return {
      ...value,
      label: item?.labels[language],
      name: item?.names[language],
    };
  }
  return value.type === 'time' || value.type === 'quantity' ? value : undefined;
}

function formatValue(value: StatementValue): string {
  switch (value.type) {
    case 'item':
      return value.name ?? value.id;
    case 'time':
      return `${value.isApproximate ? 'circa ' : ''}${value.year} (${value.precision})`;
    case 'quantity':
      return value.unit === 'count'
        ? String(value.amount)
        : `${value.amount} ${value.unit}`;
  }
}

function formatExtract(
  statements: WikidataFacts['statements'],
  description?: string,
): string {
  const lines = Object.entries(FACT_PROPERTIES)
    .filter(([, propertyId]) => propertyId in statements)
    .map(
      ([name, propertyId]) =>
        `${name} (${propertyId}): ${statements[propertyId].map(formatValue).join(', ')}`,
    );
  return [
    ...(description ? [`description: ${description}`] : []),
    ...lines,
  ].join('\n');
}

export async function loadWikidataFacts(
  dependencies: Dependencies,
  item: Item,
  language: Language,
): Promise<WikidataFacts> {
  const propertyIds = Object.values(FACT_PROPERTIES);
  const referencedIds = propertyIds
    .flatMap((propertyId) => listFactValues(item, propertyId))
    .flatMap((value) => (value.type === 'item' ? value.id : []));
  const referencedItems = await getItemLabels(dependencies, referencedIds);
  const statements: WikidataFacts['statements'] = {};
  for (const propertyId of propertyIds) {
    const values = listFactValues(item, propertyId).flatMap(
      (value) => convertValue(value, referencedItems, language) ?? [],
    );
    if (values.length > 0) {
      statements[propertyId] = values;
    }
  }
  const { id, revisionId } = item;
  const description = item.descriptions[language];
  return {
    description,
    statements,
    source: {
      kind: 'encyclopedia',
      provider: 'Wikidata',
      title: item.names[language] ?? id,
      url: `https://www.wikidata.org/wiki/${id}${revisionId ? `?oldid=${revisionId}` : ''}`,
      revisionId: revisionId?.toString(),
      license: 'CC0 1.0',
      extract: formatExtract(statements, description),
    },
  };
}
