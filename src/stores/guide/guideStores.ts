import type { LibraryContext } from '../library/libraryStores';

export type GuideStores = object;

export type GuideContext = LibraryContext & GuideStores;

export function createGuideStores(_context: LibraryContext): GuideStores {
  return {};
}
