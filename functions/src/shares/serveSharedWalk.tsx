/** @jsxRuntime automatic */
import {
  ApiError,
  HOUR_MS,
  LANGUAGES,
  languageSchema,
  type Language,
} from '@hereabouts/contracts';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import type { Dependencies } from '../core/dependencies';
import { getClientIp } from '../core/endpoints';
import { computeHash } from '../core/hashes';
import { createMemoryCache } from '../core/memoryCache';
import { enforceRateLimit } from '../core/rateLimit';
import { renderStaticMap } from '../maps/renderStaticMap';
import { ASSET_PATH, serveAsset } from '../web/assets';
import { renderPage, sendPage } from '../web/sendPage';
import { hasMap, loadSharedWalk, type SharedWalk } from './loadSharedWalk';
import { MAP_IMAGES } from './mapImages';
import { MissingWalkPage } from './page/MissingWalkPage';
import { WalkPage } from './page/WalkPage';

/** Rendering needs no sign-in and costs a fraction of a second of CPU time. */
const MAP_RATE_LIMIT = { maxCount: 600, windowMs: HOUR_MS };
/** The page of a walk with 100 episodes takes about 1 MB. */
const MAX_CACHED_PAGE_COUNT = 20;

const readCachedHtml = createMemoryCache<string>(MAX_CACHED_PAGE_COUNT);

function selectBrowserLanguage(request: Request): Language {
  const language = request.acceptsLanguages(...LANGUAGES, 'no', 'nn');
  return language === 'no' || language === 'nn'
    ? 'nb'
    : languageSchema.catch('en').parse(language);
}

async function sendMapImage(
  dependencies: Dependencies,
  response: Response,
  slug: string,
  fileName: string,
): Promise<void> {
  const image = Object.values(MAP_IMAGES).find(
    (candidate) => candidate.fileName === fileName,
  );
  const walk = await loadSharedWalk(dependencies, slug);
  if (!image || !walk || !hasMap(walk)) {
    throw new ApiError('notFound', 'no shared walk has this map image');
  }
  const png = await renderStaticMap(dependencies, {
    size: image.size,
    colorScheme: image.colorScheme,
    lines: walk.lines,
    markers: walk.places.map((place) => ({
      position: place,
      number: place.markerNumber,
    })),
  });
  // No cache may keep the image after its owner stops sharing.
  response.set('Cache-Control', 'no-store').type('png').send(png);
}

/** The key is the page's content, so a correction or a new share renders again. */
function renderWalkPage(
  dependencies: Dependencies,
  walk: SharedWalk,
  assetBaseUrl: string,
): Promise<string> {
  return readCachedHtml(dependencies, computeHash(JSON.stringify(walk)), () =>
    renderPage(<WalkPage walk={walk} assetBaseUrl={assetBaseUrl} />),
  );
}

async function sendWalkPage(
  dependencies: Dependencies,
  response: Response,
  slug: string,
  browserLanguage: Language,
): Promise<void> {
  const { functionsBaseUrl } = dependencies.config;
  const assetBaseUrl = `${functionsBaseUrl}/sharedWalk${ASSET_PATH}`;
  const walk = await loadSharedWalk(dependencies, slug);
  const html = walk
    ? await renderWalkPage(dependencies, walk, assetBaseUrl)
    : await renderPage(
        <MissingWalkPage
          language={browserLanguage}
          assetBaseUrl={assetBaseUrl}
        />,
      );
  sendPage(response.status(walk ? 200 : 404), html, {
    'style-src': [assetBaseUrl],
    'font-src': [assetBaseUrl],
    'img-src': [`${functionsBaseUrl}/`],
  });
}

/** Serves `/{slug}`, `/{slug}/{map image}` and the page's assets. */
export async function serveSharedWalk(
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  if (request.path.startsWith(ASSET_PATH)) {
    return serveAsset(dependencies, request, response);
  }
  const [, slug, fileName] = request.path.split('/');
  if (!fileName) {
    return sendWalkPage(
      dependencies,
      response,
      slug,
      selectBrowserLanguage(request),
    );
  }
  await enforceRateLimit(
    dependencies,
    `sharedWalk/ip/${getClientIp(request)}`,
    MAP_RATE_LIMIT,
  );
  return sendMapImage(dependencies, response, slug, fileName);
}
