import type { Episode, Place } from '@hereabouts/contracts';
import { useStores } from '../../hooks/useStores';

export interface DisplayedNarration {
  place: Place;
  /** Absent while it is being prepared, and after that has failed. */
  episode?: Episode;
  hasFailed?: boolean;
}

/**
 * Absent between places. Outside a walk, a narration that has failed or ended
 * stays on screen. The caller must be an `observer`.
 */
export function useDisplayedNarration(): DisplayedNarration | undefined {
  const { player, walk } = useStores();
  if (player.place) {
    return { place: player.place, episode: player.episode };
  }
  if (walk.isActive) {
    return undefined;
  }
  if (player.failedNarration) {
    return { place: player.failedNarration.place, hasFailed: true };
  }
  return (
    player.lastNarration && {
      place: player.lastNarration.place,
      episode: player.lastEpisode,
    }
  );
}
