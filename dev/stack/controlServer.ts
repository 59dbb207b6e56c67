import express from 'express';
import { getLocalUrl, PORTS } from '../addresses';
import type { Faults } from '../controlClient';
import type { FileMediaStore } from '../fakes/fileMediaStore';
import type { ProviderServer } from '../providers/providerServer';
import { startHttpServer, type RunningServer } from './httpServer';
import type { MailServer } from './mailServer';

/** Gives the preview's panel and the acceptance tests access to the stack. */
export function startControlServer(
  mailServer: MailServer,
  providerServer: ProviderServer,
  mediaStore: FileMediaStore,
): Promise<RunningServer> {
  const app = express();
  app.use((_request, response, next) => {
    response.set('Access-Control-Allow-Origin', getLocalUrl('preview'));
    response.set('Access-Control-Allow-Headers', 'Content-Type');
    next();
  });
  app.get('/inbox', (_request, response) => response.json(mailServer.messages));
  app.get('/tour', (_request, response) => response.json(providerServer.tour));
  app.post('/faults', express.json(), async (request, response) => {
    const faults: Faults = request.body;
    providerServer.setFaults(faults.providers ?? {});
    mailServer.setFailing(faults.isMailFailing ?? false);
    await mediaStore.setFault(faults.media ?? {});
    response.json({});
  });
  return startHttpServer(app, PORTS.control);
}
