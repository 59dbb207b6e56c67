import {
  CALL_TIMEOUT_MS,
  SECOND_MS,
  type Episode,
  type Place,
} from '@hereabouts/contracts';
import type { AudioSegment } from '../../../services/audio';
import { applyTimeout } from '../../../utils/timeout';
import {
  joinSentenceSegments,
  type NarrationAudio,
} from '../../../walk/audioTimeline';
import type { Side } from '../../../walk/heading';
import type { LibraryContext } from '../../library/libraryStores';
import type { DeadlineClock } from '../DeadlineClock';
import type { DeviceVoice } from './DeviceVoice';

/** A call and its one retry. Unlike theirs, this timeout cannot stall. */
const LOAD_TIMEOUT_MS = 2 * CALL_TIMEOUT_MS + SECOND_MS;

type Context = LibraryContext & {
  deadlineClock: DeadlineClock;
  deviceVoice: DeviceVoice;
};

/** Brings episodes and their audio onto the phone. Repeated calls are cheap. */
export class NarrationLoader {
  constructor(private readonly context: Context) {}

  /** Observable. False while the place's episode has not been requested. */
  isKnownWithoutEpisode(place: Place, partIndex = 0): boolean {
    const { episodes, preferences } = this.context;
    const { language } = preferences.values;
    return episodes.getLookup(place.id, language, partIndex)?.episode === null;
  }

  /** `null` when the place has no episode. Rejects with an `ApiError`. */
  async loadEpisode(place: Place, partIndex = 0): Promise<Episode | null> {
    const { deadlineClock, episodes, preferences } = this.context;
    const lookup = await applyTimeout(
      episodes.loadEpisode(place.id, preferences.values.language, partIndex),
      LOAD_TIMEOUT_MS,
      deadlineClock,
    );
    return lookup.episode;
  }

  /** The MP3 is downloaded only when the phone's voice is off or fails. */
  async loadAudio(episode: Episode): Promise<NarrationAudio> {
    const { deviceVoice, preferences } = this.context;
    const segments =
      preferences.values.voice === 'device' &&
      (await deviceVoice.synthesizeTexts(
        episode.sentences.map(({ spokenText }) => spokenText),
        episode.language,
      ));
    return segments
      ? joinSentenceSegments(segments)
      : this.loadServerAudio(episode);
  }

  async loadServerAudio(episode: Episode): Promise<NarrationAudio> {
    const { deadlineClock, media } = this.context;
    const uri = await applyTimeout(
      media.loadFile(episode.audioUrl),
      LOAD_TIMEOUT_MS,
      deadlineClock,
    );
    return {
      segments: [{ uri, durationMs: episode.durationSec * SECOND_MS }],
      sentenceOffsetsMs: episode.sentences.map(({ offsetMs }) => offsetMs),
    };
  }

  /** The chime, then `side` in words if the phone has a voice. */
  async loadLeadIn(side: Side | undefined): Promise<AudioSegment[]> {
    const { deviceVoice, i18n, preferences, services } = this.context;
    const sideSegments =
      side &&
      (await deviceVoice.synthesizeTexts(
        [`${i18n.t(`guide.side.${side}`)}.`],
        preferences.values.language,
      ));
    return [services.audioPlayer.chime, ...(sideSegments ?? [])];
  }

  /** The audio player shares no image cache, so it gets no full photo's URL. */
  getArtworkUri({ photoUrl, thumbnailUrl }: Place): string | undefined {
    const { media } = this.context;
    return (
      (photoUrl && media.getFileUri(photoUrl)) ??
      (thumbnailUrl && media.getFileUri(thumbnailUrl)) ??
      thumbnailUrl
    );
  }

  /** Never rejects: playback repeats a failed step and shows its error. */
  async prefetchNarration(place: Place, partIndex = 0): Promise<void> {
    const episode = await this.loadEpisode(place, partIndex).catch(() => null);
    if (episode) {
      await this.loadAudio(episode).catch(() => undefined);
    }
  }
}
