declare module '@echogarden/espeak-ng-emscripten' {
  export interface EspeakWorker {
    /** Returns 0 on success. */
    set_voice(name: string): number;
    set_rate(wordsPerMinute: number): void;
    get_samplerate(): number;
    /** Calls `onSamples` synchronously, until it returns true. */
    synthesize(ssml: string, onSamples: (samples: Int16Array) => boolean): void;
  }

  export default function createModule(): Promise<{
    eSpeakNGWorker: new () => EspeakWorker;
  }>;
}
