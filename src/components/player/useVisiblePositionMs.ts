import { useIsFocused } from '@react-navigation/native';
import { untracked } from 'mobx';
import { useStores } from '../../hooks/useStores';

/** The playback position, which causes no render while the screen is covered. */
export function useVisiblePositionMs(): number {
  const { player } = useStores();
  return useIsFocused()
    ? player.positionMs
    : untracked(() => player.positionMs);
}
