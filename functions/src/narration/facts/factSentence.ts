import type { SourcedSentence } from '../script';

export type FactTopic =
  | 'identity'
  | 'subject'
  | 'date'
  | 'founder'
  | 'creator'
  | 'style'
  | 'material'
  | 'height'
  | 'size'
  | 'collection'
  | 'visitors'
  | 'appearance'
  | 'purpose'
  | 'religion'
  | 'operator'
  | 'nameOrigin'
  | 'otherName'
  | 'heritage'
  | 'admission'
  | 'accessibility'
  | 'location'
  | 'neighbors';

export interface FactSentence extends SourcedSentence {
  topic: FactTopic;
  /** `text` with a pronoun as its subject, if that subject is the place. */
  pronounText?: string;
  /** The noun that the pronoun stands for. */
  subjectNoun?: string;
  /** The distance of the neighbor that it describes. */
  distanceM?: number;
}
