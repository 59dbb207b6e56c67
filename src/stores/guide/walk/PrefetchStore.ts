import { SECOND_MS, type Place } from '@hereabouts/contracts';
import { compareShallow, computed, makeAutoObservable, reaction } from 'mobx';
import type { Unsubscribe } from '../../../services/system';
import {
  canTriggerSoon,
  isTriggerImminent,
  selectPrefetchPlaces,
} from '../../../walk/prefetchSelection';
import type { ContentContext } from '../../content/contentStores';
import type { InterruptionStore } from '../audio/InterruptionStore';
import type { NarrationLoader } from '../audio/NarrationLoader';
import type { PlayerStore } from '../audio/PlayerStore';
import type { LocationStore } from '../location/LocationStore';
import { combineSubscriptions, runEffectWhile } from '../subscriptions';
import type { GuideStore } from './GuideStore';
import type { RouteProgressStore } from './RouteProgressStore';
import type { WalkStore } from './WalkStore';

/** Enough for one photo. Earlier, a nearer place often replaces the pending one. */
const PHOTO_LEAD_TIME_MS = 4 * SECOND_MS;

type Context = ContentContext & {
  guide: GuideStore;
  interruptions: InterruptionStore;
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

  private get canPrefetch(): boolean {
    const { interruptions, location, player } = this.context;
    return (
      // A narration that the user is waiting for gets the network to itself.
      player.status !== 'preparing' &&
      !player.isPaused &&
      interruptions.interruption !== 'call' &&
      canTriggerSoon(location.track)
    );
  }

  private get places(): Place[] {
    const { guide, routeProgress } = this.context;
    if (!this.canPrefetch) {
      return [];
    }
    const places = new Set([
      guide.pendingPlace,
      ...selectPrefetchPlaces(guide.unplayedCandidates),
      routeProgress.nextStop?.place,
    ]);
    return [...places].filter((place) => place !== undefined);
  }

  /** Also true between narrations. */
  private get isNarrationEnding(): boolean {
    const { durationMs, positionMs } = this.context.player;
    return durationMs - positionMs <= PHOTO_LEAD_TIME_MS;
  }

  /** The place that will probably start within seconds. */
  private get imminentPlace(): Place | undefined {
    const { guide } = this.context;
    if (!this.canPrefetch || !this.isNarrationEnding) {
      return undefined;
    }
    return (
      guide.pendingPlace ??
      guide.unplayedCandidates.find(isTriggerImminent)?.place
    );
  }

  /**
   * A photo costs far more data than a text, so it is fetched late. In the
   * background, only the lock screen shows it.
   */
  private get photoUrl(): string | undefined {
    return this.context.appState.isForeground
      ? this.imminentPlace?.photoUrl
      : this.imminentPlace?.thumbnailUrl;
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
      () => this.startPrefetching(),
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }

  private startPrefetching(): Unsubscribe {
    const { media, narrationLoader } = this.context;
    return combineSubscriptions(
      reaction(
        () => this.places,
        (places, previousPlaces) =>
          places
            .filter((place) => !previousPlaces?.includes(place))
            .forEach((place) => narrationLoader.prefetchNarration(place)),
        { fireImmediately: true },
      ),
      reaction(
        () => this.photoUrl,
        (url) => url && media.prefetchPhoto(url),
        { fireImmediately: true },
      ),
    );
  }
}
