export const CALL_TIMEOUT_MS = 8000;

export const MAX_EMAIL_LENGTH = 254;
export const LOGIN_CODE_LENGTH = 6;
export const LOGIN_CODE_LIFETIME_MINUTES = 10;

export const CANDIDATE_RADIUS_M = 300;
export const MAX_SEARCH_QUERY_LENGTH = 100;
/** The largest number of ids that one batch read accepts. */
export const MAX_BATCH_SIZE = 100;

export const EPISODE_WORD_RANGE = { min: 60, max: 180 } as const;
export const ANSWER_WORD_RANGE = { min: 30, max: 120 } as const;
export const MAX_AREA_PART_COUNT = 8;

export const ROUTE_STOP_RANGE = { min: 2, max: 25 } as const;
export const ROUTE_DURATION_RANGE_MINUTES = { min: 30, max: 240 } as const;
export const MINUTES_PER_SUGGESTED_STOP = 12;
export const MAX_ROUTE_NAME_LENGTH = 60;

/** About 40,000 points, which is more than 24 hours of walking. */
export const MAX_POLYLINE_LENGTH = 100_000;
export const MAX_WALK_EPISODE_COUNT = 1000;
/** OpenStreetMap tag values and MediaWiki titles have this limit. */
export const MAX_TITLE_LENGTH = 255;

export const MAX_QUESTION_LENGTH = 300;
export const MAX_REPORT_NOTE_LENGTH = 500;
export const MAX_PHOTO_BYTES = 5_000_000;
export const MAX_PHOTO_PIXELS = 25_000_000;
