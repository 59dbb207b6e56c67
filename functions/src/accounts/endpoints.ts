import {
  defineCallable,
  definePublicCallable,
  defineScheduledJob,
} from '../core/endpoints';
import { deleteAccount } from './deleteAccount';
import { getProfile, updatePreferences } from './profile';
import { purgeData } from './purgeData';
import { requestLoginCode } from './requestLoginCode';
import { SYNC_RATE_LIMIT } from './syncRateLimit';
import { verifyLoginCode } from './verifyLoginCode';

const options = { rateLimit: SYNC_RATE_LIMIT };

export const accountEndpoints = {
  requestLoginCode: definePublicCallable('requestLoginCode', requestLoginCode),
  verifyLoginCode: definePublicCallable('verifyLoginCode', verifyLoginCode),
  getProfile: defineCallable('getProfile', options, getProfile),
  updatePreferences: defineCallable(
    'updatePreferences',
    options,
    updatePreferences,
  ),
  deleteAccount: defineCallable('deleteAccount', options, deleteAccount),
  purgeData: defineScheduledJob('every 60 minutes', purgeData),
};
