export const chain = { actions: {}, errors: {} };
