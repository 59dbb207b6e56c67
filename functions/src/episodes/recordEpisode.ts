import { randomUUID } from 'node:crypto';
import { sourceRefSchema, type Language } from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { DOCUMENT_FORMAT_VERSION } from '../core/firebase';
import { createPublicMediaKey } from '../media/mediaKeys';
import type { Script } from '../narration/script';
import { synthesizeSpeech } from '../speech/synthesizeSpeech';
import type { EpisodeDocument, RecordedEpisode } from './episodeDocuments';

export type EpisodeIdentity = Pick<
  EpisodeDocument,
  | 'slotId'
  | 'placeId'
  | 'language'
  | 'kind'
  | 'partIndex'
  | 'version'
  | 'status'
>;

export async function listSpokenTexts(
  { sentences }: Script,
  language: Language,
): Promise<string[]> {
  const { convertToSpokenText } =
    await import('../speech/spokenText/convertToSpokenText');
  return sentences.map(({ text }) => convertToSpokenText(text, language));
}

/** Synthesizes and stores the audio. `createEpisodeDocuments` stores the rest. */
export async function recordEpisode(
  { mediaStore }: Dependencies,
  script: Script,
  {
    slotId,
    placeId,
    language,
    kind,
    partIndex,
    version,
    status,
  }: EpisodeIdentity,
): Promise<RecordedEpisode> {
  const spokenTexts = await listSpokenTexts(script, language);
  const { mp3, offsetsMs, durationMs } = await synthesizeSpeech(
    spokenTexts,
    language,
  );
  const audioKey = createPublicMediaKey('mp3');
  await mediaStore.put(audioKey, mp3);
  return {
    extracts: script.sources.map(({ extract }) => extract),
    document: {
      formatVersion: DOCUMENT_FORMAT_VERSION,
      id: randomUUID(),
      slotId,
      placeId,
      language,
      kind,
      partIndex,
      version,
      status,
      title: script.title,
      sentences: script.sentences.map(({ text, sourceIndexes }, index) => ({
        text,
        sourceIndexes,
        spokenText: spokenTexts[index],
        offsetMs: offsetsMs[index],
      })),
      sources: script.sources.map((source) => sourceRefSchema.parse(source)),
      audioKey,
      audioBytes: mp3.length,
      durationSec: Math.ceil(durationMs / 1000),
      createdAt: new Date().toISOString(),
    },
  };
}
