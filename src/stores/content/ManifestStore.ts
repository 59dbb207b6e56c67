import {
  LANGUAGES,
  type Episode,
  type Language,
  type Place,
} from '@hereabouts/contracts';
import {
  computed,
  makeAutoObservable,
  observableShallow,
  runInAction,
} from 'mobx';
import type { UserContext } from '../context';
import type { Collection } from '../storage/RecordStorage';
import {
  getLookupKey,
  getTargetKey,
  listMediaUrls,
  manifestSchema,
  type DownloadTarget,
  type EpisodeLookup,
  type Manifest,
} from './manifest';

/** Indexes are also read outside reactions, where MobX would rebuild them. */
const cachedIndex = computed({ keepAlive: true });

/** The contents of finished downloads, which the other content stores read. */
export class ManifestStore {
  private readonly manifests = new Map<string, Manifest>();
  private readonly collection: Collection<Manifest>;

  constructor({ storage }: UserContext) {
    this.collection = storage.openCollection('manifests', manifestSchema);
    makeAutoObservable<this, 'collection' | 'lookupsByKey' | 'manifests'>(
      this,
      {
        collection: false,
        manifests: observableShallow,
        episodesById: cachedIndex,
        lookupsByKey: cachedIndex,
        mediaUrls: cachedIndex,
        placesById: cachedIndex,
        tileKeys: cachedIndex,
      },
    );
  }

  /** Oldest first, so that the newest copy wins in each index. */
  get items(): Manifest[] {
    return [...this.manifests.values()].sort(
      (left, right) =>
        Date.parse(left.requestedAt) - Date.parse(right.requestedAt),
    );
  }

  get placesById(): Map<string, { language: Language; place: Place }> {
    return new Map(
      this.items.flatMap(({ areas, language, places }) =>
        [...places, ...areas].map((place) => [place.id, { language, place }]),
      ),
    );
  }

  get episodesById(): Map<string, Episode> {
    const episodes = this.items
      .flatMap(({ lookups }) => lookups)
      .flatMap(({ episode }) => episode ?? []);
    return new Map(episodes.map((episode) => [episode.id, episode]));
  }

  get mediaUrls(): ReadonlySet<string> {
    return new Set(this.items.flatMap(listMediaUrls));
  }

  get tileKeys(): ReadonlySet<string> {
    return new Set(this.items.flatMap(({ tileKeys }) => tileKeys));
  }

  /** Every location fix looks up every candidate. */
  private get lookupsByKey(): Map<string, EpisodeLookup> {
    return new Map(
      this.items.flatMap(({ language, lookups }) =>
        lookups.map((lookup) => [
          getLookupKey(lookup.placeId, language, lookup.partIndex),
          lookup,
        ]),
      ),
    );
  }

  getManifest(target: DownloadTarget): Manifest | undefined {
    return this.manifests.get(getTargetKey(target));
  }

  /** Without `language`, a download in any language matches. */
  findLookup(
    placeId: string,
    partIndex: number,
    language?: Language,
  ): EpisodeLookup | undefined {
    return (language ? [language] : LANGUAGES)
      .map((code) =>
        this.lookupsByKey.get(getLookupKey(placeId, code, partIndex)),
      )
      .find((lookup) => lookup !== undefined);
  }

  async start(): Promise<void> {
    const manifests = await this.collection.readAllRecords();
    runInAction(() =>
      manifests.forEach((manifest) => this.setManifest(manifest)),
    );
  }

  /** Rejects, and keeps the previous version, when the record cannot be stored. */
  async saveManifest(manifest: Manifest): Promise<void> {
    const key = getTargetKey(manifest.target);
    const previous = this.manifests.get(key);
    // Set before the write, so that a deletion during the write prevails.
    this.manifests.set(key, manifest);
    try {
      await this.collection.writeRecordOrThrow(key, manifest);
    } catch (error) {
      runInAction(() =>
        previous
          ? this.manifests.set(key, previous)
          : this.manifests.delete(key),
      );
      throw error;
    }
  }

  deleteManifest(target: DownloadTarget): Promise<void> {
    this.manifests.delete(getTargetKey(target));
    return this.collection.deleteRecords([getTargetKey(target)]);
  }

  async replaceEpisode(
    withdrawnId: string,
    episode: Episode | null,
  ): Promise<void> {
    const isWithdrawn = (lookup: EpisodeLookup): boolean =>
      lookup.episode?.id === withdrawnId;
    const updatedManifests = this.items
      .filter(({ lookups }) => lookups.some(isWithdrawn))
      .map((manifest) => ({
        ...manifest,
        lookups: manifest.lookups.map((lookup) =>
          isWithdrawn(lookup) ? { ...lookup, episode } : lookup,
        ),
      }));
    updatedManifests.forEach((manifest) => this.setManifest(manifest));
    await Promise.all(
      updatedManifests.map((manifest) =>
        this.collection.writeRecord(getTargetKey(manifest.target), manifest),
      ),
    );
  }

  private setManifest(manifest: Manifest): void {
    this.manifests.set(getTargetKey(manifest.target), manifest);
  }
}
