import { makeAutoObservable, when } from 'mobx';
import { runInBackground } from '../backgroundTask';
import type { GuideContext } from '../guide/guideStores';

type DictationStatus =
  | 'idle'
  | 'requestingPermission'
  | 'listening'
  | 'finished'
  | 'denied'
  | 'noSpeech'
  | 'unavailable';

interface DictationListener {
  onTranscript(text: string): void;
  /** Called once the microphone is released, while the guide is still held. */
  onFinished(): void;
}

/** Turns speech into text, and holds the guide while the microphone is open. */
export class DictationStore {
  status: DictationStatus = 'idle';

  constructor(
    private readonly context: GuideContext,
    private readonly listener: DictationListener,
  ) {
    makeAutoObservable<this, 'context' | 'listener'>(this, {
      context: false,
      listener: false,
    });
  }

  get isListening(): boolean {
    return this.status === 'listening';
  }

  /** Never rejects: a failure shows in `status`. */
  async startDictation(): Promise<void> {
    this.setStatus('requestingPermission');
    const isGranted =
      await this.context.permissions.requestPermission('microphone');
    if (this.status !== 'requestingPermission') {
      return;
    }
    if (isGranted) {
      await this.runSession();
    } else {
      this.setStatus('denied');
    }
  }

  /** Accepts the transcript so far. */
  finishDictation(): void {
    this.endSession('finished');
  }

  /** Releases the microphone without `onFinished`, and clears a failure. */
  resetDictation(): void {
    this.setStatus('idle');
  }

  private async runSession(): Promise<void> {
    const { answerPlayer, appState, services } = this.context;
    this.setStatus('listening');
    const releaseHold = answerPlayer.holdGuide();
    await answerPlayer.waitForSilence();
    if (this.isListening) {
      this.startRecognizer();
    }
    await when(() => !this.isListening || !appState.isForeground);
    this.endSession('idle');
    await runInBackground(services.speechRecognizer.stopListening(), services);
    if (this.status === 'finished') {
      this.listener.onFinished();
    }
    releaseHold();
  }

  private startRecognizer(): void {
    const { preferences, services } = this.context;
    services.speechRecognizer
      .startListening(preferences.values.language, {
        onTranscript: (text) => this.listener.onTranscript(text),
        onEnd: () => this.finishDictation(),
        onError: (reason) => this.endSession(reason),
      })
      .catch(() => this.endSession('unavailable'));
  }

  /** Does nothing once the session has ended, so its first outcome counts. */
  private endSession(status: DictationStatus): void {
    if (this.isListening) {
      this.setStatus(status);
    }
  }

  private setStatus(status: DictationStatus): void {
    this.status = status;
  }
}
