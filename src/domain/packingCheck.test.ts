import { listPackingWarnings } from './packingCheck';
import type { Sample, SampleSet } from './records';

const SAMPLE_SET = { id: 'set', matrix: 'water', qcType: 'none' } as SampleSet;
const BOTTLE = {
  sampleSetId: 'set',
  analyses: ['Nitrate'],
  collectedAt: '2027-01-08T14:00:00.000Z',
  holdTimeHours: 48,
  requiresCooling: true,
  voidReason: '',
} as Sample;

function checkCooler(
  state: Partial<Parameters<typeof listPackingWarnings>[0]>,
  bottle: Partial<Sample> = {},
) {
  return listPackingWarnings({
    packedBottles: [{ ...BOTTLE, ...bottle }],
    sampleSets: [SAMPLE_SET],
    unpackedSetNames: [],
    unprintedCount: 0,
    temperatureC: 6,
    currentTime: new Date('2027-01-08T20:00:00.000Z'),
    ...state,
  });
}

test('a complete cooler at 6 °C has no warning', () => {
  expect(checkCooler({})).toEqual([]);
});

test.each(['VOCs 8260D', 'btex', 'Gasoline range 8015', 'EPA 624.1', 'Volatile organics'])(
  '%s without a trip blank warns',
  (analysis) => {
    expect(checkCooler({}, { analyses: [analysis] })).toEqual([
      'VOC vials are packed with no trip blank.',
    ]);
  },
);

test.each(['SVOCs 8270E', 'Semi-volatile organics'])('%s needs no trip blank', (analysis) => {
  expect(checkCooler({}, { analyses: [analysis] })).toEqual([]);
});

test('a packed trip blank satisfies the VOC check', () => {
  const sampleSets = [SAMPLE_SET, { ...SAMPLE_SET, id: 'blank', qcType: 'trip_blank' as const }];
  expect(checkCooler({ sampleSets }, { analyses: ['VOCs'] })).toEqual([]);
});

test('an air canister needs no trip blank', () => {
  const sampleSets = [{ ...SAMPLE_SET, matrix: 'air' as const }];
  expect(checkCooler({ sampleSets }, { analyses: ['VOCs TO-15'] })).toEqual([]);
});

test.each([
  [['MW-2'], '1 bottle from MW-2 is not packed.'],
  [['MW-2', 'MW-2', 'MW-3'], '3 bottles from 2 samples are not packed.'],
])('unpacked bottles of %j warn', (unpackedSetNames, expectedWarning) => {
  expect(checkCooler({ unpackedSetNames })).toEqual([expectedWarning]);
});

test('labels that were not printed warn', () => {
  expect(checkCooler({ unprintedCount: 2 })).toEqual(['2 labels are not printed.']);
});

test('6.4 °C warns and is not rounded down', () => {
  expect(checkCooler({ temperatureC: 6.4 })).toEqual(['6.4 °C is above 6 °C. Add ice.']);
});

test('a missing temperature warns', () => {
  expect(checkCooler({ temperatureC: null })).toEqual(['The cooler temperature is not entered.']);
});

test('a warm cooler of bottles that need no cooling has no warning', () => {
  expect(checkCooler({ temperatureC: 20 }, { requiresCooling: false })).toEqual([]);
});

test.each([
  [8, 'A hold time ends soon. Nitrate: 2 h left.'],
  [5, 'The hold time of Nitrate has ended.'],
])('a hold time of %i hours warns 6 hours after collection', (holdTimeHours, expectedWarning) => {
  expect(checkCooler({}, { holdTimeHours })).toEqual([expectedWarning]);
});
