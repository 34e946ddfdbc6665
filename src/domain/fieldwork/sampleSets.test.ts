import { buildSetName, getSetTime } from './sampleSets';

const WATER_SET = {
  matrix: 'water',
  qcType: 'none',
  depthTop: null,
  depthBottom: null,
  date: '2027-01-08',
} as const;
const SOIL = { matrix: 'soil', depthTop: 0, depthBottom: 2.5 } as const;

test.each([
  ['MW-3-20270108', {}],
  ['MW-3-20270108-SOIL-0-2.5FT', SOIL],
  ['MW-3-20270108-MSMSD', { qcType: 'ms_msd' }],
  ['TB-20270108-0051', { qcType: 'trip_blank' }],
  ['FB-20270108-0051', { qcType: 'field_blank' }],
  ['EB-20270108-0051', { qcType: 'equipment_blank' }],
  ['DUP-20270108-SOIL-0051', { ...SOIL, qcType: 'field_duplicate' }],
] as const)('%s names the set %j', (expected, overrides) => {
  const firstNumber = { sequence: 51, text: '0051' };
  expect(buildSetName({ ...WATER_SET, ...overrides }, { name: 'MW-3' }, 'ft', firstNumber)).toBe(
    expected,
  );
});

test('a voided bottle does not give a set its time', () => {
  const samples = [
    { collectedAt: '2027-01-08T15:10:00.000Z', voidReason: '' },
    { collectedAt: '2027-01-08T14:00:00.000Z', voidReason: 'Broken' },
    { collectedAt: '2027-01-08T15:00:00.000Z', voidReason: '' },
  ];
  expect(getSetTime(samples)).toBe('2027-01-08T15:00:00.000Z');
});
