import { z } from 'zod';

/** UTC in ISO 8601, whose fraction of a second could otherwise have any length. */
export const timestampSchema = z.iso.datetime().max(30);
