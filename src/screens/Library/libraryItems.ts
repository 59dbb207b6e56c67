import type { WalkSession } from '@hereabouts/contracts';
import { getTargetKey } from '../../stores/content/manifest';
import type { Download } from '../../stores/library/downloads/describeDownload';
import type { LibraryStores } from '../../stores/library/libraryStores';
import type { ReportItem } from '../../stores/library/ReportStore';

export const LIBRARY_SECTIONS = ['walks', 'downloads', 'reports'] as const;
export type LibrarySection = (typeof LIBRARY_SECTIONS)[number];

export type LibraryItem = { key: string } & (
  | { section: 'walks'; walk: WalkSession }
  | { section: 'downloads'; download: Download }
  | { section: 'reports'; report: ReportItem }
);

export function listLibraryItems(
  { downloads, reports, walkHistory }: LibraryStores,
  section: LibrarySection,
): LibraryItem[] {
  switch (section) {
    case 'walks':
      return walkHistory.items.map((walk) => ({ key: walk.id, section, walk }));
    case 'downloads':
      return downloads.items.map((download) => ({
        key: getTargetKey(download.target),
        section,
        download,
      }));
    case 'reports':
      return reports.items.map((report) => ({
        key: report.id,
        section,
        report,
      }));
  }
}
