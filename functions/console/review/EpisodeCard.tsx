import type { Episode, QueuedReport } from '@hereabouts/contracts';
import type { ReactElement } from 'react';

export interface SentenceSelection {
  episode: Episode;
  sentenceIndex: number;
}

interface Props {
  heading: string;
  episode: Episode;
  report: QueuedReport;
  selection: SentenceSelection;
  onSelect(selection: SentenceSelection): void;
  /** Without it, the sentences are read-only. */
  renderEditor?(sentenceIndex: number, isSelected: boolean): ReactElement;
}

export function EpisodeCard({
  heading,
  episode,
  report,
  selection,
  onSelect,
  renderEditor,
}: Props): ReactElement {
  const reportedIndexes =
    report.episodeId === episode.id ? report.sentenceIndexes : [];

  function renderSentence(text: string, sentenceIndex: number): ReactElement {
    const isReported = reportedIndexes.includes(sentenceIndex);
    const isSelected =
      selection.episode === episode &&
      selection.sentenceIndex === sentenceIndex;
    const selectSentence = (): void => onSelect({ episode, sentenceIndex });
    return (
      <li
        key={sentenceIndex}
        className={isReported ? 'sentence reported' : 'sentence'}
        aria-current={isSelected}
        onFocus={selectSentence}
        onClick={selectSentence}
      >
        <span className="caption">{sentenceIndex + 1}</span>
        <div className="row-text">
          {isReported && <span className="sentence-label">Reported</span>}
          {renderEditor?.(sentenceIndex, isSelected) ?? (
            <button className="sentence-text" lang={episode.language}>
              {text}
            </button>
          )}
        </div>
      </li>
    );
  }

  return (
    <section className="stack" aria-label={heading}>
      <div className="toolbar">
        <h2>{heading}</h2>
        <span className="caption trailing">Version {episode.version}</span>
      </div>
      <div className="card divided">
        <div className="row">
          <audio
            controls
            preload="metadata"
            src={episode.audioUrl}
            aria-label={`Audio of version ${episode.version}`}
          />
        </div>
        <ol className="divided">
          {episode.sentences.map(({ text }, index) =>
            renderSentence(text, index),
          )}
        </ol>
      </div>
    </section>
  );
}
