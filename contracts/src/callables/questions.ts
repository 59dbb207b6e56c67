import { z } from 'zod';
import { languageSchema } from '../language';
import { episodeSchema } from '../models/episode';
import { placeIdSchema } from '../models/place';
import { questionSchema } from '../models/question';

export const questionContracts = {
  askQuestion: {
    request: questionSchema
      .pick({ id: true, walkId: true, placeId: true, text: true })
      .extend({ language: languageSchema }),
    response: z.object({
      question: questionSchema,
      /** `null` when the sources do not answer the question. */
      answer: episodeSchema.nullable(),
    }),
  },
  listSuggestedQuestions: {
    request: z.object({ placeId: placeIdSchema, language: languageSchema }),
    response: z.object({ questions: z.array(z.string()) }),
  },
};
