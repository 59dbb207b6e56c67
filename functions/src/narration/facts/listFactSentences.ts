import type { PlaceSources } from '../../places/placeSources';
import type { FactSentence } from './factSentence';

export function listFactSentences(sources: PlaceSources): FactSentence[] {
  const { place, map } = sources;
  if (!map) {
    return [];
  }
  return [place, ...map.neighbors.map((neighbor) => neighbor.place)].map(
    ({ id, name, localizedType }) => ({
      topic: id === place.id ? 'identity' : 'neighbors',
      text: `${name}: ${localizedType}.`,
      source: map.source,
    }),
  );
}
