import type { Episode } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { SourceCard } from './SourceCard';

interface Props {
  episode: Episode;
  /** One per source of `episode`. */
  extracts: string[];
  sentenceIndex: number;
}

/** Lists the sources that the selected sentence cites first. */
export function SourcePanel({
  episode,
  extracts,
  sentenceIndex,
}: Props): ReactElement {
  const { text, sourceIndexes } = episode.sentences[sentenceIndex];
  const orderedIndexes = new Set([...sourceIndexes, ...episode.sources.keys()]);
  return (
    <section className="stack source-panel" aria-label="Sources">
      <div className="toolbar">
        <h2>Sources</h2>
        <span className="caption trailing">
          Sentence {sentenceIndex + 1} of version {episode.version}
        </span>
      </div>
      {[...orderedIndexes].map((index) => (
        <SourceCard
          key={`${episode.id}/${sentenceIndex}/${index}`}
          source={episode.sources[index]}
          extract={extracts[index]}
          citingText={sourceIndexes.includes(index) ? text : undefined}
        />
      ))}
    </section>
  );
}
