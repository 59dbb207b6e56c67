import { languageSchema, queuedReportSchema } from '@hereabouts/contracts';
import { z } from 'zod';

const routeSchema = z.object({
  state: queuedReportSchema.shape.state.catch('open'),
  language: languageSchema.optional().catch(undefined),
  /** The cursors of the second to the current page. */
  cursors: z.array(z.string()),
  reportId: z.uuid().optional().catch(undefined),
});

/** The query string is the console's only navigation state. */
export type ConsoleRoute = z.infer<typeof routeSchema>;

export function parseRoute(queryString: string): ConsoleRoute {
  const parameters = new URLSearchParams(queryString);
  return routeSchema.parse({
    ...Object.fromEntries(parameters),
    cursors: parameters.getAll('cursor'),
  });
}

export function formatRoute({ cursors, ...fields }: ConsoleRoute): string {
  const parameters = new URLSearchParams([
    ...Object.entries(fields).filter(([, value]) => value !== undefined),
    ...cursors.map((cursor) => ['cursor', cursor]),
  ]);
  return `?${parameters}`;
}
