/** @jsxRuntime automatic */
import { ApiError } from '@hereabouts/contracts';
import type { Request, Response } from 'express';
import type { Config } from '../core/config';
import type { Dependencies } from '../core/dependencies';
import { ASSET_PATH, serveAsset } from '../web/assets';
import { HtmlDocument } from '../web/HtmlDocument';
import { renderPage, sendPage } from '../web/sendPage';

/** Passed to the console's script in the root element's `data-settings`. */
export type ConsoleSettings = Pick<Config, 'functionsBaseUrl' | 'webApp'>;

const FIREBASE_AUTH_ORIGINS = [
  'https://identitytoolkit.googleapis.com',
  'https://securetoken.googleapis.com',
];

/** The page is public and holds no data; the callables check the role. */
export async function serveConsole(
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  if (request.path.startsWith(ASSET_PATH)) {
    return serveAsset(dependencies, request, response);
  }
  if (request.path !== '/') {
    throw new ApiError('notFound', 'the console has no page at this path');
  }
  const { functionsBaseUrl, webApp } = dependencies.config;
  const settings: ConsoleSettings = { functionsBaseUrl, webApp };
  // Absolute, because the page's URL may lack its trailing slash.
  const assetBaseUrl = `${functionsBaseUrl}/reviewConsole${ASSET_PATH}`;
  const html = await renderPage(
    <HtmlDocument
      language="en"
      title="Reviewer console"
      assetBaseUrl={assetBaseUrl}
      stylesheetName="console.css"
      head={<script defer src={`${assetBaseUrl}console.js`} />}
    >
      <div id="root" data-settings={JSON.stringify(settings)} />
      <noscript>The reviewer console needs JavaScript.</noscript>
    </HtmlDocument>,
  );
  sendPage(response, html, {
    'script-src': [assetBaseUrl],
    'style-src': [assetBaseUrl],
    'font-src': [assetBaseUrl],
    'img-src': [assetBaseUrl],
    'media-src': [`${functionsBaseUrl}/`],
    'connect-src': [
      `${functionsBaseUrl}/`,
      ...(webApp.authEmulatorUrl
        ? [webApp.authEmulatorUrl]
        : FIREBASE_AUTH_ORIGINS),
    ],
  });
}
