import {
  MAX_BATCH_SIZE,
  splitIntoChunks,
  type Language,
  type Place,
} from '@hereabouts/contracts';
import { compareStructural, observable, reaction, runInAction } from 'mobx';
import pLimit from 'p-limit';
import type { Unsubscribe } from '../../services/system';
import { runInBackground } from '../backgroundTask';
import type { ManifestContext } from './manifestContext';
import { PlaceRecords, type PlaceEntry } from './PlaceRecords';
import { ReferenceSet } from './ReferenceSet';
import { RequestDeduplicator } from './RequestDeduplicator';

/** More than the candidates of a day's walk in a dense city. */
const MAX_UNREFERENCED_PLACE_COUNT = 5000;

/** Places by id. Those that no other store refers to stay in memory only. */
export class PlaceStore {
  /** Stored on the phone, and loaded in the current language without a request. */
  readonly references = new ReferenceSet();
  /** Stored on the phone, but too many to load before `loadPlaces` asks. */
  readonly lazyReferences = new ReferenceSet();
  private readonly entries = observable.map<string, PlaceEntry>([], {
    deep: false,
  });
  private readonly requests = new RequestDeduplicator<void>();
  /** Concurrent loads would each read the same records. */
  private readonly runExclusiveTask = pLimit(1);
  private readonly records: PlaceRecords;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly context: ManifestContext) {
    this.records = new PlaceRecords(context.storage);
  }

  async start(): Promise<void> {
    const { manifests, services } = this.context;
    await this.records.start();
    this.subscriptions = [
      reaction(
        () => this.references.ids,
        (ids, previousIds) => {
          const addedIds = [...ids].filter((id) => !previousIds.has(id));
          runInBackground(this.loadReferencedPlaces(addedIds), services);
        },
      ),
      reaction(
        () => [this.language, manifests.placesById],
        () => runInBackground(this.loadReferencedPlaces(), services),
      ),
      reaction(
        () => this.lazyReferences.ids,
        () => runInBackground(this.storeLazyPlaces(), services),
      ),
    ];
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  async refreshFromServer(): Promise<void> {
    await this.records.deleteEntries(
      this.records.listIds().filter((id) => !this.isReferenced(id)),
    );
    await this.loadReferencedPlaces();
    await this.storeLazyPlaces();
  }

  /** Observable. In another language until the current one has been loaded. */
  getPlace(placeId: string): Place | undefined {
    return this.getEntry(placeId)?.place;
  }

  /** Observable. In the order of `placeIds`, without places that are not loaded. */
  getPlaces(placeIds: readonly string[]): Place[] {
    return placeIds.flatMap((placeId) => this.getPlace(placeId) ?? []);
  }

  /** `language` is that of the call that returned `places`. */
  rememberPlaces(places: readonly Place[], language = this.language): void {
    runInAction(() => {
      places.forEach((place) => this.setEntry({ language, place }));
      this.evictEntries();
    });
    this.storeReferencedPlaces(places.map(({ id }) => id));
  }

  /** For places that a screen passes on, whose language it does not know. */
  addMissingPlaces(places: readonly Place[]): void {
    this.rememberPlaces(places.filter(({ id }) => !this.getPlace(id)));
  }

  /**
   * Reads the phone first and requests the rest. A failed call rejects with its
   * `ApiError`, unless every place is available in some language.
   */
  async loadPlaces(placeIds: readonly string[]): Promise<Place[]> {
    await this.readStoredPlaces(placeIds);
    try {
      await this.fetchMissingPlaces(placeIds);
    } catch (error) {
      if (placeIds.some((placeId) => !this.getPlace(placeId))) {
        throw error;
      }
    }
    return this.getPlaces(placeIds);
  }

  private get language(): Language {
    return this.context.preferences.values.language;
  }

  private getEntry(placeId: string): PlaceEntry | undefined {
    const entries = [
      this.entries.get(placeId),
      this.context.manifests.placesById.get(placeId),
    ].filter((entry) => entry !== undefined);
    return (
      entries.find(({ language }) => language === this.language) ?? entries[0]
    );
  }

  private isReferenced(id: string): boolean {
    return this.references.ids.has(id) || this.lazyReferences.ids.has(id);
  }

  private listMissingIds(placeIds: readonly string[]): string[] {
    return [...new Set(placeIds)].filter(
      (placeId) => this.getEntry(placeId)?.language !== this.language,
    );
  }

  private setEntry(entry: PlaceEntry): void {
    const previous = this.entries.get(entry.place.id);
    const isLateReply =
      entry.language !== this.language && previous?.language === this.language;
    if (!isLateReply && !compareStructural(entry, previous)) {
      this.entries.set(entry.place.id, entry);
    }
  }

  private evictEntries(): void {
    [...this.entries.keys()]
      .filter((placeId) => !this.references.ids.has(placeId))
      .slice(0, -MAX_UNREFERENCED_PLACE_COUNT)
      .forEach((placeId) => this.entries.delete(placeId));
  }

  private async fetchMissingPlaces(placeIds: readonly string[]): Promise<void> {
    const { api } = this.context.services;
    const missingIds = this.listMissingIds(placeIds);
    for (const batch of splitIntoChunks(missingIds, MAX_BATCH_SIZE)) {
      const request = { placeIds: batch, language: this.language };
      await this.requests.runRequest(JSON.stringify(request), async () => {
        const { places } = await api.callFunction('getPlaces', request);
        this.rememberPlaces(places, request.language);
      });
    }
  }

  /** Reads in batches, so that a large library does not block rendering. */
  private async readStoredPlaces(placeIds: readonly string[]): Promise<void> {
    for (const batch of splitIntoChunks(placeIds, MAX_BATCH_SIZE)) {
      await this.runExclusiveTask(() => this.readStoredBatch(batch));
    }
  }

  private async readStoredBatch(placeIds: readonly string[]): Promise<void> {
    const entries = await this.records.readEntries(
      this.listMissingIds(placeIds.filter((id) => !this.entries.has(id))),
    );
    runInAction(() =>
      entries
        .filter(({ place }) => !this.entries.has(place.id))
        .forEach((entry) => this.entries.set(entry.place.id, entry)),
    );
  }

  private async loadReferencedPlaces(
    placeIds = [...this.references.ids],
  ): Promise<void> {
    await this.readStoredPlaces(placeIds);
    this.storeReferencedPlaces(placeIds);
    await this.fetchMissingPlaces(placeIds);
  }

  private async storeLazyPlaces(): Promise<void> {
    const placeIds = [...this.lazyReferences.ids].filter(
      (id) => !this.records.hasEntry(id),
    );
    this.storeReferencedPlaces(placeIds);
    if (this.context.preferences.canAutoDownload) {
      await this.fetchMissingPlaces(placeIds);
    }
  }

  private storeReferencedPlaces(placeIds: readonly string[]): void {
    placeIds
      .filter((id) => this.isReferenced(id))
      .flatMap((id) => this.getEntry(id) ?? [])
      .forEach((entry) => this.records.writeEntry(entry));
  }
}
