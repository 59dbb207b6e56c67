import { z } from 'zod';
import { MAX_QUESTION_LENGTH } from '../limits';
import { placeIdSchema } from './place';

export const questionTextSchema = z
  .string()
  .normalize()
  .trim()
  .min(1)
  .max(MAX_QUESTION_LENGTH);

export const questionSchema = z.object({
  id: z.uuid(),
  walkId: z.uuid().optional(),
  placeId: placeIdSchema,
  text: questionTextSchema,
  answerEpisodeId: z.uuid().optional(),
  /** Whether asking the same again gives another answer. */
  isRepeatable: z.boolean().optional(),
  askedAt: z.iso.datetime(),
});
export type Question = z.infer<typeof questionSchema>;
