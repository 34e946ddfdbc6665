export const home = {
  actions: {},
  errors: {},
};
