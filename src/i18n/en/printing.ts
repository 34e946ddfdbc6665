export const printing = {
  actions: {},
  errors: {},
};
