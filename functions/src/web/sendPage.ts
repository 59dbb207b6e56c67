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

/** Sends a page that can load only `allowedSources`, and nothing inline. */
export async function sendPage(
  response: Response,
  page: ReactElement,
  allowedSources: AllowedSources,
): Promise<void> {
  const { renderToStaticMarkup } = await import('react-dom/server');
  response
    .set({
      'Cache-Control': 'no-store',
      'Content-Security-Policy': formatContentSecurityPolicy(allowedSources),
      // A share's URL is its secret, so links and photos must not pass it on.
      'Referrer-Policy': 'no-referrer',
      'X-Robots-Tag': 'noindex',
    })
    .type('html')
    .send(`<!doctype html>${renderToStaticMarkup(page)}`);
}
