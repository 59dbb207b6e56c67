import { gunzipSync, gzipSync } from 'node:zlib';
import { episodeSchema, type Episode } from '@hereabouts/contracts';
import type {
  CollectionReference,
  Transaction,
} from 'firebase-admin/firestore';
import type { Dependencies } from '../core/dependencies';
import { DOCUMENT_FORMAT_VERSION } from '../core/firebase';
import { computeHash } from '../core/hashes';

/** `episodes/{id}`: one version. Its text never changes. */
export interface EpisodeDocument extends Omit<Episode, 'audioUrl'> {
  formatVersion: number;
  /** Shared by all versions of an episode. */
  slotId: string;
  audioKey: string;
  /** A reviewer's correction of this withdrawn version. */
  replacedByEpisodeId?: string;
}

export interface SlotKey extends Pick<
  Episode,
  'placeId' | 'language' | 'kind' | 'partIndex'
> {
  /** Distinguishes episodes whose other fields are equal, such as answers. */
  variant?: string;
}

/** `episodeSlots/{slotId}`: the version that currently plays. */
export interface SlotDocument {
  formatVersion: number;
  /** `null` when the sources are insufficient or a reviewer removed it. */
  episodeId: string | null;
  /** The highest version number so far; 0 before the first. */
  latestVersion: number;
  partCount: number;
  facts: string[];
  generatorVersion: number;
  checkedAtMs: number;
  /** A reviewer corrected or withdrew it, so it is never regenerated. */
  isReviewed: boolean;
}

/** A version whose audio is stored, but whose documents are not yet. */
export interface RecordedEpisode {
  document: EpisodeDocument;
  /** One per source, in the same order. */
  extracts: string[];
}

export function getEpisodeCollection({
  firestore,
}: Dependencies): CollectionReference<EpisodeDocument> {
  return firestore.collection(
    'episodes',
  ) as CollectionReference<EpisodeDocument>;
}

export function getSlotCollection({
  firestore,
}: Dependencies): CollectionReference<SlotDocument> {
  return firestore.collection(
    'episodeSlots',
  ) as CollectionReference<SlotDocument>;
}

export function getSlotId({
  placeId,
  language,
  kind,
  partIndex,
  variant,
}: SlotKey): string {
  return computeHash(
    JSON.stringify([placeId, language, kind, partIndex, variant]),
  );
}

export function convertToEpisode(
  { mediaStore }: Dependencies,
  document: EpisodeDocument,
): Episode {
  return episodeSchema.parse({
    ...document,
    audioUrl: mediaStore.getUrl(document.audioKey),
  });
}

/** Extracts are compressed, so that the longest articles fit one document. */
export function createEpisodeDocuments(
  dependencies: Dependencies,
  transaction: Transaction,
  { document, extracts }: RecordedEpisode,
): void {
  transaction.create(
    getEpisodeCollection(dependencies).doc(document.id),
    document,
  );
  transaction.create(
    dependencies.firestore.collection('extracts').doc(document.id),
    {
      formatVersion: DOCUMENT_FORMAT_VERSION,
      gzippedJson: gzipSync(JSON.stringify(extracts)),
    },
  );
}

export async function readExtracts(
  { firestore }: Dependencies,
  episodeId: string,
): Promise<string[]> {
  const snapshot = await firestore.collection('extracts').doc(episodeId).get();
  return JSON.parse(gunzipSync(snapshot.get('gzippedJson')).toString());
}
