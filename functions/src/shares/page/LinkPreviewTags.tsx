/** @jsxRuntime automatic */
import { LOCALE_TAGS } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { hasMap, type SharedWalk } from '../loadSharedWalk';
import { MAP_IMAGES } from '../mapImages';
import { MESSAGES } from './messages';

/** Messengers show about two lines of the description. */
const MAX_NAME_COUNT = 5;

interface Props {
  walk: SharedWalk;
  title: string;
}

export function LinkPreviewTags({ walk, title }: Props): ReactElement {
  const messages = MESSAGES[walk.language];
  const names = new Set(walk.episodes.map(({ episode }) => episode.title));
  const description =
    [...names].slice(0, MAX_NAME_COUNT).join(' · ') || messages.tagline;
  return (
    <>
      <meta name="description" content={description} />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content="Hereabouts" />
      <meta property="og:url" content={walk.url} />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={description} />
      <meta
        property="og:locale"
        content={LOCALE_TAGS[walk.language].replace('-', '_')}
      />
      {hasMap(walk) && (
        <>
          <meta
            property="og:image"
            content={`${walk.url}/${MAP_IMAGES.linkPreview.fileName}`}
          />
          <meta property="og:image:alt" content={messages.mapDescription} />
          <meta name="twitter:card" content="summary_large_image" />
        </>
      )}
    </>
  );
}
