/** @jsxRuntime automatic */
import { LICENSE_URLS, type Language } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { Icon } from '../../web/Icon';
import { StateMessage } from '../../web/StateMessage';
import { hasMap, type SharedWalk } from '../loadSharedWalk';
import { EpisodeArticle } from './EpisodeArticle';
import { LinkPreviewTags } from './LinkPreviewTags';
import { MapCard } from './MapCard';
import { MESSAGES } from './messages';
import { PageFrame } from './PageFrame';

function WalkOverview({ walk }: { walk: SharedWalk }): ReactElement {
  const messages = MESSAGES[walk.language];
  if (!hasMap(walk)) {
    return (
      <div className="card">
        <StateMessage
          icon="shield"
          title={messages.shortWalkTitle}
          description={messages.shortWalkDescription}
        />
      </div>
    );
  }
  return (
    <>
      <MapCard walk={walk} />
      <p className="notice secondary">
        <Icon name="shield" />
        {messages.privacyNote}
      </p>
      {walk.episodes.length === 0 && (
        <p className="muted">{messages.noEpisodes}</p>
      )}
    </>
  );
}

function LicenseNotice({ language }: { language: Language }): ReactElement {
  return (
    <>
      <p className="caption">{MESSAGES[language].licenseNotice}</p>
      <p className="license-links">
        {Object.entries(LICENSE_URLS).map(([license, url]) => (
          <a key={license} href={url} rel="license">
            {license}
          </a>
        ))}
      </p>
    </>
  );
}

interface Props {
  walk: SharedWalk;
  assetBaseUrl: string;
}

export function WalkPage({ walk, assetBaseUrl }: Props): ReactElement {
  const { language, episodes } = walk;
  const messages = MESSAGES[language];
  const title = walk.title?.trim() || messages.defaultTitle;
  return (
    <PageFrame
      language={language}
      title={title}
      assetBaseUrl={assetBaseUrl}
      head={<LinkPreviewTags walk={walk} title={title} />}
      footer={<LicenseNotice language={language} />}
    >
      <main className="walk">
        <div className="stack overview">
          <hgroup>
            <p>{messages.sharedWalk}</p>
            <h1>{title}</h1>
          </hgroup>
          <WalkOverview walk={walk} />
        </div>
        {episodes.length > 0 && (
          <section className="stack episodes">
            <h2>{messages.episodes}</h2>
            {episodes.map((sharedEpisode, index) => (
              <EpisodeArticle
                key={index}
                {...sharedEpisode}
                language={language}
              />
            ))}
          </section>
        )}
      </main>
    </PageFrame>
  );
}
