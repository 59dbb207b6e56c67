import { countWords, type Language } from '@hereabouts/contracts';
import type {
  DeviceSynthesizer,
  RecognitionListener,
  SpeechRecognizer,
} from '../../src/services/speech';
import type { FakeFileStorage } from './storageFakes';

const WORD_DURATION_MS = 400;

/** Has no voice until one is installed, so the episode's MP3 plays. */
export class FakeDeviceSynthesizer implements DeviceSynthesizer {
  installedLanguages: Language[] = [];

  constructor(private readonly fileStorage: FakeFileStorage) {}

  /** The file's content is `text`. */
  async synthesizeToFile(
    text: string,
    language: Language,
    path: string,
  ): Promise<number> {
    if (!this.installedLanguages.includes(language)) {
      throw new Error(`no voice is installed for language ${language}`);
    }
    await this.fileStorage.writeFile(path, new Blob([text]));
    return countWords(text) * WORD_DURATION_MS;
  }
}

export class FakeSpeechRecognizer implements SpeechRecognizer {
  /** Present from `startListening` to `stopListening`. */
  listener?: RecognitionListener;

  async startListening(
    _language: Language,
    listener: RecognitionListener,
  ): Promise<void> {
    this.listener = listener;
  }

  async stopListening(): Promise<void> {
    this.listener = undefined;
  }

  dictateText(text: string): void {
    this.listener?.onTranscript(text);
    this.listener?.onEnd();
  }
}
