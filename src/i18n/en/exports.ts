export const exports = {
  actions: {},
  errors: {},
};
