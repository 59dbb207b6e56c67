import { z } from 'zod';
import { languageSchema } from '../language';
import {
  emailSchema,
  loginCodeSchema,
  preferencesSchema,
  userSchema,
} from '../models/user';
import { changeSchema, emptySchema } from './common';

export const accountContracts = {
  requestLoginCode: {
    /** A retry repeats `requestId` and does not send a second code. */
    request: z.object({
      requestId: z.uuid(),
      email: emailSchema,
      language: languageSchema,
    }),
    response: emptySchema,
  },
  verifyLoginCode: {
    /** A retry repeats `requestId` and does not count as a second use. */
    request: z.object({
      requestId: z.uuid(),
      email: emailSchema,
      code: loginCodeSchema,
      /** The initial language of a new account. */
      language: languageSchema,
    }),
    response: z.object({ customToken: z.string(), user: userSchema }),
  },
  getProfile: {
    request: emptySchema,
    response: z.object({ user: userSchema }),
  },
  updatePreferences: {
    request: changeSchema.extend({ preferences: preferencesSchema.partial() }),
    response: emptySchema,
  },
  deleteAccount: { request: emptySchema, response: emptySchema },
};
