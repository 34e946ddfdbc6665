export const map = {
  actions: {},
  errors: {},
};
