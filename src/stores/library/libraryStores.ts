import type { AccountContext } from '../account/accountStores';

export type LibraryStores = object;

export type LibraryContext = AccountContext & LibraryStores;

export function createLibraryStores(_context: AccountContext): LibraryStores {
  return {};
}
