import { createContext, useContext, type Context } from 'react';
import type { Stores } from '../stores/createStores';
import type { RootStore } from '../stores/RootStore';

export const RootStoreContext = createContext<RootStore | undefined>(undefined);
export const StoresContext = createContext<Stores | undefined>(undefined);

function useRequiredContext<Value>(
  context: Context<Value | undefined>,
  name: string,
): Value {
  const value = useContext(context);
  if (!value) {
    throw new Error(`${name} has no provider above this component`);
  }
  return value;
}

export function useRootStore(): RootStore {
  return useRequiredContext(RootStoreContext, 'RootStoreContext');
}

/** Available on the screens of a signed-in user. */
export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}
