import { MAX_SENTENCE_LENGTH, type Episode } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import {
  createDraftSentence,
  isSentenceChanged,
  type DraftSentence,
} from './draft';

interface Props {
  episode: Episode;
  sentenceIndex: number;
  sentence: DraftSentence;
  isSelected: boolean;
  onChange(sentence: DraftSentence): void;
}

export function SentenceEditor({
  episode,
  sentenceIndex,
  sentence,
  isSelected,
  onChange,
}: Props): ReactElement {
  const { text, sourceIndexes, isRemoved } = sentence;
  const original = episode.sentences[sentenceIndex];
  const isEdited = !isRemoved && isSentenceChanged(sentence, original);

  function toggleSource(sourceIndex: number): void {
    onChange({
      ...sentence,
      sourceIndexes: sourceIndexes.includes(sourceIndex)
        ? sourceIndexes.filter((index) => index !== sourceIndex)
        : [...sourceIndexes, sourceIndex],
    });
  }

  return (
    <>
      <textarea
        className={isRemoved ? 'sentence-text removed' : 'sentence-text'}
        aria-label={`Sentence ${sentenceIndex + 1}`}
        lang={episode.language}
        rows={3}
        maxLength={MAX_SENTENCE_LENGTH}
        readOnly={isRemoved}
        value={text}
        onChange={(event) =>
          onChange({ ...sentence, text: event.target.value })
        }
      />
      {isEdited && <p className="caption">Was: {original.text}</p>}
      {isSelected && !isRemoved && (
        <div className="chips" role="group" aria-label="Cited sources">
          {episode.sources.map(({ provider, title, language }, sourceIndex) => (
            <label key={sourceIndex} className="chip citation">
              <input
                type="checkbox"
                checked={sourceIndexes.includes(sourceIndex)}
                onChange={() => toggleSource(sourceIndex)}
              />
              {provider}
              {language && ` (${language})`}: {title}
            </label>
          ))}
        </div>
      )}
      {isSelected && (
        <div className="toolbar">
          <button
            className="text-button"
            onClick={() => onChange({ ...sentence, isRemoved: !isRemoved })}
          >
            {isRemoved ? 'Restore sentence' : 'Remove sentence'}
          </button>
          {isEdited && (
            <button
              className="text-button trailing"
              onClick={() => onChange(createDraftSentence(original))}
            >
              Undo edit
            </button>
          )}
        </div>
      )}
    </>
  );
}
