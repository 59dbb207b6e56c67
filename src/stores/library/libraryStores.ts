import type { AccountContext } from '../account/accountStores';
import {
  createContentStores,
  type ContentStores,
} from '../content/contentStores';

export type LibraryStores = ContentStores;

export type LibraryContext = AccountContext & LibraryStores;

export function createLibraryStores(context: AccountContext): LibraryStores {
  return createContentStores(context);
}
