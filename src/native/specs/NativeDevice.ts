import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type Configuration = {
  firebaseApiKey: string;
  firebaseProjectId: string;
  sentryDsn: string;
  /** False on Android without a Google Maps key. */
  hasNativeMap: boolean;
};

export type Voice = {
  id: string;
  localeTag: string;
  /** Higher is better. The scale differs between the platforms. */
  quality: number;
  /** The voice that the user selected in the system settings. */
  isDefault: boolean;
};

export type AudioState = {
  isCallActive: boolean;
  hasHeadphones: boolean;
};

export interface Spec extends TurboModule {
  /** The values of .env.example at build time. An absent one is empty. */
  getConfiguration(): Configuration;
  /** The installed voices that need no network. */
  listVoices(): Promise<Voice[]>;
  /** Writes a WAV file and resolves with its duration in milliseconds. */
  synthesizeToFile(
    text: string,
    voiceId: string,
    absolutePath: string,
  ): Promise<number>;
  getAudioState(): Promise<AudioState>;
  setScreenAwake(isAwake: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HereaboutsDevice');
