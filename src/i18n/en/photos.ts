export const photos = {
  actions: {},
  errors: {},
};
