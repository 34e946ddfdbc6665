import { getForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';

import { expoLocation } from './expoLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const watchMock = watchPositionAsync as jest.Mock;
const remove = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  watchMock.mockResolvedValue({ remove });
});

test.each([
  ['granted', { status: 'granted', android: { accuracy: 'fine' } }],
  ['approximate', { status: 'granted', android: { accuracy: 'coarse' } }],
  ['approximate', { status: 'granted', ios: { accuracy: 'reduced' } }],
  ['denied', { status: 'denied', ios: { accuracy: 'reduced' } }],
])('the permission is %s for %j', async (expectedStatus, response) => {
  (getForegroundPermissionsAsync as jest.Mock).mockResolvedValue(response);
  expect(await expoLocation.getPermission()).toBe(expectedStatus);
});

test('the watch keeps reporting while the user stands still', () => {
  expoLocation.watchPosition(jest.fn());
  expect(watchMock.mock.lastCall[0]).toMatchObject({ accuracy: 5, distanceInterval: 0 });
});

test('an iOS fix gets whole milliseconds and an unknown mock state', () => {
  const listener = jest.fn();
  expoLocation.watchPosition(listener);
  watchMock.mock.lastCall[1]({
    coords: { latitude: 44.7, longitude: -85.6, accuracy: 4 },
    timestamp: 1000.6,
  });
  const gpsTime = '1970-01-01T00:00:01.001Z';
  expect(listener).toHaveBeenCalledWith({
    lat: 44.7,
    lon: -85.6,
    accuracyM: 4,
    gpsTime,
    isMockLocation: null,
  });
});

test('a watch that is stopped before it has started is removed', async () => {
  expoLocation.watchPosition(jest.fn())();
  await jest.runAllTimersAsync();
  expect(remove).toHaveBeenCalledTimes(1);
});

test('after Android’s accuracy dialog is declined, the watch starts without it', async () => {
  watchMock.mockRejectedValueOnce(new Error('Unsatisfied device settings'));
  expoLocation.watchPosition(jest.fn());
  await jest.runAllTimersAsync();
  expect(watchMock.mock.calls.map(([options]) => options.mayShowUserSettingsDialog)).toEqual([
    true,
    false,
  ]);
});

test('a stream that iOS ends with an error is replaced', async () => {
  expoLocation.watchPosition(jest.fn());
  watchMock.mock.lastCall[2]('Location services are disabled');
  await jest.runAllTimersAsync();
  expect(remove).toHaveBeenCalledTimes(1);
  expect(watchMock).toHaveBeenCalledTimes(2);
});

test('a stopped watch is not restarted', async () => {
  watchMock.mockRejectedValueOnce(new Error('Unsatisfied device settings'));
  expoLocation.watchPosition(jest.fn())();
  await jest.runAllTimersAsync();
  expect(watchMock).toHaveBeenCalledTimes(1);
});
