import { z } from 'zod';
import { placeIdSchema } from '../models/place';
import { savedPlaceSchema } from '../models/user';
import { changeSchema, emptySchema } from './common';

export const savedPlaceContracts = {
  listSavedPlaces: {
    request: emptySchema,
    response: z.object({ savedPlaces: z.array(savedPlaceSchema) }),
  },
  savePlace: {
    request: changeSchema.extend({ savedPlace: savedPlaceSchema }),
    response: emptySchema,
  },
  deleteSavedPlace: {
    request: changeSchema.extend({ placeId: placeIdSchema }),
    response: emptySchema,
  },
};
