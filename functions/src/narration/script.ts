import type { SourceDocument } from '../places/placeSources';

export interface ScriptSentence {
  text: string;
  /** Indexes into the script's `sources`; at least one. */
  sourceIndexes: number[];
}

/** The text of an episode before speech synthesis. */
export interface Script {
  title: string;
  sentences: ScriptSentence[];
  sources: SourceDocument[];
}

export interface SourcedSentence {
  text: string;
  source: SourceDocument;
}
