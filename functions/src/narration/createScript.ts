import type { PlaceSources, SourceDocument } from '../places/placeSources';
import type { Script, SourcedSentence } from './script';

/** Lists the cited sources in order of use, then the foreign ones as links. */
export function createScript(
  { place, foreignSources }: PlaceSources,
  sentences: readonly SourcedSentence[],
): Script {
  const documents: SourceDocument[] = [
    ...sentences.map(({ source }) => source),
    ...foreignSources.map((source) => ({ ...source, extract: '' })),
  ];
  const sources = documents.filter(
    ({ url }, index) =>
      documents.findIndex((document) => document.url === url) === index,
  );
  return {
    title: place.name,
    sentences: sentences.map(({ text, source }) => ({
      text,
      sourceIndexes: [sources.findIndex(({ url }) => url === source.url)],
    })),
    sources,
  };
}
