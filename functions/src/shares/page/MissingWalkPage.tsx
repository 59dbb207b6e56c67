/** @jsxRuntime automatic */
import type { Language } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { StateMessage } from '../../web/StateMessage';
import { MESSAGES } from './messages';
import { PageFrame } from './PageFrame';

interface Props {
  language: Language;
  assetBaseUrl: string;
}

export function MissingWalkPage(props: Props): ReactElement {
  const { missingTitle, missingDescription } = MESSAGES[props.language];
  return (
    <PageFrame {...props} title={missingTitle}>
      <main className="centered">
        <StateMessage
          icon="map"
          headingTag="h1"
          title={missingTitle}
          description={missingDescription}
        />
      </main>
    </PageFrame>
  );
}
