import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hereabouts/contracts';
import { SYNC_RATE_LIMIT } from '../accounts/syncRateLimit';
import { defineCallable, defineHttpEndpoint } from '../core/endpoints';
import { getReportReview } from './getReportReview';
import { listReportQueue, listReports } from './listReports';
import { resolveReport } from './resolveReport';
import { serveConsole } from './serveConsole';
import { submitReport } from './submitReport';

const reviewerOptions = {
  role: 'reviewer',
  rateLimit: { maxCount: 2000, windowMs: HOUR_MS },
} as const;

export const reportEndpoints = {
  submitReport: defineCallable(
    'submitReport',
    { rateLimit: { maxCount: 200, windowMs: DAY_MS } },
    submitReport,
  ),
  listReports: defineCallable(
    'listReports',
    { rateLimit: SYNC_RATE_LIMIT },
    listReports,
  ),
  listReportQueue: defineCallable(
    'listReportQueue',
    reviewerOptions,
    listReportQueue,
  ),
  getReportReview: defineCallable(
    'getReportReview',
    reviewerOptions,
    getReportReview,
  ),
  resolveReport: defineCallable(
    'resolveReport',
    { ...reviewerOptions, memory: '1GiB' },
    resolveReport,
  ),
  reviewConsole: defineHttpEndpoint(
    { cors: true, rateLimit: { maxCount: 600, windowMs: MINUTE_MS } },
    serveConsole,
  ),
};
