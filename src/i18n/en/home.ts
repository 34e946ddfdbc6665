export const home = {
  continueAt: 'Continue at {{name}}',
  emptyMessage: 'Events appear here once your project manager publishes them.',
  emptyTitle: 'Nothing assigned',
  greeting: {
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
    morning: 'Good morning, {{name}}',
  },
  handOver: 'Hand over',
  locationProgress_one: '{{resolvedCount}} of {{count}} location',
  locationProgress_other: '{{resolvedCount}} of {{count}} locations',
  nothingToday: 'You have no open event today.',
  openEvent: 'Open {{name}}',
  section: { past: 'Earlier', today: 'Today', unfinished: 'Not finished', upcoming: 'Coming up' },
  startAt: 'Start at {{name}}',
};
