import type { AccountContext } from '../account/accountStores';
import {
  createContentStores,
  type ContentStores,
} from '../content/contentStores';
import { DownloadStore } from './downloads/DownloadStore';
import { ReportStore } from './ReportStore';
import { RouteStore } from './RouteStore';
import { SavedPlaceStore } from './SavedPlaceStore';
import { WalkHistoryStore } from './WalkHistoryStore';

export interface LibraryStores extends ContentStores {
  savedPlaces: SavedPlaceStore;
  routes: RouteStore;
  walkHistory: WalkHistoryStore;
  reports: ReportStore;
  downloads: DownloadStore;
}

export type LibraryContext = AccountContext & LibraryStores;

export function createLibraryStores(
  accountContext: AccountContext,
): LibraryStores {
  const contentStores = createContentStores(accountContext);
  const context = { ...accountContext, ...contentStores };
  const savedPlaces = new SavedPlaceStore(context);
  const routes = new RouteStore(context);
  return {
    ...contentStores,
    savedPlaces,
    routes,
    walkHistory: new WalkHistoryStore(context),
    reports: new ReportStore(context),
    downloads: new DownloadStore({ ...context, routes }),
  };
}
