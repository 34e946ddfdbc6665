import { listFrames, parseHostStatus } from './hostStatus';

const FIRST_FRAME = '030,0,0,0612,000,0,0,0,000,0,0,0';
const SECOND_FRAME = '000,0,0,0,0,1,6,0,00000000,1,000';

test('an incomplete frame is not listed', () => {
  expect(listFrames(`\u0002${FIRST_FRAME}\u0003\r\n\u0002000,0`)).toEqual([FIRST_FRAME]);
});

test.each([
  [null, FIRST_FRAME, SECOND_FRAME],
  ['paper_out', '030,1,1,0612,000,0,0,0,000,0,0,0', SECOND_FRAME],
  ['paused', '030,0,1,0612,000,0,0,0,000,0,0,0', SECOND_FRAME],
  ['overheated', '030,0,0,0612,000,0,0,0,000,0,0,1', SECOND_FRAME],
  ['head_open', FIRST_FRAME, '000,0,1,0,0,1,6,0,00000000,1,000'],
  ['ribbon_out', FIRST_FRAME, '001,0,0,1,1,1,6,0,00000000,1,000'],
])('the fault %s is read from its flag', (expected, firstFrame, secondFrame) => {
  expect(parseHostStatus([firstFrame, secondFrame]).fault).toBe(expected);
});

test('a direct thermal printer needs no ribbon', () => {
  expect(parseHostStatus([FIRST_FRAME, '000,0,0,1,0,1,6,0,00000000,1,000']).fault).toBeNull();
});
