import { useEffect, useState } from 'react';
import { type StoreLifecycle } from '../stores/context';

/** A store that is created on mount, and runs until the component unmounts. */
export function useLocalStore<Store extends StoreLifecycle>(
  createStore: () => Store,
): Store {
  const [store] = useState(createStore);
  useEffect(() => {
    store.start?.();
    return () => store.stop?.();
  }, [store]);
  return store;
}
