import { z } from 'zod';
import { EPISODE_WORD_RANGE, MAX_REPORT_NOTE_LENGTH } from '../limits';

export const REPORT_CATEGORIES = [
  'factWrong',
  'wrongPlace',
  'translation',
  'other',
] as const;

export const reportInputSchema = z.object({
  id: z.uuid(),
  episodeId: z.uuid(),
  episodeVersion: z.int().min(1),
  sentenceIndexes: z.array(z.int().min(0)).min(1).max(EPISODE_WORD_RANGE.max),
  category: z.enum(REPORT_CATEGORIES),
  note: z.string().normalize().trim().max(MAX_REPORT_NOTE_LENGTH),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export const errorReportSchema = reportInputSchema.extend({
  episodeTitle: z.string(),
  state: z.enum(['open', 'confirmed', 'rejected']),
  createdAt: z.iso.datetime(),
  resolvedAt: z.iso.datetime().optional(),
  rejectionReason: z.string().optional(),
});
export type ErrorReport = z.infer<typeof errorReportSchema>;
