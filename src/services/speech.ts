import type { Language } from '@hereabouts/contracts';

export interface DeviceSynthesizer {
  /**
   * Writes `text` in the best installed offline voice to `path`, a `.wav` path
   * in `FileStorage`, and resolves with its duration in milliseconds. Rejects
   * when `language` has no voice. The caller applies a timeout.
   */
  synthesizeToFile(
    text: string,
    language: Language,
    path: string,
  ): Promise<number>;
}

export interface RecognitionListener {
  /** The whole transcript so far. */
  onTranscript(text: string): void;
  /** Exactly one of `onEnd` and `onError` is called, unless stopped before. */
  onEnd(): void;
  onError(reason: 'noSpeech' | 'unavailable'): void;
}

export interface SpeechRecognizer {
  /** Playback must be stopped first. */
  startListening(
    language: Language,
    listener: RecognitionListener,
  ): Promise<void>;
  /** Must be awaited before playback, or iOS plays through the earpiece. */
  stopListening(): Promise<void>;
}
