/** @jsxRuntime automatic */
import { getPathLengthM, getSum, LOCALE_TAGS } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import type { SharedWalk } from '../loadSharedWalk';
import { MAP_IMAGES } from '../mapImages';
import { MESSAGES } from './messages';

function listFigures({
  language,
  lines,
  places,
  episodes,
}: SharedWalk): { label: string; value: string }[] {
  const messages = MESSAGES[language];
  const { format } = new Intl.NumberFormat(LOCALE_TAGS[language], {
    maximumFractionDigits: 1,
  });
  // The whole walk's distance would reveal the length of its hidden parts.
  const distanceM = getSum(lines.map(getPathLengthM));
  const durationSec = getSum(
    episodes.map(({ episode }) => episode.durationSec),
  );
  return [
    { label: messages.distance, value: `${format(distanceM / 1000)} km` },
    { label: messages.listening, value: `${Math.ceil(durationSec / 60)} min` },
    { label: messages.places, value: format(places.length) },
  ];
}

export function MapCard({ walk }: { walk: SharedWalk }): ReactElement {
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
          alt={MESSAGES[walk.language].mapDescription}
        />
      </picture>
      <dl className="figures">
        {listFigures(walk).map(({ label, value }) => (
          <div key={label}>
            <dt className="caption">{label}</dt>
            <dd className="title">{value}</dd>
          </div>
        ))}
      </dl>
    </div>
  );
}
