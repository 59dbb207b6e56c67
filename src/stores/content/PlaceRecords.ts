import { languageSchema, placeSchema } from '@hereabouts/contracts';
import { z } from 'zod';
import type { Collection, RecordStorage } from '../storage/RecordStorage';

const entrySchema = z.object({ language: languageSchema, place: placeSchema });
export type PlaceEntry = z.infer<typeof entrySchema>;

/** The places that are stored on the phone. An unchanged one is written once. */
export class PlaceRecords {
  /** Has every stored id. The entry is absent until it is read or written. */
  private readonly entriesById = new Map<string, PlaceEntry | undefined>();
  private readonly collection: Collection<PlaceEntry>;

  constructor(storage: RecordStorage) {
    this.collection = storage.openCollection('places', entrySchema);
  }

  async start(): Promise<void> {
    for (const placeId of await this.collection.listIds()) {
      this.entriesById.set(placeId, undefined);
    }
  }

  listIds(): string[] {
    return [...this.entriesById.keys()];
  }

  hasEntry(placeId: string): boolean {
    return this.entriesById.has(placeId);
  }

  async readEntries(placeIds: readonly string[]): Promise<PlaceEntry[]> {
    const entries = await this.collection.readRecords(placeIds);
    entries.forEach((entry) => this.entriesById.set(entry.place.id, entry));
    return entries;
  }

  writeEntry(entry: PlaceEntry): void {
    if (entry !== this.entriesById.get(entry.place.id)) {
      this.entriesById.set(entry.place.id, entry);
      this.collection.writeRecord(entry.place.id, entry);
    }
  }

  deleteEntries(placeIds: readonly string[]): Promise<void> {
    placeIds.forEach((placeId) => this.entriesById.delete(placeId));
    return this.collection.deleteRecords(placeIds);
  }
}
