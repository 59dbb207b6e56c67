/** @jsxRuntime automatic */
import type { Language } from '@hereabouts/contracts';
import type { ReactElement, ReactNode } from 'react';
import { HtmlDocument } from '../../web/HtmlDocument';
import { MESSAGES } from './messages';

interface Props {
  language: Language;
  title: string;
  assetBaseUrl: string;
  head?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function PageFrame({
  footer,
  children,
  ...documentProps
}: Props): ReactElement {
  return (
    <HtmlDocument {...documentProps} stylesheetName="share.css">
      <header className="brand">Hereabouts</header>
      {children}
      <footer>
        <p className="item-title">Hereabouts</p>
        <p>{MESSAGES[documentProps.language].tagline}</p>
        {footer}
      </footer>
    </HtmlDocument>
  );
}
