import express from 'express';
import type { Request } from 'firebase-functions/https';
import type { DependencyProvider } from '../../functions/src/core/endpoints';
import { createFunctions } from '../../functions/src/createFunctions';
import { FUNCTIONS_PATH } from '../addresses';
import { startHttpServer, type RunningServer } from '../stack/httpServer';

/**
 * Serves every function from the current process, at the emulator's paths.
 * The Functions emulator needs one process per function and concurrent call.
 */
export async function startFunctionsHost(
  port: number,
  getDependencies: DependencyProvider,
): Promise<RunningServer> {
  const app = express();
  app.use(express.json({ limit: '32mb' }));
  for (const [name, handleRequest] of Object.entries(
    createFunctions(getDependencies),
  )) {
    app.use(`${FUNCTIONS_PATH}/${name}`, (request, response) =>
      handleRequest(request as Request, response),
    );
  }
  const server = await startHttpServer(app, port);
  return { ...server, url: server.url + FUNCTIONS_PATH };
}
