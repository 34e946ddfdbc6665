export const imports = {
  actions: {},
  errors: {},
};
