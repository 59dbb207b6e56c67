/** @jsxRuntime automatic */
import type { SourceRef } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';

const SOURCE_ICONS: Record<SourceRef['kind'], IconName> = {
  encyclopedia: 'book',
  travelGuide: 'compass',
  map: 'map',
};

/** The content of a `row` that names a source. */
export function SourceLabel({ source }: { source: SourceRef }): ReactElement {
  return (
    <>
      <span className="icon-tile">
        <Icon name={SOURCE_ICONS[source.kind]} />
      </span>
      <span className="row-text">
        <strong>{source.title}</strong>
        <span className="caption">
          {source.provider} · {source.license}
        </span>
      </span>
      {source.language && (
        <span className="badge secondary">{source.language.toUpperCase()}</span>
      )}
    </>
  );
}
