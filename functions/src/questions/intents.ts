import type { FactTopic } from '../narration/facts/factSentence';

/** In the order of suggestion. An earlier intent also wins a tie. */
export const INTENTS = [
  'date',
  'creator',
  'subject',
  'nameOrigin',
  'history',
  'height',
  'hours',
  'fee',
  'style',
  'material',
  'purpose',
  'visitors',
  'nearby',
  'heritage',
  'more',
] as const;
export type Intent = (typeof INTENTS)[number];

export const ANSWER_TYPES = [
  'time',
  'person',
  'quantity',
  'location',
  'origin',
  'reason',
  'permission',
  'any',
] as const;
export type AnswerType = (typeof ANSWER_TYPES)[number];

export type Topic = FactTopic | 'hours';

interface IntentRule {
  /** The facts that answer the intent, best first. */
  topics: Topic[];
  /** The facts that may follow the answer. */
  relatedTopics?: Topic[];
  /** `Where is the architect from?` has a cue of `creator`, but not its type. */
  questionTypes: AnswerType[];
  /** What a sentence must contain besides the intent's evidence words. */
  evidenceType?: AnswerType;
  /** Whether `Its walls are of brick` answers for the whole place. */
  isAnsweredByPart?: boolean;
  /** Whether the prose about a town or a district can answer it. */
  appliesToAreas?: boolean;
  /** Whether `topics` answer only in part, so that any matching prose leads. */
  prefersProse?: boolean;
}

export const INTENT_RULES: Record<Intent, IntentRule> = {
  date: {
    topics: ['date'],
    relatedTopics: ['founder', 'creator'],
    questionTypes: ['time', 'quantity'],
    evidenceType: 'time',
    appliesToAreas: true,
  },
  creator: {
    topics: ['creator', 'founder'],
    relatedTopics: ['date'],
    questionTypes: ['person'],
    evidenceType: 'person',
    appliesToAreas: true,
  },
  subject: { topics: ['subject'], questionTypes: ['person', 'reason'] },
  nameOrigin: {
    topics: ['nameOrigin'],
    relatedTopics: ['otherName'],
    questionTypes: ['person', 'reason', 'location', 'origin'],
    isAnsweredByPart: true,
    appliesToAreas: true,
  },
  history: {
    topics: ['date', 'founder'],
    relatedTopics: ['subject', 'creator', 'heritage'],
    questionTypes: ['reason'],
    prefersProse: true,
    evidenceType: 'time',
    isAnsweredByPart: true,
    appliesToAreas: true,
  },
  height: {
    topics: ['height'],
    relatedTopics: ['size'],
    questionTypes: ['quantity'],
    isAnsweredByPart: true,
  },
  hours: {
    topics: ['hours'],
    relatedTopics: ['admission', 'accessibility'],
    questionTypes: ['time', 'quantity'],
  },
  fee: {
    topics: ['admission'],
    relatedTopics: ['hours', 'accessibility'],
    questionTypes: ['quantity'],
  },
  style: {
    topics: ['style'],
    relatedTopics: ['creator', 'material'],
    questionTypes: ['time'],
    isAnsweredByPart: true,
  },
  material: {
    topics: ['material'],
    relatedTopics: ['style', 'appearance'],
    questionTypes: [],
    isAnsweredByPart: true,
  },
  purpose: {
    topics: ['purpose', 'religion', 'subject'],
    questionTypes: ['reason', 'person'],
    prefersProse: true,
  },
  visitors: { topics: ['visitors'], questionTypes: ['quantity'] },
  nearby: {
    topics: ['neighbors'],
    relatedTopics: ['location'],
    questionTypes: ['location', 'quantity'],
  },
  heritage: {
    topics: ['heritage'],
    relatedTopics: ['date'],
    questionTypes: [],
  },
  more: {
    topics: [],
    questionTypes: ['reason', 'location'],
    appliesToAreas: true,
  },
};
