/** The server's limits. `limits.test.ts` compares them with the OpenAPI file. */
export const MAX_NAME_LENGTH = 120;
export const MAX_TEXT_LENGTH = 2000;
export const MAX_MAGNITUDE = 1e9;
export const MAX_PUSH_ITEM_COUNT = 100;
