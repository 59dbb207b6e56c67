import { SYNC_RATE_LIMIT } from '../accounts/syncRateLimit';
import { defineCallable } from '../core/endpoints';
import { deleteWalk } from './deleteWalk';
import { listWalks } from './listWalks';
import { saveWalk } from './saveWalk';

const options = { rateLimit: SYNC_RATE_LIMIT };

export const walkEndpoints = {
  listWalks: defineCallable('listWalks', options, listWalks),
  saveWalk: defineCallable('saveWalk', options, saveWalk),
  deleteWalk: defineCallable('deleteWalk', options, deleteWalk),
};
