import { randomUUID } from 'node:crypto';
import type { Episode, ReportInput, Resolution } from '@hereabouts/contracts';
import type { TestUser } from './testUsers';

/** Reports the second sentence by default, and returns the report's id. */
export async function submitTestReport(
  { api }: TestUser,
  episode: Episode,
  overrides: Partial<ReportInput> = {},
): Promise<string> {
  const report: ReportInput = {
    id: randomUUID(),
    episodeId: episode.id,
    episodeVersion: episode.version,
    sentenceIndexes: [1],
    category: 'factWrong',
    note: 'The plaque by the door says 1903.',
    ...overrides,
  };
  await api.callFunction('submitReport', { changeId: randomUUID(), report });
  return report.id;
}

/** Loads a report and resolves it, as the console does. */
export async function resolveTestReport(
  { api }: TestUser,
  reportId: string,
  resolution: Resolution,
): Promise<void> {
  const { currentEpisodeId } = await api.callFunction('getReportReview', {
    reportId,
  });
  await api.callFunction('resolveReport', {
    changeId: randomUUID(),
    reportId,
    currentEpisodeId,
    resolution,
  });
}

export function buildCorrection(text: string): Resolution {
  return { action: 'correct', sentences: [{ text, sourceIndexes: [0] }] };
}
