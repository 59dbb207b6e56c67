import type { Gender, TypeNoun } from '../../places/placeTypes';
import type { Period } from '../facts/period';
import type { Terms } from './terms';

/** The place as a grammatical subject: `The church` or `It`. */
export interface Subject {
  text: string;
  gender: Gender;
}

export interface Address {
  street?: string;
  district?: string;
  town?: string;
}

export interface Neighbor {
  /** The result of `describePlace`. */
  description: string;
  distanceM: number;
  /** 0 is north, 1 north-east, and so on clockwise up to 7. */
  directionIndex: number;
}

/** What a farewell invites the listener to look at. */
export type FarewellKind = 'building' | 'artwork' | 'other';

/** Returns a sentence, or several wordings of it. */
export type Template<Value = string> = (
  subject: Subject,
  value: Value,
) => string | string[];

/**
 * The sentences of one language. A string value is ready to insert: lists are
 * joined and numbers formatted. The caller capitalizes the result.
 */
export interface Templates {
  terms: Terms;
  pronouns: Record<Gender, string>;
  /** Stands for a place of an unknown type. */
  genericNoun: TypeNoun;
  getDefiniteNoun: (noun: TypeNoun) => string;
  /** A noun phrase that names a place and, unless the name does, its type. */
  describePlace: (
    name: string | undefined,
    type: TypeNoun,
    countryCode?: string,
  ) => string;
  announceArea: (name: string) => string[];

  sentences: {
    identity: Template;
    commemoration: Template;
    depiction: Template;
    dedication: Template;
    /** For a subject whose article or case is unknown, where that matters. */
    quotedSubject?: Template;
    namedAfter: Template;
    conflict: Template;
    museumTheme: Template;
    religion: Template;
    currentUse: Template;
    origin: Template<Period>;
    construction: Template<{ startYear: number; endYear: number }>;
    earliestRecord: Template<number>;
    establishment: Template<number>;
    erection: Template<number>;
    opening: Template<number>;
    founder: Template;
    commissioner: Template;
    architect: Template;
    artist: Template;
    style: Template;
    material: Template;
    facade: Template;
    height: Template;
    length: Template;
    capacity: Template;
    collectionSize: Template;
    visitorCount: Template;
    areaHectares: Template;
    floorCount: Template<number>;
    roofShape: Template;
    bridgeStructure: Template;
    ruins: Template;
    inscription: Template;
    quotedInscription: Template;
    formerName: Template;
    alternativeName: Template;
    worldHeritage: Template<unknown>;
    heritage: Template<unknown>;
    heritageYear: Template<number>;
    operator: Template;
    admission: Template<boolean>;
    wheelchairAccess: Template;
    limitedWheelchairAccess: Template;
    noWheelchairAccess: Template;
    location: Template<Address>;
    /** Variants, which consecutive neighbors take in turn. */
    neighbors: Template<Neighbor>[];
    /** Further variants for the nearest and the farthest neighbor. */
    closeNeighbor: Template<Neighbor>;
    distantNeighbor: Template<Neighbor>;
    /** Variants without a distance or a direction, for an extensive place. */
    surroundings: Template[];
  };

  closing: {
    /** These two fill a short answer. */
    invitations: string[];
    apologies: string[];
    /** Any identity sentence, link, explanation and farewell make 60 words. */
    formatLinks: (provider: string) => string[];
    formatForeignLinks: (provider: string, languageName: string) => string[];
    explanations: string[];
    farewells: Record<FarewellKind, string[]>;
  };
}
