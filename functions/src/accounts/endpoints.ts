import { defineCallable, definePublicCallable } from '../core/endpoints';
import { getProfile, updatePreferences } from './profile';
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
};
