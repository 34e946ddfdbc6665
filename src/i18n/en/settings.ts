export const settings = {
  actions: {},
  errors: {},
};
