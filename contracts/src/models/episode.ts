import { z } from 'zod';
import { languageSchema } from '../language';
import { placeIdSchema } from './place';

export const sourceRefSchema = z.object({
  kind: z.enum(['encyclopedia', 'travelGuide', 'map']),
  provider: z.enum(['Wikipedia', 'Wikidata', 'Wikivoyage', 'OpenStreetMap']),
  title: z.string(),
  /** Links to the exact revision where the provider supports that. */
  url: z.string(),
  revisionId: z.string().optional(),
  /** BCP 47 code of the text. Absent for language-neutral data. */
  language: z.string().optional(),
  license: z.enum(['CC BY-SA 4.0', 'CC0 1.0', 'ODbL 1.0']),
});
export type SourceRef = z.infer<typeof sourceRefSchema>;

export const LICENSE_URLS: Record<SourceRef['license'], string> = {
  'CC BY-SA 4.0': 'https://creativecommons.org/licenses/by-sa/4.0/',
  'CC0 1.0': 'https://creativecommons.org/publicdomain/zero/1.0/',
  'ODbL 1.0': 'https://www.openstreetmap.org/copyright',
};

const sentenceSchema = z.object({
  text: z.string(),
  spokenText: z.string(),
  /** Indexes into the episode's `sources`. */
  sourceIndexes: z.array(z.int().min(0)).min(1),
  /** The start of the sentence in the episode's MP3. */
  offsetMs: z.number(),
});
export type Sentence = z.infer<typeof sentenceSchema>;

/** One immutable version of a narration. Each version has its own `id`. */
export const episodeSchema = z.object({
  id: z.uuid(),
  placeId: placeIdSchema,
  language: languageSchema,
  kind: z.enum(['place', 'area', 'answer', 'camera']),
  /** An area has several episodes. 0 for the other kinds. */
  partIndex: z.int().min(0),
  title: z.string(),
  sentences: z.array(sentenceSchema).min(1),
  sources: z.array(sourceRefSchema).min(1),
  audioUrl: z.string(),
  audioBytes: z.int(),
  durationSec: z.int(),
  status: z.enum([
    'draft',
    'published',
    'underReview',
    'corrected',
    'withdrawn',
  ]),
  version: z.int().min(1),
  createdAt: z.iso.datetime(),
});
export type Episode = z.infer<typeof episodeSchema>;

export function joinSentences(sentences: readonly { text: string }[]): string {
  return sentences.map(({ text }) => text).join(' ');
}
