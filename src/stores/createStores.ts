import {
  createAccountStores,
  type AccountStores,
} from './account/accountStores';
import type { StoreLifecycle, UserContext } from './context';
import { createGuideStores, type GuideStores } from './guide/guideStores';
import {
  createLibraryStores,
  type LibraryStores,
} from './library/libraryStores';
import { QuestionStore } from './questions/QuestionStore';

export type Stores = UserContext &
  AccountStores &
  LibraryStores &
  GuideStores & {
    questions: QuestionStore;
    /** Each store comes after the stores that it uses. */
    startOrder: StoreLifecycle[];
  };

/** Builds one user's stores. Sign-out discards them, so none needs a reset. */
export function createStores(context: UserContext): Stores {
  const account = createAccountStores(context);
  const library = createLibraryStores({ ...context, ...account });
  const guide = createGuideStores({ ...context, ...account, ...library });
  const questions = new QuestionStore({
    ...context,
    ...account,
    ...library,
    ...guide,
  });
  const stores = { ...account, ...library, ...guide, questions };
  return { ...context, ...stores, startOrder: Object.values<object>(stores) };
}
