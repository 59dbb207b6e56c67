/** @jsxRuntime automatic */
import {
  formatDistance,
  formatDuration,
  formatNumber,
  getPathLengthM,
  getSum,
} from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import type { SharedWalk } from '../loadSharedWalk';
import { MAP_IMAGES } from '../mapImages';
import { MESSAGES } from './messages';

interface Figure {
  label: string;
  text: string;
}

function listFigures({
  language,
  lines,
  places,
  episodes,
}: SharedWalk): Figure[] {
  const messages = MESSAGES[language];
  // The whole walk's distance would reveal the length of its hidden parts.
  const distanceM = getSum(lines.map(getPathLengthM));
  const durationSec = getSum(
    episodes.map(({ episode }) => episode.durationSec),
  );
  return [
    distanceM > 0 && {
      label: messages.distance,
      text: formatDistance(distanceM, language),
    },
    durationSec > 0 && {
      label: messages.listening,
      text: formatDuration(durationSec / 60, language),
    },
    places.length > 0 && {
      label: places.length === 1 ? messages.place : messages.places,
      text: formatNumber(places.length, language),
    },
  ].filter((figure) => figure !== false);
}

export function MapCard({ walk }: { walk: SharedWalk }): ReactElement {
  const messages = MESSAGES[walk.language];
  const { light, dark } = MAP_IMAGES;
  return (
    <div className="card">
      <picture>
        <source
          media="(prefers-color-scheme: dark)"
          srcSet={`${walk.url}/${dark.fileName}`}
        />
        <img
          className="map"
          src={`${walk.url}/${light.fileName}`}
          alt={messages.mapDescription}
          data-error-text={messages.mapUnavailable}
        />
      </picture>
      <dl className="figures">
        {listFigures(walk).map(({ label, text }) => (
          <div key={label}>
            <dt className="caption">{label}</dt>
            <dd className="title">{text}</dd>
          </div>
        ))}
      </dl>
    </div>
  );
}
