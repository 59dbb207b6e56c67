import type { UserContext } from '../context';
import { OutboxStore } from './OutboxStore';
import { PreferencesStore } from './PreferencesStore';

export interface AccountStores {
  outbox: OutboxStore;
  preferences: PreferencesStore;
}

export type AccountContext = UserContext & AccountStores;

export function createAccountStores(context: UserContext): AccountStores {
  const outbox = new OutboxStore(context);
  return { outbox, preferences: new PreferencesStore({ ...context, outbox }) };
}
