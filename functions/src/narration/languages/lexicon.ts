/** The word lists that cleaning and selection need for one language. */
export interface Lexicon {
  /** Lowercase abbreviations, without the final dot, that end no sentence. */
  abbreviations: readonly string[];
  /** Whether a capital can follow an ordinal's dot: `19. Jahrhundert`. */
  hasCapitalAfterOrdinal: boolean;
  /** Function words, which are capitalized only at the start of a sentence. */
  functionWords: readonly string[];
  /** Frequent finite verbs. A caption or a list item has none. */
  finiteVerb: RegExp;
  /** Regular verb endings. They also match participles and some nouns. */
  inflectedVerb: RegExp;
  pastVerb: RegExp;
  relativePronoun: RegExp;
  /** Starts a trailing clause that a sentence is complete without. */
  optionalClausePrefix: RegExp;
  /** Starts a sentence whose first clause is not its main clause. */
  subordinatorPrefix: RegExp;

  /** Sections without prose: references, links and galleries. */
  appendixHeading: RegExp;
  /** Sections that are not about what a visitor sees or remembers. */
  offTopicHeading: RegExp;
  /** Sections about history, appearance and curiosities. */
  preferredHeading: RegExp;
  /** Addresses, opening hours, prices, transport and remarks on the page. */
  offTopicPhrase: RegExp;

  /** House numbers and cross-references that a sentence is complete without. */
  omissions: RegExp[];

  /** Connectives that continue the previous sentence. */
  connectivePrefix: RegExp;
  /** Refers to an earlier sentence wherever it stands. */
  backReference: RegExp;
  /** Refers to an earlier sentence unless the place is mentioned before it. */
  pronoun: RegExp;
  /** Starts a sentence whose subject is a pronoun for a thing. */
  pronounSubjectPrefix: RegExp;
  /** Articles and their contractions, which never precede a surname. */
  determiners: readonly string[];
  /** Nouns by which an article can refer to its place. */
  placeNouns: readonly string[];
  /** The word list of the definite forms of one of `placeNouns`. */
  listDefiniteForms: (noun: string) => string;
  /** The word list of phrases that mean any place, or a part of it. */
  selfReferences: string;

  storyPhrase: RegExp;
  sightPhrase: RegExp;
  surprisePhrase: RegExp;
  /** Administration, statistics, business and street surveys. */
  lowInterestPhrase: RegExp;
}
