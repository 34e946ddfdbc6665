import NetInfo from '@react-native-community/netinfo';

import { netInfoMonitor } from './netInfoMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const WIFI = { type: 'wifi', isConnected: true, isInternetReachable: false };

function listReports(...states: object[]) {
  const reports: boolean[] = [];
  netInfoMonitor.watchConnection((isOnline) => reports.push(isOnline));
  states.forEach((NetInfo.addEventListener as jest.Mock).mock.lastCall[0]);
  return reports;
}

test('the reachability check, which contacts a third party, is off', () => {
  expect(jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
});

test('only a known lack of connection counts as offline', () => {
  const states = [
    { type: 'unknown', isConnected: null },
    { type: 'none', isConnected: false },
    WIFI,
  ];
  expect(listReports(...states)).toEqual([true, false, true]);
});

test('a change of signal strength is not reported', () => {
  expect(listReports(WIFI, { ...WIFI, details: { strength: 40 } })).toEqual([true]);
});

test('a move from the printer’s Wi-Fi to cellular is reported', () => {
  expect(listReports(WIFI, { ...WIFI, type: 'cellular' })).toEqual([true, true]);
});
