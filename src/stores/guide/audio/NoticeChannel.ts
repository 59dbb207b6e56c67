import { makeAutoObservable } from 'mobx';
import { joinSentenceSegments } from '../../../walk/audioTimeline';
import type { AccountContext } from '../../account/accountStores';
import type { AudioOutputStore } from './AudioOutputStore';
import type { DeviceVoice } from './DeviceVoice';
import { Playback } from './Playback';

type Context = AccountContext & {
  audioOutput: AudioOutputStore;
  deviceVoice: DeviceVoice;
};

/** Speaks one short text at a time. Without a voice, it shows a toast instead. */
export class NoticeChannel {
  private text: string | undefined = undefined;

  constructor(private readonly context: Context) {
    makeAutoObservable<this, 'context'>(this, { context: false });
  }

  get isFree(): boolean {
    const { channels, isSuspended } = this.context.audioOutput;
    return !this.text && !isSuspended && !channels.narration;
  }

  async speakText(text: string): Promise<void> {
    const { audioOutput, deviceVoice, preferences, services, toasts } =
      this.context;
    this.text = text;
    const segments = await deviceVoice.synthesizeTexts(
      [text],
      preferences.values.language,
    );
    if (text !== this.text) {
      return;
    }
    if (!segments) {
      toasts.showToast({ message: text });
      this.clearNotice();
      return;
    }
    audioOutput.setChannel(
      'notice',
      new Playback({
        audio: joinSentenceSegments(segments),
        leadIn: [services.audioPlayer.chime],
        title: text,
        onEnded: () => this.clearNotice(),
        onError: () => this.clearNotice(),
      }),
    );
  }

  clearNotice(): void {
    this.text = undefined;
    this.context.audioOutput.setChannel('notice', undefined);
  }
}
