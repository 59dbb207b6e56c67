import type { EspeakWorker } from '@echogarden/espeak-ng-emscripten';
import type { Language } from '@hereabouts/contracts';
import type { WasmMediaEncoder } from 'wasm-media-encoders';

/** Slower than eSpeak's default of 175, which is hard to follow in traffic. */
const WORDS_PER_MINUTE = 160;
const SENTENCE_PAUSE_SEC = 0.45;
/** Keeps frequencies up to 5.5 kHz, which hold 99% of this voice's energy. */
const BITRATE_KBPS = 16;
/** Gives every frame the same size, so players seek accurately by byte offset. */
const MP3_SAMPLE_RATE_HZ = 16_000;
const INT16_RANGE = 32_768;

export interface Speech {
  mp3: Buffer;
  /** The start of each sentence. */
  offsetsMs: number[];
  durationMs: number;
}

interface Engine {
  worker: EspeakWorker;
  encoder: WasmMediaEncoder<'audio/mpeg'>;
}

let enginePromise: Promise<Engine> | undefined;

async function loadEngine(): Promise<Engine> {
  const { default: createModule } =
    await import('@echogarden/espeak-ng-emscripten');
  const { createMp3Encoder } = await import('wasm-media-encoders');
  const { eSpeakNGWorker } = await createModule();
  return { worker: new eSpeakNGWorker(), encoder: await createMp3Encoder() };
}

/** eSpeak parses its input as SSML, and `[[` starts phoneme input. */
function escapeMarkup(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replace(/[[\]\p{Cc}]/gu, ' ');
}

export async function synthesizeSpeech(
  spokenTexts: readonly string[],
  language: Language,
): Promise<Speech> {
  const { worker, encoder } = await (enginePromise ??= loadEngine());
  // The rest is synchronous, so concurrent calls cannot mix the engine's state.
  if (worker.set_voice(language) !== 0) {
    throw new Error(`eSpeak has no voice for language ${language}`);
  }
  worker.set_rate(WORDS_PER_MINUTE);
  const sampleRate = worker.get_samplerate();
  encoder.configure({
    sampleRate,
    channels: 1,
    bitrate: BITRATE_KBPS,
    outputSampleRate: MP3_SAMPLE_RATE_HZ,
  });

  const chunks: Buffer[] = [];
  let sampleCount = 0;
  const getElapsedMs = (): number =>
    Math.round((sampleCount / sampleRate) * 1000);
  function appendSamples(samples: Float32Array): void {
    sampleCount += samples.length;
    // The encoder reuses its output buffer, so each chunk is copied.
    chunks.push(Buffer.from(encoder.encode([samples])));
  }

  const offsetsMs: number[] = [];
  for (const text of spokenTexts) {
    offsetsMs.push(getElapsedMs());
    worker.synthesize(escapeMarkup(text), (samples) => {
      appendSamples(
        new Float32Array(samples).map((sample) => sample / INT16_RANGE),
      );
      return false;
    });
    appendSamples(
      new Float32Array(Math.round(sampleRate * SENTENCE_PAUSE_SEC)),
    );
  }
  return {
    mp3: Buffer.concat([...chunks, encoder.finalize()]),
    offsetsMs,
    durationMs: getElapsedMs(),
  };
}
