export const monitor = {
  actions: {},
  errors: {},
};
