/** @jsxRuntime automatic */
import {
  joinSentences,
  partitionSources,
  PUBLIC_DOMAIN_LICENSE,
  splitIntoChunks,
  type Language,
  type PhotoCredit,
} from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { Icon } from '../../web/Icon';
import { SourceLabel } from '../../web/SourceLabel';
import type { SharedEpisode } from '../loadSharedWalk';
import { MESSAGES } from './messages';

/** About eight lines on a phone. */
const SENTENCES_PER_PARAGRAPH = 3;

interface PhotoCaptionProps {
  credit: PhotoCredit;
  language: Language;
}

function PhotoCaption({ credit, language }: PhotoCaptionProps): ReactElement {
  const { photo, publicDomain } = MESSAGES[language];
  const license =
    credit.license === PUBLIC_DOMAIN_LICENSE ? publicDomain : credit.license;
  return (
    <figcaption>
      <a href={credit.url}>
        <span>
          {[photo, credit.author, license].filter(Boolean).join(' · ')}
        </span>
      </a>
    </figcaption>
  );
}

interface Props extends SharedEpisode {
  language: Language;
}

export function EpisodeArticle({
  episode,
  place,
  language,
}: Props): ReactElement {
  const messages = MESSAGES[language];
  const { citedSources } = partitionSources(episode);
  return (
    <article className="card">
      {place?.photoUrl && (
        <figure>
          <img
            className="photo"
            src={place.photoUrl}
            alt={episode.title}
            loading="lazy"
          />
          {place.photoCredit && (
            <PhotoCaption credit={place.photoCredit} language={language} />
          )}
        </figure>
      )}
      <header className="row">
        {place ? (
          <span className="marker">{place.markerNumber}</span>
        ) : (
          <span className="icon-tile secondary">
            <Icon name="compass" />
          </span>
        )}
        <div className="row-text">
          <h3 lang={episode.language}>{episode.title}</h3>
          <p className="caption">
            {place?.localizedType ?? messages.aboutArea}
          </p>
        </div>
        {episode.status === 'corrected' && (
          <span className="badge secondary">{messages.corrected}</span>
        )}
      </header>
      <div className="stack transcript" lang={episode.language}>
        {splitIntoChunks(episode.sentences, SENTENCES_PER_PARAGRAPH).map(
          (sentences, index) => (
            <p key={index}>{joinSentences(sentences)}</p>
          ),
        )}
      </div>
      <details className="sources divided">
        <summary className="row">
          <Icon name="book" />
          <strong className="row-text">{`${messages.sources} · ${citedSources.length}`}</strong>
          <Icon name="chevronDown" />
        </summary>
        {citedSources.map((source, index) => (
          <a key={index} className="row" href={source.url}>
            <SourceLabel source={source} />
          </a>
        ))}
      </details>
    </article>
  );
}
