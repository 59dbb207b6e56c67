import {
  MAX_AREA_PART_COUNT,
  SECOND_MS,
  type Place,
} from '@hereabouts/contracts';
import { computedStruct, makeAutoObservable, reaction } from 'mobx';
import type { Unsubscribe } from '../../../services/system';
import { selectAreaPart, type AreaPart } from '../../../walk/areaSelection';
import type { LibraryContext } from '../../library/libraryStores';
import type { AudioOutputStore } from '../audio/AudioOutputStore';
import type { NarrationLoader } from '../audio/NarrationLoader';
import type { Narration, PlayerStore } from '../audio/PlayerStore';
import type { DeadlineClock } from '../DeadlineClock';
import type { LocationStore } from '../location/LocationStore';
import type { NearbyStore } from '../location/NearbyStore';
import { combineSubscriptions, runEffectWhile } from '../subscriptions';
import type { GuideStore } from './GuideStore';
import { HeardAreaParts } from './HeardAreaParts';
import type { WalkStore } from './WalkStore';

const AREA_DELAY_MS = 60 * SECOND_MS;
/** Leaves time for a slow call and its retry. */
const PREFETCH_DELAY_MS = 40 * SECOND_MS;
const PART_INDEXES = [...Array(MAX_AREA_PART_COUNT).keys()];

type Context = LibraryContext & {
  audioOutput: AudioOutputStore;
  deadlineClock: DeadlineClock;
  guide: GuideStore;
  location: LocationStore;
  narrationLoader: NarrationLoader;
  nearby: NearbyStore;
  player: PlayerStore;
  walk: WalkStore;
};

/** Fills long silences with episodes about the neighbourhood and the town. */
export class AreaEpisodeStore {
  private phase: 'waiting' | 'prefetching' | 'due' = 'waiting';
  /** Skipped until the next reconnect or walk. */
  private readonly failedAreaIds = new Set<string>();
  private readonly heardParts: HeardAreaParts;
  private unsubscribe?: Unsubscribe;

  constructor(private readonly context: Context) {
    this.heardParts = new HeardAreaParts(context);
    makeAutoObservable<this, 'context' | 'nextPart'>(this, {
      context: false,
      nextPart: computedStruct,
    });
  }

  /** Nothing plays, and no place in range is left to narrate. */
  private get isSilent(): boolean {
    const { guide, location, preferences, walk } = this.context;
    return (
      walk.isActive &&
      preferences.values.betweenMode === 'episodes' &&
      guide.isPlayerFree &&
      location.isOnFoot &&
      (location.signal === 'good' || location.signal === 'weak')
    );
  }

  /** Absent until the silence is long enough for a prefetch. */
  private get nextPart(): AreaPart | undefined {
    return this.phase === 'waiting'
      ? undefined
      : selectAreaPart(
          this.context.nearby.topicAreas
            .filter(({ id }) => !this.failedAreaIds.has(id))
            .flatMap((area) => this.listParts(area)),
        );
  }

  private get isPreempted(): boolean {
    const { guide, player, preferences } = this.context;
    return (
      player.narration?.trigger === 'silence' &&
      (guide.pendingPlace !== undefined ||
        preferences.values.betweenMode === 'music')
    );
  }

  async start(): Promise<void> {
    await this.heardParts.start();
    this.unsubscribe = combineSubscriptions(
      this.watchSilence(),
      this.watchPreemption(),
      this.watchFailures(),
      this.context.player.completions.addListener((narration) =>
        this.handleCompletion(narration),
      ),
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }

  private watchSilence(): Unsubscribe {
    const { narrationLoader, player } = this.context;
    return combineSubscriptions(
      runEffectWhile(
        () => this.isSilent,
        () => this.startSilenceTimers(),
      ),
      reaction(
        () => this.nextPart,
        (part) =>
          part && narrationLoader.prefetchNarration(part.area, part.partIndex),
      ),
      reaction(
        () => this.isSilent && this.phase === 'due' && this.nextPart,
        (part) =>
          part &&
          player.startNarration({
            place: part.area,
            partIndex: part.partIndex,
            trigger: 'silence',
          }),
      ),
    );
  }

  /** An area episode ends after its current sentence, or before its first. */
  private watchPreemption(): Unsubscribe {
    const { audioOutput, player } = this.context;
    return combineSubscriptions(
      runEffectWhile(
        () => this.isPreempted && audioOutput.channels.narration,
        (playback) => playback.onSentenceGap(() => player.cancelNarration()),
      ),
      reaction(
        () => this.isPreempted && player.status === 'preparing',
        (isCancellable) => isCancellable && player.cancelNarration(),
      ),
    );
  }

  private watchFailures(): Unsubscribe {
    const { network, player, walk } = this.context;
    return combineSubscriptions(
      reaction(
        () => player.failedNarration,
        (failed) =>
          failed?.trigger === 'silence' &&
          this.failedAreaIds.add(failed.place.id),
      ),
      reaction(
        () => walk.isActive && network.isOnline,
        () => this.failedAreaIds.clear(),
      ),
    );
  }

  private startSilenceTimers(): Unsubscribe {
    const { deadlineClock } = this.context;
    return combineSubscriptions(
      deadlineClock.startTimer(
        () => this.setPhase('prefetching'),
        PREFETCH_DELAY_MS,
      ),
      deadlineClock.startTimer(() => this.setPhase('due'), AREA_DELAY_MS),
      () => this.setPhase('waiting'),
    );
  }

  private setPhase(phase: typeof this.phase): void {
    this.phase = phase;
  }

  /** Until a reply gives the area's part count, every part may exist. */
  private listParts(area: Place): AreaPart[] {
    const { episodes, network, preferences, walk } = this.context;
    const lookups = PART_INDEXES.map((partIndex) =>
      episodes.getLookup(area.id, preferences.values.language, partIndex),
    );
    const partCount = lookups.find((lookup) => lookup)?.partCount;
    return PART_INDEXES.slice(0, partCount)
      .filter((partIndex) =>
        lookups[partIndex] ? lookups[partIndex].episode : network.isOnline,
      )
      .map((partIndex) => ({
        area,
        partIndex,
        isPlayedInWalk: walk.hasPlayed(area, partIndex),
        heardAtMs: this.heardParts.getHeardAtMs(area, partIndex),
      }));
  }

  private handleCompletion({ place, partIndex = 0 }: Narration): void {
    if (place.category === 'area') {
      this.heardParts.markPartHeard(place, partIndex);
    }
  }
}
