import { placeSchema, type Language } from '@hereabouts/contracts';
import type { CollectionReference } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { Dependencies } from '../core/dependencies';

export const sharedPlaceSchema = placeSchema.pick({
  lat: true,
  lon: true,
  localizedType: true,
  photoUrl: true,
  photoCredit: true,
});
export type SharedPlace = z.infer<typeof sharedPlaceSchema>;

export interface ShareEntry {
  /** The page reads the text on each request, so that it shows corrections. */
  episodeId: string;
  /** Absent for an area episode. */
  place?: SharedPlace;
}

/** `shares/{slug}`: a walk as it was when shared, without its hidden zones. */
export interface ShareDocument {
  formatVersion: number;
  userId: string;
  title?: string;
  language: Language;
  /** The parts of the path that lie outside the hidden zones. */
  polylines: string[];
  /** In playback order. */
  entries: ShareEntry[];
}

export function getShareCollection({
  firestore,
}: Dependencies): CollectionReference<ShareDocument> {
  return firestore.collection('shares') as CollectionReference<ShareDocument>;
}

export function getShareUrl({ config }: Dependencies, slug: string): string {
  return `${config.functionsBaseUrl}/sharedWalk/${slug}`;
}
