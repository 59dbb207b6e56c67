import express from 'express';
import { createSampleTown } from '../sample/createSampleTown';
import { startHttpServer, type RunningServer } from '../stack/httpServer';
import type { Dataset, Tour } from './dataset';
import { createImageRouter } from './images';
import { createMediaWikiRouter } from './mediaWiki/router';
import { createOsrmRouter } from './osrm/router';
import { createOverpassRouter } from './overpass/router';
import {
  createFaultInjector,
  getProviderName,
  type ProviderFaults,
  type ProviderName,
} from './providerFaults';
import { createVectorTileRouter } from './vectorTiles/router';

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

/** Takes a second to build, so the servers of one process share it. */
let sampleTown: Dataset | undefined;

function getSampleTown(): Dataset {
  return (sampleTown ??= createSampleTown());
}

export async function startProviderServer(
  port: number,
  dataset = getSampleTown(),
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
  app.use(createMediaWikiRouter(dataset));
  app.use('/images', createImageRouter(dataset));
  app.use('/overpass', createOverpassRouter(dataset));
  app.use('/osrm', createOsrmRouter(dataset));
  app.use('/vectorTiles', createVectorTileRouter(dataset));
  return {
    ...(await startHttpServer(app, port)),
    tour: dataset.tour,
    requests,
    setFaults(newFaults) {
      faults = newFaults;
    },
  };
}
