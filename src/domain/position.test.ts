import { createPositionStamp } from './position';

const fix = {
  lat: 44.7,
  lon: -85.6,
  accuracyM: 50,
  gpsTime: '2027-01-08T15:04:05.000Z',
  isMockLocation: false,
};

test('a fix within 50 m and 60 s is accurate', () => {
  expect(createPositionStamp(fix, 60_000).isLowAccuracy).toBe(false);
});

test.each([50.1, 0, -1, null])('an accuracy of %s is low', (accuracyM) => {
  expect(createPositionStamp({ ...fix, accuracyM }, 0).isLowAccuracy).toBe(true);
});

test('a fix older than 60 s gives a null position', () => {
  expect(createPositionStamp(fix, 60_001)).toMatchObject({
    lat: null,
    lon: null,
    isLowAccuracy: true,
  });
});
