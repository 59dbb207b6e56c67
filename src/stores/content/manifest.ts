import {
  COLOR_SCHEMES,
  episodeSchema,
  languageSchema,
  placeIdSchema,
  placeSchema,
  polylineSchema,
  type Language,
} from '@hereabouts/contracts';
import { z } from 'zod';

const downloadTargetSchema = z.object({
  type: z.enum(['place', 'route']),
  id: z.string(),
});
export type DownloadTarget = z.infer<typeof downloadTargetSchema>;

/** What the user asked to download. A place counts as one stop without a line. */
export const downloadRequestSchema = z.object({
  target: downloadTargetSchema,
  title: z.string(),
  language: languageSchema,
  colorScheme: z.enum(COLOR_SCHEMES),
  stopPlaceIds: z.array(placeIdSchema),
  pathPolyline: polylineSchema,
  requestedAt: z.iso.datetime(),
});
export type DownloadRequest = z.infer<typeof downloadRequestSchema>;

const episodeLookupSchema = z.object({
  placeId: placeIdSchema,
  partIndex: z.int(),
  /** `null` when the place has no episode; `facts` then lists what is known. */
  episode: episodeSchema.nullable(),
  partCount: z.int(),
  facts: z.array(z.string()),
});
export type EpisodeLookup = z.infer<typeof episodeLookupSchema>;

/** A finished download. It is one record, so it is replaced atomically. */
export const manifestSchema = downloadRequestSchema.extend({
  /** The stops, then the sights beside the line. */
  places: z.array(placeSchema),
  areas: z.array(placeSchema),
  lookups: z.array(episodeLookupSchema),
  /** Each has the form `{colorScheme}/{z}/{x}/{y}`. */
  tileKeys: z.array(z.string()),
  sizeBytes: z.int(),
});
export type Manifest = z.infer<typeof manifestSchema>;
export type DownloadContent = Pick<Manifest, 'places' | 'areas' | 'lookups'>;

export function getTargetKey({ type, id }: DownloadTarget): string {
  return `${type}/${id}`;
}

export function getLookupKey(
  placeId: string,
  language: Language,
  partIndex: number,
): string {
  return `${language}/${partIndex}/${placeId}`;
}

export function listAudioUrls({ lookups }: DownloadContent): string[] {
  return lookups.flatMap(({ episode }) => episode?.audioUrl ?? []);
}

export function listPhotoUrls({ areas, places }: DownloadContent): string[] {
  return [...places, ...areas]
    .flatMap(({ photoUrl, thumbnailUrl }) => [photoUrl, thumbnailUrl])
    .filter((url) => url !== undefined);
}

export function listMediaUrls(content: DownloadContent): string[] {
  return [...new Set([...listAudioUrls(content), ...listPhotoUrls(content)])];
}
