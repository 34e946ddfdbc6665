export const coolers = {
  hold: {
    days: '{{count}} d left',
    expired: 'Past hold time',
    hours: '{{count}} h left',
    minutes: '{{count}} min left',
  },
};
