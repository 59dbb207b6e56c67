/** @jsxRuntime automatic */
import { COLOR_SCHEMES, PALETTES, type Language } from '@hereabouts/contracts';
import type { ReactElement, ReactNode } from 'react';

interface Props {
  language: Language;
  title: string;
  /** Ends with a slash. */
  assetBaseUrl: string;
  stylesheetName: string;
  head?: ReactNode;
  children: ReactNode;
}

export function HtmlDocument({
  language,
  title,
  assetBaseUrl,
  stylesheetName,
  head,
  children,
}: Props): ReactElement {
  return (
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Hereabouts`}</title>
        {COLOR_SCHEMES.map((colorScheme) => (
          <meta
            key={colorScheme}
            name="theme-color"
            media={`(prefers-color-scheme: ${colorScheme})`}
            content={PALETTES[colorScheme].background}
          />
        ))}
        <link rel="icon" href={`${assetBaseUrl}logo.svg`} />
        <link rel="stylesheet" href={assetBaseUrl + stylesheetName} />
        {head}
      </head>
      <body>{children}</body>
    </html>
  );
}
