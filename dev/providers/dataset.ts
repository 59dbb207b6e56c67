import type { Position } from '@hereabouts/contracts';

export type OsmTags = Record<string, string>;

export interface OsmBounds {
  minlat: number;
  minlon: number;
  maxlat: number;
  maxlon: number;
}

/** A vertex outside a corpus extract is null. */
export type OsmGeometry = (Position | null)[];

export interface OsmNode extends Position {
  type: 'node';
  id: number;
  tags?: OsmTags;
}

/** A way from a corpus point file has `center` and no other geometry. */
export interface OsmWay {
  type: 'way';
  id: number;
  tags?: OsmTags;
  bounds?: OsmBounds;
  center?: Position;
  /** Node ids, parallel to `geometry`. Ways share an id at a junction. */
  nodes?: number[];
  geometry?: OsmGeometry;
}

/** A member outside a corpus extract has no position and no geometry. */
export interface OsmMember extends Partial<Position> {
  type: 'node' | 'way' | 'relation';
  ref: number;
  role: string;
  geometry?: OsmGeometry;
}

/** A relation from a corpus point file has `center` and no members. */
export interface OsmRelation {
  type: 'relation';
  id: number;
  tags?: OsmTags;
  bounds?: OsmBounds;
  center?: Position;
  members?: OsmMember[];
}

/** An element in the form that Overpass returns for `out geom`. */
export type OsmElement = OsmNode | OsmWay | OsmRelation;

export type WikiSite = 'wikipedia' | 'wikivoyage';

export interface WikiPage {
  site: WikiSite;
  /** The wiki's code: Norwegian is `no`. */
  language: string;
  title: string;
  redirectTitles?: string[];
  revisionId?: number;
  /** Plain text with `== Heading ==` lines. */
  extract: string;
  /** Defaults to `extract`. */
  wikitext?: string;
  position?: Position;
  /** The GeoData type, such as `landmark`, `city` or `event`. */
  coordinateType?: string;
  wikidataId?: string;
  /** The `name` of the lead image in `Dataset.imageFiles`. */
  imageName?: string;
  isDisambiguation?: boolean;
}

export type WikidataTerms = Record<string, { language: string; value: string }>;

export interface WikidataSnak {
  snaktype: 'value' | 'somevalue' | 'novalue';
  property: string;
  datavalue?: { type: string; value: unknown };
}

export interface WikidataStatement {
  type: 'statement';
  rank: 'preferred' | 'normal' | 'deprecated';
  mainsnak: WikidataSnak;
}

/** The value of `entities[id]` in a `wbgetentities` response. */
export interface WikidataEntity {
  type: 'item';
  id: string;
  lastrevid?: number;
  labels: WikidataTerms;
  descriptions?: WikidataTerms;
  claims?: Record<string, WikidataStatement[]>;
  sitelinks: Record<string, { site: string; title: string }>;
}

export interface ImageFile {
  /** The Commons title, without the `File:` prefix. */
  name: string;
  filePath: string;
  author: string;
  license: string;
  descriptionUrl: string;
}

/** What the preview's panel offers as destinations. */
export interface Tour {
  /** Each position is a spot on a street beside the named place. */
  destinations: { name: string; position: Position }[];
  /** A walk along streets past the main sights. */
  path: Position[];
}

/** Everything that the provider server serves: the sample town or a corpus. */
export interface Dataset {
  osmElements: OsmElement[];
  wikiPages: WikiPage[];
  wikidataEntities: WikidataEntity[];
  imageFiles: ImageFile[];
  tour: Tour;
}
