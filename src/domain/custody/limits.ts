/** The server accepts a cooler temperature within plus or minus this value. */
export const MAX_TEMPERATURE_C = 100;
export const MAX_BOTTLES_PER_COOLER = 500;
