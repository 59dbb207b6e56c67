import { ApiError, SECOND_MS } from '@hereabouts/contracts';
import pLimit, { type LimitFunction } from 'p-limit';
import type { z } from 'zod';
import type { Dependencies } from '../core/dependencies';
import { createInstanceState } from '../core/instanceState';
import { extendBlock, isQuotaBlocked } from './quotas';
import { reserveWikimediaRequest } from './reserveWikimediaRequest';

/** Overpass sends no `Retry-After` and requires a pause of this length. */
const DEFAULT_BLOCK_SEC = 30;
const MAX_BLOCK_SEC = 3600;

/** Providers with the same `quota` share one request counter upstream. */
const PROVIDERS = {
  wikipedia: { quota: 'wikimedia', concurrency: 1 },
  wikivoyage: { quota: 'wikimedia', concurrency: 1 },
  wikidata: { quota: 'wikimedia', concurrency: 1 },
  commons: { quota: 'wikimedia', concurrency: 1 },
  images: { quota: 'images', concurrency: 2 },
  overpass: { quota: 'overpass', concurrency: 2 },
  osrm: { quota: 'osrm', concurrency: 2 },
  vectorTiles: { quota: 'vectorTiles', concurrency: 4 },
};
export type Provider = keyof typeof PROVIDERS;

export interface ProviderRequest {
  provider: Provider;
  url: string;
  /** Sent as the form-encoded body of a POST request. */
  form?: Record<string, string>;
  /** Error statuses whose body the caller reads, such as OSRM's 400. */
  acceptedStatuses?: number[];
}

/** The message never contains the URL, which can contain coordinates. */
export class ProviderError extends ApiError {
  constructor(provider: Provider, reason: string) {
    super('sourcesUnavailable', `${provider} request failed: ${reason}`);
  }
}

interface Reply {
  response: Response;
  body: Buffer;
}

const getQueues = createInstanceState(
  (): Partial<Record<Provider, LimitFunction>> => ({}),
);

async function storeRequestedBlock(
  dependencies: Dependencies,
  provider: Provider,
  { status, headers }: Response,
): Promise<void> {
  const retryAfterSec = Number(headers.get('Retry-After'));
  if (status === 429 || (status === 503 && retryAfterSec > 0)) {
    const blockSec = Math.min(
      retryAfterSec || DEFAULT_BLOCK_SEC,
      MAX_BLOCK_SEC,
    );
    await extendBlock(
      dependencies,
      PROVIDERS[provider].quota,
      Date.now() + blockSec * SECOND_MS,
    );
  }
}

/** Returns `undefined` when `signal` aborts the request. */
async function sendRequest(
  { config }: Dependencies,
  { provider, url, form }: ProviderRequest,
  signal: AbortSignal,
): Promise<Reply | undefined> {
  try {
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: { 'User-Agent': `Hereabouts/1.0 (${config.operatorContact})` },
      // A redirect could leave the configured image origins.
      redirect: provider === 'images' ? 'manual' : 'follow',
      signal,
    });
    return { response, body: Buffer.from(await response.arrayBuffer()) };
  } catch {
    if (signal.aborted) {
      return undefined;
    }
    throw new ProviderError(provider, 'network error');
  }
}

/** The timeout includes the queueing time, so a stalled queue cannot grow. */
function enqueueRequest(
  dependencies: Dependencies,
  request: ProviderRequest,
): Promise<Reply | undefined> {
  const { provider } = request;
  const { concurrency, quota } = PROVIDERS[provider];
  const signal = AbortSignal.timeout(dependencies.config.timeoutsMs[provider]);
  const queues = getQueues(dependencies);
  queues[provider] ??= pLimit(concurrency);
  return queues[provider](async () => {
    if (await isQuotaBlocked(dependencies, quota)) {
      throw new ProviderError(provider, `quota ${quota} is blocked`);
    }
    // A request that timed out in the queue must not use up the quota.
    if (signal.aborted) {
      return undefined;
    }
    if (
      quota === 'wikimedia' &&
      !(await reserveWikimediaRequest(dependencies))
    ) {
      throw new ProviderError(
        provider,
        `limit of ${dependencies.config.wikimediaRequestsPerMinute} requests per minute exceeded`,
      );
    }
    const reply = await sendRequest(dependencies, request, signal);
    if (reply) {
      await storeRequestedBlock(dependencies, provider, reply.response);
    }
    return reply;
  });
}

/**
 * Retries once after a timeout, and after no other failure. HTTP 429 blocks the
 * provider for all instances. Every failure is a `ProviderError`.
 */
export async function fetchBytes(
  dependencies: Dependencies,
  request: ProviderRequest,
): Promise<Buffer> {
  const { provider, acceptedStatuses = [] } = request;
  const reply =
    (await enqueueRequest(dependencies, request)) ??
    (await enqueueRequest(dependencies, request));
  if (!reply) {
    throw new ProviderError(
      provider,
      `two timeouts of ${dependencies.config.timeoutsMs[provider]} ms`,
    );
  }
  const { ok, status } = reply.response;
  if (!ok && !acceptedStatuses.includes(status)) {
    throw new ProviderError(provider, `HTTP status ${status}`);
  }
  return reply.body;
}

/** Like `fetchBytes`, for a JSON body that must match `schema`. */
export async function fetchJson<Body>(
  dependencies: Dependencies,
  request: ProviderRequest,
  schema: z.ZodType<Body>,
): Promise<Body> {
  const body = await fetchBytes(dependencies, request);
  try {
    return schema.parse(JSON.parse(body.toString()));
  } catch {
    throw new ProviderError(request.provider, 'malformed response body');
  }
}
