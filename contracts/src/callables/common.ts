import { z } from 'zod';

export const emptySchema = z.object({});

/** A write from the outbox. The server applies each `changeId` once. */
export const changeSchema = z.object({ changeId: z.uuid() });
