import { z } from 'zod';
import { walkInputSchema, walkSessionSchema } from '../models/walk';
import { changeSchema, emptySchema } from './common';

export const walkContracts = {
  /** Newest first, one page per call. */
  listWalks: {
    request: z.object({ cursor: z.string().max(100).optional() }),
    response: z.object({
      walks: z.array(walkSessionSchema),
      nextCursor: z.string().optional(),
    }),
  },
  saveWalk: {
    request: changeSchema.extend({ walk: walkInputSchema }),
    response: emptySchema,
  },
  deleteWalk: {
    request: changeSchema.extend({ walkId: z.uuid() }),
    response: emptySchema,
  },
  /** Publishes a snapshot. Sharing a walk again updates the same link. */
  shareWalk: {
    request: z.object({ walk: walkInputSchema }),
    response: z.object({ shareSlug: z.string(), url: z.string() }),
  },
  stopSharingWalk: {
    request: z.object({ walkId: z.uuid() }),
    response: emptySchema,
  },
};
