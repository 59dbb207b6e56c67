import { compareStructural, observable, reaction, runInAction } from 'mobx';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Unsubscribe } from '../../services/system';
import { runInBackground } from '../backgroundTask';
import type { Collection } from '../storage/RecordStorage';
import type { ManifestContext } from './manifestContext';
import { ReferenceSet } from './ReferenceSet';
import { RequestDeduplicator } from './RequestDeduplicator';
import {
  languageSchema,
  MAX_BATCH_SIZE,
  placeSchema,
  splitIntoChunks,
  type Language,
  type Place,
} from '@hereabouts/contracts';

const entrySchema = z.object({ language: languageSchema, place: placeSchema });
type Entry = z.infer<typeof entrySchema>;

/** More than the candidates of a day's walk in a dense city. */
const MAX_UNREFERENCED_PLACE_COUNT = 5000;

/**
 * Places by id. Those in `references` are loaded without being asked for and
 * are stored on the phone; the others stay in memory only.
 */
export class PlaceStore {
  readonly references = new ReferenceSet();
  private readonly entries = observable.map<string, Entry>([], { deep: false });
  /** The entries that are known to equal their stored record. */
  private readonly storedEntries = new Map<string, Entry>();
  private readonly requests = new RequestDeduplicator<void>();
  /** Concurrent loads would each read the same records. */
  private readonly runExclusively = pLimit(1);
  private readonly collection: Collection<Entry>;
  private stopWatchingReferences?: Unsubscribe;

  constructor(private readonly context: ManifestContext) {
    this.collection = context.storage.openCollection('places', entrySchema);
  }

  start(): void {
    this.stopWatchingReferences = reaction(
      () => [
        this.references.ids,
        this.language,
        this.context.manifests.placesById,
      ],
      () => runInBackground(this.loadReferencedPlaces(), this.context.services),
    );
  }

  stop(): void {
    this.stopWatchingReferences?.();
  }

  async refreshFromServer(): Promise<void> {
    await this.deleteUnreferencedRecords();
    await this.loadReferencedPlaces();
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

  private getEntry(placeId: string): Entry | undefined {
    const entries = [
      this.entries.get(placeId),
      this.context.manifests.placesById.get(placeId),
    ].filter((entry) => entry !== undefined);
    return (
      entries.find(({ language }) => language === this.language) ?? entries[0]
    );
  }

  private listMissingIds(placeIds: readonly string[]): string[] {
    return [...new Set(placeIds)].filter(
      (placeId) => this.getEntry(placeId)?.language !== this.language,
    );
  }

  private setEntry(entry: Entry): void {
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
      await this.runExclusively(() => this.readStoredBatch(batch));
    }
  }

  private async readStoredBatch(placeIds: readonly string[]): Promise<void> {
    const entries = await this.collection.readRecords(
      this.listMissingIds(placeIds.filter((id) => !this.entries.has(id))),
    );
    runInAction(() =>
      entries
        .filter(({ place }) => !this.entries.has(place.id))
        .forEach((entry) => {
          this.entries.set(entry.place.id, entry);
          this.storedEntries.set(entry.place.id, entry);
        }),
    );
  }

  private async loadReferencedPlaces(): Promise<void> {
    const placeIds = [...this.references.ids];
    await this.readStoredPlaces(placeIds);
    this.storeReferencedPlaces(placeIds);
    await this.fetchMissingPlaces(placeIds);
  }

  private storeReferencedPlaces(placeIds: readonly string[]): void {
    for (const id of placeIds) {
      const entry = this.references.ids.has(id) && this.getEntry(id);
      if (entry && entry !== this.storedEntries.get(id)) {
        this.storedEntries.set(id, entry);
        this.collection.writeRecord(id, entry);
      }
    }
  }

  private async deleteUnreferencedRecords(): Promise<void> {
    const storedIds = await this.collection.listIds();
    const unusedIds = storedIds.filter((id) => !this.references.ids.has(id));
    unusedIds.forEach((id) => this.storedEntries.delete(id));
    await this.collection.deleteRecords(unusedIds);
  }
}
