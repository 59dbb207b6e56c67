import { LOCALE_TAGS, SECOND_MS, type Language } from '@hereabouts/contracts';
import Voice, { type SpeechErrorEvent } from '@react-native-voice/voice';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { RecognitionListener, SpeechRecognizer } from '../services/speech';
import type { Clock, Unsubscribe } from '../services/system';

/** iOS does not detect the end of speech, so these timeouts end a question. */
const FIRST_WORD_TIMEOUT_MS = 8 * SECOND_MS;
const NEXT_WORD_TIMEOUT_MS = 2 * SECOND_MS;

/**
 * A message starts with the system's error number: ERROR_SPEECH_TIMEOUT and
 * ERROR_NO_MATCH on Android, "Retry" and "No speech detected" on iOS.
 */
const NO_SPEECH_MESSAGE = /^(6|7|203|1110)\//;

export class VoiceRecognizer implements SpeechRecognizer {
  /** A late `destroy` would remove the listeners of the next `start`. */
  private readonly runExclusively = pLimit(1);
  private listener?: RecognitionListener;
  private hasTranscript = false;
  private cancelSilenceTimer?: Unsubscribe;

  constructor(private readonly clock: Clock) {
    Voice.onSpeechPartialResults = ({ value }) =>
      this.handleTranscript(value?.[0]);
    Voice.onSpeechError = (event) => this.handleError(event);
    if (Platform.OS === 'android') {
      // Android sends `onSpeechEnd` before the final transcript.
      Voice.onSpeechResults = ({ value }) => {
        this.handleTranscript(value?.[0]);
        this.handleEnd();
      };
    } else {
      Voice.onSpeechEnd = () => this.handleEnd();
    }
  }

  startListening(
    language: Language,
    listener: RecognitionListener,
  ): Promise<void> {
    this.listener = listener;
    this.hasTranscript = false;
    this.restartSilenceTimer(FIRST_WORD_TIMEOUT_MS);
    return this.runExclusively(async () => {
      await Voice.start(LOCALE_TAGS[language]).catch(() =>
        this.endSession()?.onError('unavailable'),
      );
    });
  }

  async stopListening(): Promise<void> {
    this.listener = undefined;
    this.cancelSilenceTimer?.();
    await this.runExclusively(() => Voice.destroy());
  }

  /** Releases the microphone, and returns the listener unless it was stopped. */
  private endSession(): RecognitionListener | undefined {
    const { listener } = this;
    this.stopListening();
    return listener;
  }

  private restartSilenceTimer(timeoutMs: number): void {
    if (Platform.OS === 'ios') {
      this.cancelSilenceTimer?.();
      this.cancelSilenceTimer = this.clock.startTimer(
        () => this.handleEnd(),
        timeoutMs,
      );
    }
  }

  private handleTranscript(text: string | undefined): void {
    if (text && this.listener) {
      this.hasTranscript = true;
      this.restartSilenceTimer(NEXT_WORD_TIMEOUT_MS);
      this.listener.onTranscript(text);
    }
  }

  private handleEnd(): void {
    if (this.hasTranscript) {
      this.endSession()?.onEnd();
    } else {
      this.endSession()?.onError('noSpeech');
    }
  }

  private handleError({ error }: SpeechErrorEvent): void {
    if (NO_SPEECH_MESSAGE.test(error?.message ?? '')) {
      this.handleEnd();
    } else {
      this.endSession()?.onError('unavailable');
    }
  }
}
