import type { SourceRef } from '@hereabouts/contracts';
import {
  Fragment,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Icon } from '../../src/web/Icon';
import { SourceLabel } from '../../src/web/SourceLabel';
import { findMatchingPassages } from './findMatchingPassages';

interface Props {
  source: SourceRef;
  extract: string;
  /** The selected sentence, when it cites this source. */
  citingText?: string;
}

/** `split` puts the captured title of each `== Heading ==` at an odd index. */
function renderHeadings(text: string): ReactNode {
  return text
    .replace(/\n{3,}/g, '\n\n')
    .split(/^==+ (.+) ==+$/m)
    .map((part, index) =>
      index % 2 === 1 ? <strong key={index}>{part}</strong> : part,
    );
}

export function SourceCard({
  source,
  extract,
  citingText,
}: Props): ReactElement {
  const extractRef = useRef<HTMLDivElement>(null);
  const passages = useMemo(
    () =>
      citingText
        ? findMatchingPassages(citingText, extract, source.provider)
        : [],
    [citingText, extract, source.provider],
  );

  // scrollIntoView would also scroll the page away from the edited sentence.
  useEffect(() => {
    const container = extractRef.current;
    const mark = container?.querySelector('mark');
    if (container && mark) {
      container.scrollTop = mark.offsetTop - container.clientHeight / 3;
    }
  }, [passages]);

  return (
    <details className="card" open={citingText !== undefined}>
      <summary className="row">
        <SourceLabel source={source} />
        {citingText && <span className="badge accent">Cited</span>}
        <Icon name="chevronDown" />
      </summary>
      <div
        ref={extractRef}
        className="extract"
        role="region"
        aria-label={`Extract from ${source.provider}: ${source.title}`}
        tabIndex={0}
      >
        {passages.map(({ text, startIndex }, index) => (
          <Fragment key={startIndex}>
            {renderHeadings(
              extract.slice(passages[index - 1]?.endIndex ?? 0, startIndex),
            )}
            <mark>{text}</mark>
          </Fragment>
        ))}
        {renderHeadings(extract.slice(passages.at(-1)?.endIndex ?? 0))}
        {!extract && (
          <span className="muted">This source is linked, but not quoted.</span>
        )}
      </div>
      <div className="toolbar card-footer">
        <a
          className="text-button"
          href={source.url}
          target="_blank"
          rel="noreferrer"
        >
          {source.revisionId
            ? `Open revision ${source.revisionId}`
            : 'Open source'}
          <Icon name="externalLink" />
        </a>
        {citingText && passages.length === 0 && (
          <span className="caption trailing">No matching passage found</span>
        )}
      </div>
    </details>
  );
}
