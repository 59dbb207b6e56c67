import type { Response } from 'express';
import type { ReactElement } from 'react';

/** Allowed URL prefixes by Content-Security-Policy directive. */
type AllowedSources = Record<`${string}-src`, string[]>;

const DENIED_DIRECTIVES = [
  'default-src',
  'base-uri',
  'form-action',
  'frame-ancestors',
];

function formatContentSecurityPolicy(allowedSources: AllowedSources): string {
  return [
    ...DENIED_DIRECTIVES.map((directive) => `${directive} 'none'`),
    ...Object.entries(allowedSources).map(
      ([directive, sources]) => `${directive} ${sources.join(' ')}`,
    ),
  ].join('; ');
}

export async function renderPage(page: ReactElement): Promise<string> {
  const { renderToStaticMarkup } = await import('react-dom/server');
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}

/** Sends a page that can load only `allowedSources`, and nothing inline. */
export function sendPage(
  response: Response,
  html: string,
  allowedSources: AllowedSources,
): void {
  response
    .set({
      'Cache-Control': 'no-store',
      'Content-Security-Policy': formatContentSecurityPolicy(allowedSources),
      // A share's URL is its secret, so links and photos must not pass it on.
      'Referrer-Policy': 'no-referrer',
      'X-Robots-Tag': 'noindex',
    })
    .type('html')
    .send(html);
}
