import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { expoSecureStore } from './expoSecureStore';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
}));

test('every call uses the keychain class that no backup moves to another phone', async () => {
  const expectedOptions = { keychainAccessible: 'thisDeviceOnly' };
  await expoSecureStore.setItem('session', 'token');
  await expoSecureStore.getItem('session');
  await expoSecureStore.deleteItem('session');
  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', expectedOptions);
  expect(getItemAsync).toHaveBeenCalledWith('session', expectedOptions);
  expect(deleteItemAsync).toHaveBeenCalledWith('session', expectedOptions);
});
