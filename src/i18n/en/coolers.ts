export const coolers = {
  actions: {},
  errors: {},
};
