export const team = {
  actions: { createLab: 'New lab' },
  errors: {},
};
