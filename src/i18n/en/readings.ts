export const readings = {
  actions: {},
  errors: {},
};
