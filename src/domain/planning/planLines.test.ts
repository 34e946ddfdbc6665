import type { SamplingEvent } from '../records';
import { buildBottleOrder } from './bottleOrder';
import type { EventPlan } from './eventPlan';
import { EMPTY_LINE } from './lineTemplates';
import { buildAddedRows, listAddedLines, listEditedLines } from './planChanges';
import {
  addLines,
  copyEventPlan,
  editLineAtLocation,
  readEventPlan,
  setPlanLocations,
} from './planLines';

const VOCS = {
  ...EMPTY_LINE,
  analyses: ['VOCs'],
  bottleType: 'VOA vial',
  preservative: 'HCl',
  count: 3,
};
const PLAN = addLines({ locationIds: ['a', 'b'], lines: [] }, [VOCS], ['a', 'b']);

function storePlan({ locationIds, lines }: EventPlan) {
  let rowCount = 0;
  const plannedSamples = buildAddedRows(
    'event',
    listAddedLines(lines, () => `row-${++rowCount}`),
  );
  return { event: { locationIds } as SamplingEvent, plannedSamples };
}

function listLineLocations({ lines }: EventPlan) {
  return lines.map((line) => line.locationIds);
}

function listChanges(editPlan: (plan: EventPlan) => EventPlan) {
  const storedEvent = storePlan(PLAN);
  const { lines } = editPlan(readEventPlan(storedEvent));
  return [
    ...listAddedLines(lines, () => 'new'),
    ...listEditedLines(storedEvent.plannedSamples, lines),
  ];
}

test('equal planned samples are read as one line', () => {
  expect(listLineLocations(readEventPlan(storePlan(PLAN)))).toEqual([['a', 'b']]);
});

test('a line that two managers both added is read as two lines', () => {
  const storedEvent = storePlan({ ...PLAN, lines: [...PLAN.lines, ...PLAN.lines] });
  expect(readEventPlan(storedEvent).lines).toHaveLength(2);
});

test('an added location gets only the regular lines that covered every location', () => {
  const qcLines = [
    { ...VOCS, qcType: 'field_duplicate' as const },
    { ...VOCS, qcType: 'trip_blank' as const },
  ];
  const plan = addLines(addLines(PLAN, [VOCS], ['a']), qcLines, ['a', 'b']);
  expect(listLineLocations(setPlanLocations(plan, ['a', 'b', 'c']))).toEqual([
    ['a', 'b', 'c'],
    ['a'],
    ['a', 'b'],
    [null],
  ]);
});

test('an untouched plan has no changes', () => {
  expect(listChanges((plan) => plan)).toEqual([]);
});

test('a removed location deletes its rows', () => {
  expect(listChanges((plan) => setPlanLocations(plan, ['a']))).toEqual([
    { ids: ['row-2'], isDeleted: true },
  ]);
});

test('an edit at one location carries only that row and field', () => {
  const values = { ...VOCS, instructions: 'Set the intake at 20 ft.' };
  expect(listChanges((plan) => editLineAtLocation(plan, plan.lines[0]!, 'b', values))).toEqual([
    { ids: ['row-2'], instructions: values.instructions },
  ]);
});

test('a copy has new rows and omits deleted locations', () => {
  const { lines } = copyEventPlan(storePlan(addLines(PLAN, [VOCS], ['b'])), new Set(['a']));
  expect(listAddedLines(lines, () => 'new')).toMatchObject([
    { targets: [{ id: 'new', locationId: 'a' }] },
  ]);
});

test('the bottle order totals by bottle type and preservative, blanks included', () => {
  const { lines } = addLines(
    PLAN,
    [
      { ...VOCS, preservative: '' },
      { ...VOCS, qcType: 'trip_blank' },
    ],
    ['a'],
  );
  expect(buildBottleOrder(lines)).toEqual([
    { bottleType: 'VOA vial', preservative: 'HCl', count: 9 },
    { bottleType: 'VOA vial', preservative: '', count: 3 },
  ]);
});
