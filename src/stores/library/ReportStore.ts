import {
  errorReportSchema,
  reportInputSchema,
  type Episode,
  type ErrorReport,
  type ReportInput,
} from '@hereabouts/contracts';
import { computed, makeObservable } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { runInBackground } from '../backgroundTask';
import type { ContentContext } from '../content/contentStores';
import { SyncedRecords, type FirstLoad } from './SyncedRecords';
import { getTimestamp, sortNewestFirst } from './timestamps';

type ReportDraft = Pick<ReportInput, 'sentenceIndexes' | 'category' | 'note'>;

export interface ReportItem extends Omit<ErrorReport, 'state'> {
  state: ErrorReport['state'] | 'waitingToSend';
}

export class ReportStore {
  private readonly records: SyncedRecords<ErrorReport>;

  constructor(private readonly context: ContentContext) {
    this.records = new SyncedRecords(context, {
      name: 'reports',
      schema: errorReportSchema,
      getId: ({ id }) => id,
    });
    makeObservable(this, { items: computed });
  }

  /** Newest first. */
  get items(): ReportItem[] {
    const reports = this.records.values.map((report): ReportItem =>
      this.records.isPending(report.id)
        ? { ...report, state: 'waitingToSend' }
        : report,
    );
    return sortNewestFirst(reports, ({ createdAt }) => createdAt);
  }

  get firstLoad(): FirstLoad {
    return this.records.firstLoad;
  }

  start(): Promise<void> {
    return this.records.start();
  }

  /** Never rejects: a failure shows in `firstLoad`. */
  refreshFromServer(): Promise<void> {
    const { services } = this.context;
    const refresh = this.records.refreshRecords(async () => {
      const response = await services.api.callFunction('listReports', {});
      return { values: response.reports };
    });
    return runInBackground(refresh, services);
  }

  /** Works offline. Rejects when `draft` violates `reportInputSchema`. */
  async submitReport(episode: Episode, draft: ReportDraft): Promise<void> {
    const report = reportInputSchema.parse({
      ...draft,
      id: createUuid(),
      episodeId: episode.id,
      episodeVersion: episode.version,
    });
    await this.records.saveRecord(
      {
        ...report,
        episodeTitle: episode.title,
        state: 'open',
        createdAt: getTimestamp(this.context.services.clock),
      },
      'submitReport',
      { report },
    );
  }
}
