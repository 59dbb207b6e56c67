/** The word lists that cleaning and selection need for one language. */
export interface Lexicon {
  /** Lowercase abbreviations, without the final dot, that end no sentence. */
  abbreviations: readonly string[];
  /** If so, a capital can follow an ordinal's dot: `19. Jahrhundert`. */
  capitalizesNouns: boolean;
  /** The lowercase letters beyond `a-z` in its own words and its loanwords. */
  accentedLetters: string;
  /** Function words, which are capitalized only at the start of a sentence. */
  functionWords: readonly string[];
  /** Frequent finite verbs. A caption or a list item has none. */
  finiteVerb: RegExp;
  /** Regular verb endings. They also match participles and some nouns. */
  inflectedVerb: RegExp;
  /** Pronouns and adverbs that a verb follows. */
  wordsBeforeVerb: readonly string[];
  /** Words that often follow a verb, and rarely a noun. */
  wordsAfterVerb: readonly string[];
  pastVerb: RegExp;
  relativePronoun: RegExp;
  /** An article without its noun, or a new sentence without a full stop before it. */
  brokenText: RegExp;
  /** Starts a trailing clause that a sentence is complete without. */
  optionalClausePrefix: RegExp;
  /** Marks a clause that corrects or limits the one before it. */
  contrastPhrase: RegExp;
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
  /** Pronouns that stand for a person as well as for a thing. */
  personalPronouns: readonly string[];
  /** Starts a sentence whose subject is a pronoun for a thing. */
  pronounSubjectPrefix: RegExp;
  /** Articles and their contractions, which never precede a surname. */
  determiners: readonly string[];
  /** Nouns by which an article can refer to its building or monument. */
  structureNouns: readonly string[];
  /** The same for a place that contains buildings and monuments. */
  openPlaceNouns: readonly string[];
  /** Buildings and people that a listener does not know without an introduction. */
  introducedNouns: readonly string[];
  /** The word list of the definite forms of a noun. */
  listDefiniteForms: (noun: string) => string;
  /** The word list of phrases that mean any place. */
  selfReferences: string;
  /** The word list of the parts that a building and its annex can both have. */
  partReferences: string;

  /** Says where its subject is. */
  locationVerb: RegExp;
  /** Says that something is a protected monument. */
  heritagePhrase: RegExp;
  smallNumber: RegExp;
  storyPhrase: RegExp;
  /** Says that a structure no longer exists. */
  removalPhrase: RegExp;
  sightPhrase: RegExp;
  superlative: RegExp;
  surprisePhrase: RegExp;
  /** Administration, statistics, business and street surveys. */
  lowInterestPhrase: RegExp;
}
