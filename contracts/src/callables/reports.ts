import { z } from 'zod';
import { errorReportSchema, reportInputSchema } from '../models/report';
import { changeSchema, emptySchema } from './common';

export const reportContracts = {
  submitReport: {
    request: changeSchema.extend({ report: reportInputSchema }),
    response: emptySchema,
  },
  /** The caller's own reports, newest first. */
  listReports: {
    request: emptySchema,
    response: z.object({ reports: z.array(errorReportSchema) }),
  },
};
