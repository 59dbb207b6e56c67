import {
  HOUR_MS,
  MAX_BATCH_SIZE,
  type Episode,
  type Language,
} from '@hereabouts/contracts';
import { observable, reaction, runInAction } from 'mobx';
import type { Unsubscribe } from '../../services/system';
import { runInBackground } from '../backgroundTask';
import { EpisodeArchive } from './EpisodeArchive';
import { getLookupKey, type EpisodeLookup } from './manifest';
import type { ManifestContext } from './manifestContext';
import type { MediaFileStore } from './MediaFileStore';
import { ReferenceSet } from './ReferenceSet';
import { RequestDeduplicator } from './RequestDeduplicator';

/** Outlasts a long walk, and lets a rebuilt episode arrive by the next one. */
const LOOKUP_LIFETIME_MS = 6 * HOUR_MS;

interface CachedLookup {
  lookup: EpisodeLookup;
  expiresAtMs: number;
}

/** Episodes by place and by id, from memory, downloads or the server. */
export class EpisodeStore {
  /** Episodes with these ids are stored on the phone. */
  readonly references = new ReferenceSet();
  private readonly archive: EpisodeArchive;
  private readonly cache = observable.map<string, CachedLookup>([], {
    deep: false,
  });
  private readonly requests = new RequestDeduplicator<EpisodeLookup>();
  private stopWatchingReferences?: Unsubscribe;

  constructor(
    private readonly context: ManifestContext & { media: MediaFileStore },
  ) {
    this.archive = new EpisodeArchive(context, this.references);
  }

  async start(): Promise<void> {
    await this.archive.start();
    this.stopWatchingReferences = reaction(
      () => this.references.ids,
      () =>
        runInBackground(
          this.archive.storeReferencedEpisodes(),
          this.context.services,
        ),
    );
  }

  stop(): void {
    this.stopWatchingReferences?.();
  }

  /** The episodes of older walks are checked when such a walk is opened. */
  async refreshFromServer(): Promise<void> {
    this.deleteExpiredLookups();
    await this.archive.deleteUnreferencedRecords();
    await this.applyCorrections([
      ...this.archive.listLoadedIds(),
      ...[...this.references.ids].slice(0, MAX_BATCH_SIZE),
    ]);
    await this.archive.storeReferencedEpisodes();
  }

  /** Observable. The cached or downloaded result of `loadEpisode`. */
  getLookup(
    placeId: string,
    language: Language,
    partIndex = 0,
  ): EpisodeLookup | undefined {
    const cached = this.cache.get(getLookupKey(placeId, language, partIndex));
    return cached && !this.isExpired(cached)
      ? cached.lookup
      : this.context.manifests.findLookup(placeId, partIndex, language);
  }

  /**
   * Makes no call for a cached or downloaded episode. A failed call rejects
   * with its `ApiError`, unless a download has the episode in another language.
   */
  async loadEpisode(
    placeId: string,
    language: Language,
    partIndex = 0,
  ): Promise<EpisodeLookup> {
    const { manifests } = this.context;
    const known = this.getLookup(placeId, language, partIndex);
    const downloaded =
      manifests.findLookup(placeId, partIndex, language) ??
      manifests.findLookup(placeId, partIndex);
    if (known) {
      return this.isAudioUnreachable(known) ? (downloaded ?? known) : known;
    }
    return this.fetchEpisode(placeId, language, partIndex).catch(
      (error) => downloaded ?? Promise.reject(error),
    );
  }

  /** Always asks the server, and caches the result. Rejects with an `ApiError`. */
  fetchEpisode(
    placeId: string,
    language: Language,
    partIndex: number,
  ): Promise<EpisodeLookup> {
    const { api, clock } = this.context.services;
    const key = getLookupKey(placeId, language, partIndex);
    return this.requests.runRequest(key, async () => {
      const response = await api.callFunction('getEpisode', {
        placeId,
        language,
        partIndex,
      });
      const lookup = { placeId, partIndex, ...response };
      const expiresAtMs = clock.getTimeMs() + LOOKUP_LIFETIME_MS;
      if (lookup.episode) {
        this.rememberEpisode(lookup.episode);
      }
      runInAction(() => this.cache.set(key, { lookup, expiresAtMs }));
      return lookup;
    });
  }

  /** Makes an answer or a camera narration available by id. */
  rememberEpisode(episode: Episode): void {
    this.archive.setEpisode(episode.id, episode);
  }

  /** Observable. A corrected episode has another `id` than `episodeId`. */
  getEpisodeById(episodeId: string): Episode | undefined {
    return this.archive.getEpisode(episodeId) ?? undefined;
  }

  /** Observable. Whether a reviewer has withdrawn the episode without a correction. */
  isRemoved(episodeId: string): boolean {
    return this.archive.getEpisode(episodeId) === null;
  }

  /** Observable. In order, without removed episodes and those not loaded. */
  getEpisodesById(episodeIds: readonly string[]): Episode[] {
    return episodeIds.flatMap((id) => this.getEpisodeById(id) ?? []);
  }

  /**
   * Reads the phone first and requests the rest; rejects with an `ApiError`.
   * Corrections of stored episodes arrive afterwards, in `getEpisodesById`.
   */
  async loadEpisodesById(episodeIds: readonly string[]): Promise<Episode[]> {
    await this.archive.loadEpisodes(episodeIds);
    runInBackground(this.applyCorrections(episodeIds), this.context.services);
    return this.getEpisodesById(episodeIds);
  }

  private isAudioUnreachable({ episode }: EpisodeLookup): boolean {
    const { media, network } = this.context;
    return (
      !network.isOnline && episode !== null && !media.hasFile(episode.audioUrl)
    );
  }

  private isExpired({ expiresAtMs }: CachedLookup): boolean {
    return expiresAtMs <= this.context.services.clock.getTimeMs();
  }

  private deleteExpiredLookups(): void {
    runInAction(() =>
      [...this.cache]
        .filter(([, cached]) => this.isExpired(cached))
        .forEach(([key]) => this.cache.delete(key)),
    );
  }

  private async applyCorrections(episodeIds: readonly string[]): Promise<void> {
    await this.archive.replaceWithdrawnEpisodes(episodeIds);
    for (const [key, { lookup, expiresAtMs }] of [...this.cache]) {
      const episode =
        lookup.episode && this.archive.getEpisode(lookup.episode.id);
      if (episode !== undefined && episode?.id !== lookup.episode?.id) {
        runInAction(() =>
          this.cache.set(key, { lookup: { ...lookup, episode }, expiresAtMs }),
        );
      }
    }
  }
}
