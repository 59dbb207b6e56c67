import type { PlaceSources, SourceDocument } from '../places/placeSources';
import type { Script, SourcedSentence } from './script';

function listForeignDocuments({
  foreignSources,
}: PlaceSources): SourceDocument[] {
  return foreignSources.map((source) => ({ ...source, extract: '' }));
}

/** The sources about the place itself, starting with those that give its type. */
export function listSourceDocuments(sources: PlaceSources): SourceDocument[] {
  const { map, wikidata, article, guide } = sources;
  const hasMapElement = Object.keys(map?.tags ?? {}).length > 0;
  return [
    hasMapElement ? map?.source : undefined,
    wikidata?.source,
    article,
    guide?.source,
    ...listForeignDocuments(sources),
  ].filter((source) => source !== undefined);
}

/** Lists the cited sources in order of use, then the foreign ones as links. */
export function createScript(
  sources: PlaceSources,
  sentences: readonly SourcedSentence[],
): Script {
  const documents = [
    ...sentences.map(({ source }) => source),
    ...listForeignDocuments(sources),
  ];
  const urls = [...new Set(documents.map(({ url }) => url))];
  return {
    title: sources.place.name,
    sentences: sentences.map(({ text, source }) => ({
      text,
      sourceIndexes: [urls.indexOf(source.url)],
    })),
    sources: urls.flatMap(
      (url) => documents.find((document) => document.url === url) ?? [],
    ),
  };
}
