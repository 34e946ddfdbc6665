export const meters = {
  actions: {},
  errors: {},
};
