import type { FactTopic } from '../../functions/src/narration/facts/factSentence';
import { listFactSentences } from '../../functions/src/narration/facts/listFactSentences';
import type { PlaceSources } from '../../functions/src/places/placeSources';
import {
  buildMapFacts,
  buildPlaceSources,
  buildTypedPlace,
} from './narrationBuilders';

/** The default place is a church. */
export function listFactTexts(
  topic: FactTopic,
  overrides: Partial<PlaceSources>,
): string[] {
  const place = buildTypedPlace('St Anne', 'church', overrides.language);
  return listFactSentences(
    buildPlaceSources({ place, map: buildMapFacts({}), ...overrides }),
  )
    .filter((fact) => fact.topic === topic)
    .map(({ text }) => text);
}
