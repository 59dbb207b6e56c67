import {
  episodeSchema,
  MAX_BATCH_SIZE,
  MAX_WALK_EPISODE_COUNT,
  splitIntoChunks,
  type Episode,
} from '@hereabouts/contracts';
import { observable, runInAction } from 'mobx';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Collection } from '../storage/RecordStorage';
import type { ManifestContext } from './manifestContext';
import type { ReferenceSet } from './ReferenceSet';

const entrySchema = z.object({
  requestedId: z.uuid(),
  /** The version with `requestedId`, its correction, or `null` once removed. */
  episode: episodeSchema.nullable(),
});
type Entry = z.infer<typeof entrySchema>;

/**
 * Episode versions by id. Those in `references` are stored on the phone, and
 * are read only on demand, so their number does not affect start-up.
 */
export class EpisodeArchive {
  private readonly episodes = observable.map<string, Episode | null>([], {
    deep: false,
  });
  private storedIds = new Set<string>();
  /** Concurrent runs would each request the same episodes. */
  private readonly runExclusiveTask = pLimit(1);
  private readonly collection: Collection<Entry>;

  constructor(
    private readonly context: ManifestContext,
    private readonly references: ReferenceSet,
  ) {
    this.collection = context.storage.openCollection('episodes', entrySchema);
  }

  async start(): Promise<void> {
    this.storedIds = new Set(await this.collection.listIds());
  }

  listLoadedIds(): string[] {
    return [
      ...this.context.manifests.episodesById.keys(),
      ...this.episodes.keys(),
    ];
  }

  /** `null` for a removed episode, and `undefined` for one that is not loaded. */
  getEpisode(id: string): Episode | null | undefined {
    return this.episodes.has(id)
      ? this.episodes.get(id)
      : this.context.manifests.episodesById.get(id);
  }

  setEpisode(requestedId: string, episode: Episode | null): void {
    runInAction(() => {
      this.episodes.set(requestedId, episode);
      [...this.episodes.keys()]
        .filter((id) => !this.references.ids.has(id))
        .slice(0, -MAX_WALK_EPISODE_COUNT)
        .forEach((id) => this.episodes.delete(id));
    });
    if (this.references.ids.has(requestedId)) {
      this.storedIds.add(requestedId);
      this.collection.writeRecord(requestedId, { requestedId, episode });
    }
  }

  async loadEpisodes(ids: readonly string[]): Promise<void> {
    const entries = await this.collection.readRecords(this.listMissingIds(ids));
    runInAction(() =>
      entries
        .filter(({ requestedId }) => !this.episodes.has(requestedId))
        .forEach((entry) =>
          this.episodes.set(entry.requestedId, entry.episode),
        ),
    );
    await this.fetchEpisodes(this.listMissingIds(ids));
  }

  /** Requests the missing ones only if the Wi-Fi setting allows it. */
  async storeReferencedEpisodes(): Promise<void> {
    const ids = [...this.references.ids].filter(
      (id) => !this.storedIds.has(id),
    );
    for (const id of ids) {
      const episode = this.getEpisode(id);
      if (episode !== undefined) {
        this.setEpisode(id, episode);
      }
    }
    if (this.context.preferences.canAutoDownload) {
      await this.runExclusiveTask(() =>
        this.fetchEpisodes(this.listMissingIds(ids)),
      );
    }
  }

  async deleteUnreferencedRecords(): Promise<void> {
    const ids = [...this.storedIds].filter(
      (id) => !this.references.ids.has(id),
    );
    ids.forEach((id) => this.storedIds.delete(id));
    await this.collection.deleteRecords(ids);
  }

  async replaceWithdrawnEpisodes(ids: readonly string[]): Promise<void> {
    const { api } = this.context.services;
    const batches = splitIntoChunks([...new Set(ids)], MAX_BATCH_SIZE);
    for (const episodeIds of batches) {
      const { withdrawnEpisodeIds } = await api.callFunction(
        'listWithdrawnEpisodes',
        { episodeIds },
      );
      await this.fetchEpisodes(withdrawnEpisodeIds);
    }
  }

  private listMissingIds(ids: readonly string[]): string[] {
    return [...new Set(ids)].filter((id) => this.getEpisode(id) === undefined);
  }

  private async fetchEpisodes(ids: readonly string[]): Promise<void> {
    const { manifests, services } = this.context;
    for (const episodeIds of splitIntoChunks(ids, MAX_BATCH_SIZE)) {
      const { results } = await services.api.callFunction('getEpisodesById', {
        episodeIds,
      });
      for (const { requestedId, episode } of results) {
        this.setEpisode(requestedId, episode);
        if (episode?.id !== requestedId) {
          await manifests.replaceEpisode(requestedId, episode);
        }
      }
    }
  }
}
