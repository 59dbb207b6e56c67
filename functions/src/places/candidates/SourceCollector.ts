import * as logger from 'firebase-functions/logger';
import { ProviderError } from '../../providers/httpClient';

export type SourceName = 'map' | 'articles' | 'listings' | 'details' | 'photos';

/** The sources that find places stop early, to leave time for the dependent ones. */
const TIMEOUT_FRACTIONS: Record<SourceName, number> = {
  map: 0.8,
  articles: 0.8,
  listings: 0.8,
  details: 1,
  photos: 1,
};

/** Collects provider results under one deadline, and records which are missing. */
export class SourceCollector {
  readonly missingSources = new Set<SourceName>();
  /** A request was still pending at its deadline, as opposed to failing. */
  hasLateSource = false;
  private readonly startMs = Date.now();
  private readonly timeoutMs: number;

  constructor(timeoutMs: number) {
    this.timeoutMs = timeoutMs;
  }

  /**
   * Returns `undefined` when the provider fails or is late. A late request
   * continues and fills its cache for the next call.
   */
  async collectResult<Result>(
    source: SourceName,
    request: Promise<Result>,
  ): Promise<Result | undefined> {
    const deadlineMs =
      this.startMs + this.timeoutMs * TIMEOUT_FRACTIONS[source];
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<undefined>((resolve) => {
      timer = setTimeout(
        () => {
          this.hasLateSource = true;
          resolve(undefined);
        },
        Math.max(0, deadlineMs - Date.now()),
      );
    });
    const result = await Promise.race([request, timeout])
      .catch(ignoreProviderError)
      .finally(() => clearTimeout(timer));
    if (result === undefined) {
      this.missingSources.add(source);
    }
    return result;
  }
}

function ignoreProviderError(error: unknown): undefined {
  if (!(error instanceof ProviderError)) {
    throw error;
  }
  logger.warn(error.message);
}
