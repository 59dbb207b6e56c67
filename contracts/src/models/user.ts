import { z } from 'zod';
import { languageSchema } from '../language';
import { LOGIN_CODE_LENGTH, MAX_EMAIL_LENGTH } from '../limits';
import { placeIdSchema } from './place';
import { timestampSchema } from './timestamp';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

/** Accepts a pasted code with separators, such as `482 913`. */
export const loginCodeSchema = z
  .string()
  .max(32)
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .length(LOGIN_CODE_LENGTH)
  .regex(/^\d+$/);

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5] as const;

export const preferencesSchema = z.object({
  language: languageSchema,
  textSize: z.enum(['normal', 'large', 'extraLarge']),
  betweenMode: z.enum(['episodes', 'music']),
  isWifiOnly: z.boolean(),
  voice: z.enum(['device', 'server']),
  playbackRate: z.literal(PLAYBACK_RATES),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'en',
  textSize: 'normal',
  betweenMode: 'episodes',
  isWifiOnly: true,
  voice: 'device',
  playbackRate: 1,
};

export const userSchema = preferencesSchema.extend({
  id: z.string(),
  email: z.string(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const savedPlaceSchema = z.object({
  placeId: placeIdSchema,
  savedAt: timestampSchema,
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;
