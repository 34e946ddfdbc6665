import { notificationAsync } from 'expo-haptics';

import { expoHaptics } from './expoHaptics';

jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(async () => undefined),
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
}));

test('success and error have different feedback', () => {
  expoHaptics.signalSuccess();
  expoHaptics.signalError();
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success'], ['error']]);
});
