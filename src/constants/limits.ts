/** The server's limits. `limits.test.ts` compares them with the OpenAPI file. */
export const MAX_NAME_LENGTH = 120;
export const MAX_TEXT_LENGTH = 2000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_CODE_LENGTH = 32;
export const MAX_SHORT_CODE_LENGTH = 8;

export const MAX_MAGNITUDE = 1e9;
/** A cooler temperature lies within plus or minus this value. */
export const MAX_TEMPERATURE_C = 100;
export const MAX_HOLD_TIME_HOURS = 100_000;
export const MAX_TURNAROUND_DAYS = 365;
export const MIN_YEAR = 1900;

export const MAX_ASSIGNEE_COUNT = 100;
export const MAX_EVENT_LOCATION_COUNT = 1000;
export const MAX_PLANNED_SAMPLE_COUNT = 10_000;
export const MAX_ANALYSIS_COUNT = 30;
/** For one planned sample. */
export const MAX_BOTTLE_COUNT = 20;
export const MAX_BOTTLES_PER_COLLECTION = 500;
export const MAX_BOTTLES_PER_COOLER = 500;
export const MAX_LABEL_COUNT = 1000;
export const MAX_FEED_ENTRY_COUNT = 1000;

export const MAX_PUSH_ITEM_COUNT = 100;
export const MAX_JSON_BODY_BYTES = 2 * 2 ** 20;
export const MAX_FILE_BODY_BYTES = 10 * 2 ** 20;
export const MAX_PHOTO_SIDE_PX = 2048;
