import {
  getErrorCode,
  MINUTE_MS,
  SECOND_MS,
  type Language,
} from '@hereabouts/contracts';
import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import type { AudioSegment } from '../../../services/audio';
import { applyTimeout } from '../../../utils/timeout';
import type { UserContext } from '../../context';
import type { DeadlineClock } from '../DeadlineClock';

/** Allows for the engine's start. One sentence normally takes under a second. */
const SYNTHESIS_TIMEOUT_MS = 5 * SECOND_MS;
/** Keeps a stalled engine from delaying every episode by the timeout. */
const STALL_BACKOFF_MS = 5 * MINUTE_MS;
/** About ten episodes, or 35 MB of uncompressed audio. */
const MAX_FILE_COUNT = 100;

interface VoiceFile {
  path: string;
  durationMs: number;
}

/** Writes sentences in the phone's own voice, and keeps the recent files. */
export class DeviceVoice {
  /** By language and text, least recently used first. */
  private readonly files = new Map<string, VoiceFile>();
  /** The engine handles one sentence at a time. */
  private readonly runExclusiveTask = pLimit(1);
  private backoffEndMs = 0;

  constructor(
    private readonly context: UserContext & { deadlineClock: DeadlineClock },
  ) {}

  private get directory(): string {
    return `${this.context.fileDirectory}/voice`;
  }

  /** Deletes the files of the previous launch. */
  start(): Promise<void> {
    return this.deletePath(this.directory);
  }

  /** One segment per text, or `undefined` when the voice fails on any of them. */
  async synthesizeTexts(
    texts: readonly string[],
    language: Language,
  ): Promise<AudioSegment[] | undefined> {
    const { fileStorage } = this.context.services;
    const segments: AudioSegment[] = [];
    for (const text of texts) {
      const file = await this.getFile(text, language);
      if (!file) {
        return undefined;
      }
      segments.push({
        uri: fileStorage.getUri(file.path),
        durationMs: file.durationMs,
      });
    }
    return segments;
  }

  private async getFile(
    text: string,
    language: Language,
  ): Promise<VoiceFile | undefined> {
    const key = `${language}:${text}`;
    const loadFile = async (): Promise<VoiceFile | undefined> => {
      const file =
        this.files.get(key) ?? (await this.writeFile(text, language));
      if (file) {
        this.retainFile(key, file);
      }
      return file;
    };
    // A finished file must not wait behind another episode's synthesis.
    return this.files.has(key) ? loadFile() : this.runExclusiveTask(loadFile);
  }

  private async writeFile(
    text: string,
    language: Language,
  ): Promise<VoiceFile | undefined> {
    const { deadlineClock, services } = this.context;
    if (deadlineClock.getTimeMs() < this.backoffEndMs) {
      return undefined;
    }
    const path = `${this.directory}/${createUuid()}.wav`;
    try {
      const durationMs = await applyTimeout(
        services.deviceSynthesizer.synthesizeToFile(text, language, path),
        SYNTHESIS_TIMEOUT_MS,
        deadlineClock,
      );
      return { path, durationMs };
    } catch (error) {
      if (getErrorCode(error) === 'timeout') {
        this.backoffEndMs = deadlineClock.getTimeMs() + STALL_BACKOFF_MS;
      }
      return undefined;
    }
  }

  private retainFile(key: string, file: VoiceFile): void {
    this.files.delete(key);
    this.files.set(key, file);
    if (this.files.size > MAX_FILE_COUNT) {
      const [[oldestKey, oldestFile]] = this.files;
      this.files.delete(oldestKey);
      this.deletePath(oldestFile.path);
    }
  }

  private deletePath(path: string): Promise<void> {
    const { crashReporter, fileStorage } = this.context.services;
    return fileStorage
      .deletePath(path)
      .catch((error) => crashReporter.reportError(error));
  }
}
