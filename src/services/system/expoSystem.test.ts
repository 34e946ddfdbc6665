import { AppState } from 'react-native';

import { expoSystem } from './expoSystem';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-linking', () => ({}));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

const addListenerMock = AppState.addEventListener as jest.Mock;

test('a phone that reports no name still has one for the server', () => {
  expect(expoSystem).toMatchObject({ deviceName: 'Phone', appVersion: '1.2.3' });
});

test('only the active state is the foreground', () => {
  const listener = jest.fn();
  expoSystem.watchForeground(listener);
  ['inactive', 'background', 'active'].forEach(addListenerMock.mock.lastCall[1]);
  expect(listener.mock.calls.flat()).toEqual([false, false, true]);
});

test('unsubscribing removes the listener', () => {
  const remove = jest.fn();
  addListenerMock.mockReturnValue({ remove });
  expoSystem.watchForeground(jest.fn())();
  expect(remove).toHaveBeenCalled();
});
