import { z } from 'zod';
import { languageSchema } from '../language';
import { ANSWER_WORD_RANGE, EPISODE_WORD_RANGE } from '../limits';
import { episodeSchema, type Episode } from '../models/episode';
import { errorReportSchema, reportInputSchema } from '../models/report';
import { countWords } from '../text';
import { changeSchema, emptySchema } from './common';

export const MAX_REJECTION_REASON_LENGTH = 500;
/** Several times the length of the longest sentence that is easy to hear. */
export const MAX_SENTENCE_LENGTH = 1000;
/** Several times the number of sources that an episode has. */
const MAX_CITED_SOURCE_COUNT = 50;

/** A report as a reviewer sees it, which is without its author. */
export const queuedReportSchema = errorReportSchema.extend({
  language: languageSchema,
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;

const correctedSentenceSchema = z.object({
  text: z
    .string()
    .max(MAX_SENTENCE_LENGTH)
    .normalize()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .refine((text) => countWords(text) > 0, 'text must contain a word'),
  sourceIndexes: z
    .array(z.int().min(0))
    .min(1)
    .max(MAX_CITED_SOURCE_COUNT)
    .overwrite((indexes) => [...new Set(indexes)]),
});
export type CorrectedSentence = z.infer<typeof correctedSentenceSchema>;

/** A correction has no minimum, so that a false sentence can always go. */
export function getMaxWordCount(kind: Episode['kind']): number {
  return kind === 'answer' ? ANSWER_WORD_RANGE.max : EPISODE_WORD_RANGE.max;
}

const resolutionSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('correct'),
    /** The whole new text. It cites the sources of the newest version. */
    sentences: z
      .array(correctedSentenceSchema)
      .min(1)
      .max(EPISODE_WORD_RANGE.max),
  }),
  /** The version that plays now no longer has the reported error. */
  z.object({ action: z.literal('confirmFixed') }),
  z.object({ action: z.literal('withdraw') }),
  z.object({
    action: z.literal('reject'),
    reason: z
      .string()
      .normalize()
      .trim()
      .min(1)
      .max(MAX_REJECTION_REASON_LENGTH),
  }),
]);
export type Resolution = z.infer<typeof resolutionSchema>;

const reportReviewSchema = z.object({
  report: queuedReportSchema,
  /** Reports on any version of the same episode, newest first. */
  otherReports: z.array(queuedReportSchema),
  /** Newest first. */
  versions: z.array(episodeSchema).min(1),
  /** `null` when no version plays. */
  currentEpisodeId: z.uuid().nullable(),
  /** One per source, for the reported and the newest version. */
  extractsByEpisodeId: z.record(z.uuid(), z.array(z.string())),
});
export type ReportReview = z.infer<typeof reportReviewSchema>;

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
  /** For reviewers. Open reports come oldest first, the others newest first. */
  listReportQueue: {
    request: z.object({
      state: errorReportSchema.shape.state,
      language: languageSchema.optional(),
      cursor: z.string().max(100).optional(),
    }),
    response: z.object({
      reports: z.array(queuedReportSchema),
      /** Across all pages. */
      totalCount: z.int(),
      nextCursor: z.string().optional(),
    }),
  },
  /** For reviewers. */
  getReportReview: {
    request: z.object({ reportId: z.uuid() }),
    response: reportReviewSchema,
  },
  /**
   * For reviewers. Fails with `conflict` when the report is already resolved
   * or `currentEpisodeId` is no longer the version that plays.
   */
  resolveReport: {
    request: changeSchema.extend({
      reportId: z.uuid(),
      currentEpisodeId: z.uuid().nullable(),
      resolution: resolutionSchema,
    }),
    response: emptySchema,
  },
};
