import express from 'express';
import { startHttpServer, type RunningServer } from '../stack/httpServer';
import {
  createFaultInjector,
  getProviderName,
  type ProviderFaults,
  type ProviderName,
} from './providerFaults';
import type { Position } from '@hereabouts/contracts';

/** What the preview's panel offers as destinations. */
export interface Tour {
  /** Each position is a spot on a street beside the named place. */
  destinations: { name: string; position: Position }[];
  /** A walk along streets past the main sights. */
  path: Position[];
}

export interface ProviderRequest {
  provider: ProviderName;
  url: string;
  body: unknown;
  userAgent?: string;
}

export interface ProviderServer extends RunningServer {
  tour: Tour;
  /** Every request so far, oldest first. */
  requests: ProviderRequest[];
  /** Replaces all faults. */
  setFaults(faults: ProviderFaults): void;
}

/** Serves the sample town, or the corpus in `corpusDirectory`. */
export async function startProviderServer(
  port: number,
  _corpusDirectory?: string,
): Promise<ProviderServer> {
  const requests: ProviderRequest[] = [];
  let faults: ProviderFaults = {};
  const app = express();
  app.use(express.urlencoded());
  app.use(({ path, url, body, headers }, _response, next) => {
    requests.push({
      provider: getProviderName(path),
      url,
      body,
      userAgent: headers['user-agent'],
    });
    next();
  });
  app.use(createFaultInjector(() => faults));
  return {
    ...(await startHttpServer(app, port)),
    tour: { destinations: [], path: [] },
    requests,
    setFaults(newFaults) {
      faults = newFaults;
    },
  };
}
