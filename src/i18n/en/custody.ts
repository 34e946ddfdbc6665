export const custody = {
  actions: {},
  errors: {},
};
