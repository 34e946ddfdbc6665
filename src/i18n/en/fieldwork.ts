export const fieldwork = {
  actions: {},
  errors: {},
};
