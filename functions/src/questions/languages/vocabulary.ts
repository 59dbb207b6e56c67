import type { PlaceCategory } from '@hereabouts/contracts';
import type { AnswerType, Intent } from '../intents';

/**
 * Comma-separated phrases, matched without case, accents or punctuation. `*`
 * stands for any letters, `…` for any words, `#` for a number, and `^` and `$`
 * for the text's ends.
 */
export type WordList = string;

/** Word lists joined by `&`. A text must match each of them. */
export type Cue = string;

/** A narrower form of an intent's question, such as `Why was it built?`. */
export interface Refinement {
  cue: Cue;
  /** Set if `cue` alone does not show the intent, as `now` does not. */
  requiresIntentCue?: boolean;
  /** Replaces the intent's evidence, and applies to facts too. */
  evidence: Cue;
}

interface IntentVocabulary {
  suggestion: string;
  /** A question that matches one of these can have the intent. */
  cues: Cue[];
  /** A further cue for a question without a question word, in any word order. */
  yesNoCue?: Cue;
  /** Further words that do not narrow such a question. */
  neutralWords: WordList;
  /** Words of `cues` that do narrow it, so that the answer must contain them. */
  specificWords?: WordList;
  /** Matches a sentence that answers. Absent where no prose does. */
  evidence?: Cue;
  /** The first one whose cue matches applies. */
  refinements?: Refinement[];
  /** Headings of the sections that are about the intent. */
  headings?: WordList;
}

export interface VisitTemplates {
  /** The travel guide's abbreviations of each weekday, from Monday. */
  weekdayAbbreviations: string[];
  everyDay: string;
  publicHolidays: string;
  allDay: string;
  closed: string;
  formatDayRange: (first: string, last: string) => string;
  formatTimeRange: (start: string, end: string) => string;
  formatGuideHours: (hours: string) => string;
  formatMapHours: (hours: string) => string;
  formatGuidePrice: (price: string) => string;
  formatMapPrice: (price: string) => string;
}

/** Everything that question answering knows about one language. */
export interface Vocabulary {
  stemWord: (word: string) => string;
  /** Matches the letter that replaces an accent: the `e` of `Hoehe`. */
  transliteration?: RegExp;
  /** Matches a past participle, whose groups form its root: `aus-ge-tausch-t`. */
  participle?: RegExp;
  /** Whether nouns join into one word, as in `Kupferkuppel`. */
  hasCompounds: boolean;
  /** Whether `its` depends on the gender of the noun that it refers to. */
  hasGenderedPossessives: boolean;
  /** Whether the verb precedes the subject after an opening phrase. */
  hasInversion: boolean;
  stopWords: readonly string[];
  /** Politeness, emphasis and verbs such as `come`, which no answer needs to contain. */
  fillerWords: WordList;
  /** Ends a statement that is meant as a question: `isn't it?` */
  questionTags: WordList;
  /** A plain wording, and the phrases of a question that it replaces. */
  idioms: Record<string, WordList>;
  /** Opens a yes/no question, inverted or not: `Did it`, `It was`. */
  yesNoOpenings: WordList;
  /** Begins with a question word, which asks nothing after such a question. */
  subclauseOpenings: WordList;
  /** Groups of words that stand for each other. */
  synonyms: WordList[];
  /** A question's word, and words that answer it but that it cannot replace. */
  narrowerWords: Record<string, WordList>;
  /** Visitors' needs and current affairs, which an encyclopedia cannot answer. */
  practicalWords: WordList;
  /** Asks about the guide or the visitor, in words that also fit a place. */
  smallTalkPhrases: WordList;
  /** Asks what the place is, and not for further details. */
  overviewPhrases: WordList;
  /** Common verbs that show the tense of a question or a sentence. */
  presentVerbs: WordList;
  pastVerbs: WordList;
  /** `Now`: an answer must be in the present, but need not contain the word. */
  presentAdverbs: WordList;
  /** Asks whether something exists at present: `Is there a garden?` */
  existencePhrases: WordList;
  /** The whole answer to `Tell me more` once everything has been told. */
  noMoreSentences: string[];

  /** Nouns for any place. */
  placeNouns: WordList;
  /** Nouns for any place but an area, a street or a park. */
  structureNouns: WordList;
  categoryNouns: Partial<Record<PlaceCategory, WordList>>;
  /** Matches the ending of an inflected singular: `des Turms`, `kirken`. */
  singularEnding?: RegExp;
  /** Passive verbs that look like a verb and one of those nouns: `ble bygget`. */
  falseSubjects?: WordList;
  /** Ends the part of a question before what it asks of the place: `Did it` burn? */
  questionSubjects: WordList;
  /** Precedes the noun with which an article defines its place. */
  definitionPhrases: WordList;
  /** Subjects that imply the place: `Construction began in 1894.` */
  aspectNouns: WordList;
  /** Articles and adjectives that can precede the noun of a subject. */
  subjectModifiers: WordList;
  /** Matches a phrase between article and noun: `Das 1907 eröffnete Tor`. */
  subjectAttribute?: RegExp;
  /** After a noun, these show that it means another thing: `the church of`. */
  complementWords: WordList;
  /** Matches the start of a relative clause, or of a phrase on a predecessor or an exhibit. */
  foreignClause: RegExp;
  /** Headings of sections in which `the church` is another church. */
  foreignHeadings: WordList;
  /** Starts a sentence that keeps the subject of the sentence before it. */
  subjectPronouns: WordList;
  possessivePronouns: WordList;
  /** Starts a sentence that cannot be understood without the one before it. */
  anaphors: WordList;

  answerTypes: Record<AnswerType, { question: WordList; evidence?: WordList }>;
  intents: Record<Intent, IntentVocabulary>;
  visit: VisitTemplates;
}
