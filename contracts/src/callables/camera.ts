import { z } from 'zod';
import { positionSchema } from '../geometry/position';
import { languageSchema } from '../language';
import { episodeSchema } from '../models/episode';
import { placeSchema } from '../models/place';
import { emptySchema } from './common';

export const MIN_CAMERA_CONFIDENCE = 0.5;

export const cameraContracts = {
  /** Caches the reference features of the places near `position`. */
  prepareCamera: {
    request: z.object({ position: positionSchema, language: languageSchema }),
    response: emptySchema,
  },
  identifyPhoto: {
    request: z.object({
      id: z.uuid(),
      /** Absent when the player is open outside a walk. */
      walkId: z.uuid().optional(),
      position: positionSchema,
      language: languageSchema,
      /** More than `MAX_PHOTO_BYTES` is refused with `photoTooLarge`. */
      photoBase64: z.string(),
    }),
    response: z.object({
      confidence: z.number().min(0).max(1),
      /** `null` below `MIN_CAMERA_CONFIDENCE`. */
      match: z
        .object({ place: placeSchema, episode: episodeSchema.nullable() })
        .nullable(),
    }),
  },
};
