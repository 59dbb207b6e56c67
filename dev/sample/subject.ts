import type { ImageFile, OsmTags } from '../providers/dataset';
import type { Site } from './plan/sites';

export type WikiLanguage = 'en' | 'no' | 'de' | 'fr' | 'es';

/** A Wikidata item, with its Wikipedia articles if it has any. */
export interface Subject {
  /** Fictional subjects have ids from Q900000001, which Wikidata has not assigned. */
  wikidataId: string;
  /** The labels, which are also the article titles. */
  names: Record<WikiLanguage, string>;
  facts?: Facts;
  /** One paragraph per line, and an empty line before each `== Heading ==`. */
  articles?: Partial<Record<WikiLanguage, string>>;
  site?: Site;
  /** The GeoData type. Defaults to `landmark`. */
  coordinateType?: string;
  photo?: ImageFile;
}

/** A subject that is also a map element. */
export interface MappedSubject extends Subject {
  site: Site;
  tags: OsmTags;
}

/** Each fact becomes one Wikidata statement. */
export interface Facts {
  instanceOf?: Subject;
  subclassOf?: Subject;
  country?: Subject;
  architect?: Subject;
  style?: Subject;
  material?: Subject;
  namedAfter?: Subject;
  heritageDesignation?: Subject;
  inceptionYear?: number;
  openingYear?: number;
  demolitionYear?: number;
  eventYear?: number;
  heightM?: number;
  areaHectares?: number;
  population?: number;
}
