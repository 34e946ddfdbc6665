export const lab = {
  actions: {},
  errors: {},
};
