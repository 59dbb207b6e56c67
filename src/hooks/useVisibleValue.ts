import { useIsFocused } from '@react-navigation/native';
import { untracked } from 'mobx';
import { useStores } from './useStores';

/**
 * Observes `getValue` only while the user can see the screen, so that it causes
 * no render while covered or in the background. The caller must be an `observer`.
 */
export function useVisibleValue<Value>(getValue: () => Value): Value {
  const { appState } = useStores();
  const isVisible = useIsFocused() && appState.isForeground;
  return isVisible ? getValue() : untracked(getValue);
}
