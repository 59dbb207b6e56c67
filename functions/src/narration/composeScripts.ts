import {
  countWords,
  EPISODE_WORD_RANGE,
  joinSentences,
  MAX_AREA_PART_COUNT,
} from '@hereabouts/contracts';
import type { PlaceSources } from '../places/placeSources';
import { createScript } from './createScript';
import { listFactSentences } from './facts/listFactSentences';
import type { Script, SourcedSentence } from './script';
import { parseArticle } from './text/parseArticle';

/** Raising this rebuilds every cached episode that no reviewer has changed. */
export const GENERATOR_VERSION = 1;

export function composeScripts(sources: PlaceSources): Script[] {
  const prose = [sources.article, sources.guide?.source].flatMap((source) =>
    source
      ? parseArticle(source.extract, sources.language).map(({ text }) => ({
          text,
          source,
        }))
      : [],
  );
  const parts: SourcedSentence[][] = [[]];
  for (const sentence of [...prose, ...listFactSentences(sources)]) {
    const part = parts[parts.length - 1];
    if (
      countWords(joinSentences([...part, sentence])) <= EPISODE_WORD_RANGE.max
    ) {
      part.push(sentence);
    } else {
      parts.push([sentence]);
    }
  }
  return parts
    .filter((part) => countWords(joinSentences(part)) >= EPISODE_WORD_RANGE.min)
    .slice(0, sources.place.category === 'area' ? MAX_AREA_PART_COUNT : 1)
    .map((part) => createScript(sources, part));
}
