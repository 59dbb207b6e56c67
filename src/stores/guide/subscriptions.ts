import { reaction } from 'mobx';
import type { Unsubscribe } from '../../services/system';

export function combineSubscriptions(
  ...subscriptions: Unsubscribe[]
): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/**
 * Calls `startEffect` for each truthy result of the observed `getValue`, the
 * current one included. The function that it returns runs when the result
 * changes and at unsubscription.
 */
export function runEffectWhile<Value>(
  getValue: () => Value | false | undefined,
  startEffect: (value: Value) => Unsubscribe,
): Unsubscribe {
  let stopEffect: Unsubscribe | undefined;
  const stopReaction = reaction(
    getValue,
    (value) => {
      stopEffect?.();
      stopEffect = value ? startEffect(value) : undefined;
    },
    { fireImmediately: true },
  );
  return () => {
    stopReaction();
    stopEffect?.();
  };
}
