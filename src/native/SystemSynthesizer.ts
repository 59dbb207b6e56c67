import type { Language } from '@hereabouts/contracts';
import type { DeviceSynthesizer } from '../services/speech';
import type { AppLifecycle } from '../services/system';
import { createParentDirectory, getAbsolutePath } from './fileStorage';
import { selectVoice } from './selectVoice';
import NativeDevice, { type Voice } from './specs/NativeDevice';

export class SystemSynthesizer implements DeviceSynthesizer {
  /** An engine has hundreds of voices, too many to list for each sentence. */
  private voices?: Voice[];

  constructor(appLifecycle: AppLifecycle) {
    // The user installs and deletes voices in the system settings.
    appLifecycle.onChange(() => {
      this.voices = undefined;
    });
  }

  async synthesizeToFile(
    text: string,
    language: Language,
    path: string,
  ): Promise<number> {
    this.voices ??= await NativeDevice.listVoices();
    const voice = selectVoice(this.voices, language);
    if (!voice) {
      throw new Error(`no offline voice is installed for language ${language}`);
    }
    await createParentDirectory(path);
    return NativeDevice.synthesizeToFile(text, voice.id, getAbsolutePath(path));
  }
}
