export const auth = {
  actions: {},
  errors: {
    pin_incorrect: 'That PIN is not right. Try again.',
    pin_locked: 'Too many wrong PINs. Try again in 5 minutes.',
  },
};
