import type { Language, Place, SourceRef } from '@hereabouts/contracts';

/** A source with the content that was read from it. */
export interface SourceDocument extends SourceRef {
  /**
   * Plain text. An article has `== Heading ==` lines and one paragraph per
   * line. Wikidata and map sources have one `key: value` line per fact.
   */
  extract: string;
}

export type StatementValue =
  | {
      type: 'item';
      id: string;
      /** In the requested language. Absent when the item has no such label. */
      label?: string;
      /** The label with language fallback, valid for proper names only. */
      name?: string;
    }
  | {
      type: 'time';
      /** Negative before the common era. */
      year: number;
      precision: 'year' | 'decade' | 'century' | 'millennium';
      isApproximate: boolean;
    }
  | { type: 'quantity'; amount: number; unit: 'm' | 'm2' | 'count' };

export interface WikidataFacts {
  source: SourceDocument;
  /** In the requested language. */
  description?: string;
  /** The best-ranked, current values by property id, such as `P571`. */
  statements: Record<string, StatementValue[]>;
}

export interface MapFacts {
  source: SourceDocument;
  /** The element's tags. Empty for a place without a map element. */
  tags: Record<string, string>;
  street?: string;
  /** `district` and `town` contain the whole place and its trigger range. */
  district?: string;
  town?: string;
  /** The town that a question may name. The place may lie outside it. */
  topicTown?: string;
  /** Other candidates within 300 m, nearest first. */
  neighbors: { place: Place; distanceM: number; bearingDeg: number }[];
}

export interface GuideEntry {
  /** A listing's description, or for an area the guide article's prose. */
  source: SourceDocument;
  hours?: string;
  price?: string;
}

export interface LinkedSubject {
  relation: 'subject' | 'namedAfter' | 'architect' | 'creator' | 'style';
  name: string;
  /** The introduction of the subject's article. */
  source: SourceDocument;
}

/** Everything known about a place or area. All prose is in `language`. */
export interface PlaceSources {
  place: Place;
  language: Language;
  article?: SourceDocument;
  guide?: GuideEntry;
  wikidata?: WikidataFacts;
  map?: MapFacts;
  subjects: LinkedSubject[];
  /** Articles and listings in other languages: linked, but never spoken. */
  foreignSources: SourceRef[];
}
