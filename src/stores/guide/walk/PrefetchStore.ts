import { compareShallow, computed, makeAutoObservable, reaction } from 'mobx';
import type { Unsubscribe } from '../../../services/system';
import {
  selectPrefetchPlaces,
  canTriggerSoon,
} from '../../../walk/prefetchSelection';
import type { AccountContext } from '../../account/accountStores';
import type { NarrationLoader } from '../audio/NarrationLoader';
import type { PlayerStore } from '../audio/PlayerStore';
import type { LocationStore } from '../location/LocationStore';
import { runEffectWhile } from '../subscriptions';
import type { GuideStore } from './GuideStore';
import type { RouteProgressStore } from './RouteProgressStore';
import type { WalkStore } from './WalkStore';
import type { Place } from '@hereabouts/contracts';

type Context = AccountContext & {
  guide: GuideStore;
  location: LocationStore;
  narrationLoader: NarrationLoader;
  player: PlayerStore;
  routeProgress: RouteProgressStore;
  walk: WalkStore;
};

/** Prepares the places that are likely to play next, before they trigger. */
export class PrefetchStore {
  private unsubscribe?: Unsubscribe;

  constructor(private readonly context: Context) {
    makeAutoObservable<this, 'context' | 'places'>(this, {
      context: false,
      places: computed({ equals: compareShallow }),
    });
  }

  private get places(): Place[] {
    const { guide, location, player, routeProgress } = this.context;
    // A narration that the user is waiting for gets the network to itself.
    const isUserWaiting = player.status === 'preparing';
    if (isUserWaiting || player.isPaused || !canTriggerSoon(location.track)) {
      return [];
    }
    const places = new Set([
      guide.pendingPlace,
      ...selectPrefetchPlaces(guide.unplayedCandidates),
      routeProgress.nextStop?.place,
    ]);
    return [...places].filter((place) => place !== undefined);
  }

  /** A new value makes every selected place worth preparing again. */
  private get prefetchKey(): string | false {
    const { network, preferences, walk } = this.context;
    const { language, voice } = preferences.values;
    return walk.isActive && network.isOnline && `${language}/${voice}`;
  }

  start(): void {
    this.unsubscribe = runEffectWhile(
      () => this.prefetchKey,
      () =>
        reaction(
          () => this.places,
          (places, previousPlaces) =>
            places
              .filter((place) => !previousPlaces?.includes(place))
              .forEach((place) =>
                this.context.narrationLoader.prefetchNarration(place),
              ),
          { fireImmediately: true },
        ),
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }
}
