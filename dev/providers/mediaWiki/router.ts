import { Router, type Request, type RequestHandler } from 'express';
import type { Dataset } from '../dataset';
import { requireUserAgent } from '../userAgent';
import { ApiCall, MediaWikiError } from './ApiCall';
import { getEntities } from './getEntities';
import { queryPages } from './queryPages';
import { getWiki } from './wiki';

/** Editions that a client might wrongly derive from the app language `nb`. */
const NONEXISTENT_WIKI_PATHS = [
  '/wikipedia/nb',
  '/wikivoyage/nb',
  '/wikivoyage/no',
];

function validateMainParameters(call: ApiCall, action: string): void {
  const expectedValues = { action, format: 'json', formatversion: '2' };
  for (const [name, expectedValue] of Object.entries(expectedValues)) {
    if (call.getText(name) !== expectedValue) {
      throw new MediaWikiError(
        'badvalue',
        `Parameter "${name}" must be ${expectedValue}, received ${call.getText(name)}.`,
      );
    }
  }
  // Recognized, but the modules' own continuation values hold all the state.
  call.getText('continue');
}

function createActionHandlers(
  action: string,
  runAction: (call: ApiCall, request: Request) => object | Promise<object>,
): RequestHandler[] {
  const handleRequest: RequestHandler = async (request, response) => {
    const call = new ApiCall(
      new URL(request.originalUrl, `http://${request.get('Host')}`),
    );
    try {
      validateMainParameters(call, action);
      const result = await runAction(call, request);
      response.json({ ...result, warnings: call.collectWarnings() });
    } catch (error) {
      if (!(error instanceof MediaWikiError)) {
        throw error;
      }
      const { code, message, details } = error;
      response
        .set('MediaWiki-API-Error', code)
        .json({ error: { code, info: message, ...details } });
    }
  };
  return [requireUserAgent(403), handleRequest];
}

/** Serves Wikipedia, Wikivoyage, Commons and Wikidata. */
export function createMediaWikiRouter(dataset: Dataset): Router {
  const createQueryHandlers = (site: string): RequestHandler[] =>
    createActionHandlers('query', (call, { params }) =>
      queryPages(getWiki(dataset, site, params.language?.toString()), call),
    );
  return Router()
    .use(NONEXISTENT_WIKI_PATHS, (_request, response) =>
      response.sendStatus(404),
    )
    .get('/wikipedia/:language/w/api.php', createQueryHandlers('wikipedia'))
    .get('/wikivoyage/:language/w/api.php', createQueryHandlers('wikivoyage'))
    .get('/commons/w/api.php', createQueryHandlers('commons'))
    .get(
      '/wikidata/w/api.php',
      createActionHandlers('wbgetentities', (call) =>
        getEntities(dataset.wikidataEntities, call),
      ),
    );
}
