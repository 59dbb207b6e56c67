import { findMinimum, type Preferences } from '@hereabouts/contracts';
import { makeAutoObservable, observableRef } from 'mobx';
import type { Unsubscribe } from '../../../services/system';
import {
  joinSentenceSegments,
  type NarrationAudio,
} from '../../../walk/audioTimeline';
import type { LibraryContext } from '../../library/libraryStores';
import type { NearbyStore } from '../location/NearbyStore';
import type { AudioOutputStore } from './AudioOutputStore';
import type { DeviceVoice } from './DeviceVoice';
import type { NarrationLoader } from './NarrationLoader';
import { Playback } from './Playback';

type Voice = Preferences['voice'];

interface VoiceSample {
  voice: Voice;
  /** `unavailable`: no installed voice, or no episode within reach. */
  status: 'preparing' | 'playing' | 'unavailable';
}

type Context = LibraryContext & {
  audioOutput: AudioOutputStore;
  deviceVoice: DeviceVoice;
  narrationLoader: NarrationLoader;
  nearby: NearbyStore;
};

/** Lets the user hear a voice in Settings. */
export class VoiceSampleStore {
  sample: VoiceSample | undefined = undefined;
  private stopWatchingSentence?: Unsubscribe;

  constructor(private readonly context: Context) {
    makeAutoObservable<this, 'context'>(this, {
      context: false,
      sample: observableRef,
    });
  }

  stop(): void {
    this.stopSample();
  }

  async playSample(voice: Voice): Promise<void> {
    const sample: VoiceSample = { voice, status: 'preparing' };
    this.stopSample();
    this.sample = sample;
    const audio =
      voice === 'device'
        ? await this.loadDeviceSample()
        : await this.loadServerSample().catch(() => undefined);
    if (sample === this.sample) {
      this.startSample(voice, audio);
    }
  }

  stopSample(): void {
    this.stopWatchingSentence?.();
    this.sample = undefined;
    this.context.audioOutput.setChannel('voiceSample', undefined);
  }

  private startSample(voice: Voice, audio: NarrationAudio | undefined): void {
    const { audioOutput, i18n, services } = this.context;
    this.sample = { voice, status: audio ? 'playing' : 'unavailable' };
    if (!audio) {
      return;
    }
    const stopSample = (): void => this.stopSample();
    const playback = new Playback({
      audio,
      leadIn: [services.audioPlayer.chime],
      title: i18n.t('guide.voiceSample'),
      onEnded: stopSample,
      onError: stopSample,
    });
    this.stopWatchingSentence = playback.onSentenceGap(stopSample);
    audioOutput.setChannel('voiceSample', playback);
  }

  private async loadDeviceSample(): Promise<NarrationAudio | undefined> {
    const { deviceVoice, i18n, preferences } = this.context;
    const segments = await deviceVoice.synthesizeTexts(
      [i18n.t('guide.voiceSample')],
      preferences.values.language,
    );
    return segments && joinSentenceSegments(segments);
  }

  /** The server records only episodes, so a well-known place is the sample. */
  private async loadServerSample(): Promise<NarrationAudio | undefined> {
    const { downloads, narrationLoader, nearby, network, places } =
      this.context;
    const onlinePlaces = [
      ...nearby.candidates.map(({ place }) => place),
      ...nearby.topicAreas,
      ...places.getPlaces([...places.references.ids]),
    ];
    const place = findMinimum(
      [...downloads.places, ...(network.isOnline ? onlinePlaces : [])],
      ({ importance }) => -importance,
    );
    const episode = place && (await narrationLoader.loadEpisode(place));
    return episode ? narrationLoader.loadServerAudio(episode) : undefined;
  }
}
