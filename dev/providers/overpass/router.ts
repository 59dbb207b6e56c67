import { Router } from 'express';
import type { Dataset } from '../dataset';
import { requireUserAgent } from '../userAgent';
import { createElementIndex } from './elementIndex';
import { QuerySyntaxError } from './QueryScanner';
import { runQuery } from './runQuery';

function renderErrorPage({ message }: QuerySyntaxError): string {
  const escapedMessage = message
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;');
  return `<html><body><p><strong>Error</strong>: parse error: ${escapedMessage}</p></body></html>`;
}

export function createOverpassRouter({ osmElements }: Dataset): Router {
  const index = createElementIndex(osmElements);
  const router = Router().use(requireUserAgent(406));
  router.post('/api/interpreter', (request, response) => {
    try {
      const elements = runQuery(index, request.body?.data ?? '');
      response.json({ version: 0.6, generator: 'Overpass API', elements });
    } catch (error) {
      if (!(error instanceof QuerySyntaxError)) {
        throw error;
      }
      response.status(400).send(renderErrorPage(error));
    }
  });
  return router;
}
