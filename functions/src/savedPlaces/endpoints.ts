import { SYNC_RATE_LIMIT } from '../accounts/syncRateLimit';
import { defineCallable } from '../core/endpoints';
import { deleteSavedPlace, listSavedPlaces, savePlace } from './savedPlaces';

const options = { rateLimit: SYNC_RATE_LIMIT };

export const savedPlaceEndpoints = {
  listSavedPlaces: defineCallable('listSavedPlaces', options, listSavedPlaces),
  savePlace: defineCallable('savePlace', options, savePlace),
  deleteSavedPlace: defineCallable(
    'deleteSavedPlace',
    options,
    deleteSavedPlace,
  ),
};
