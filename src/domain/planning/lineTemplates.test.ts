import type { Analysis } from '../records';
import { buildCatalogLines, EMPTY_LINE, isDefaultQcLine, listQcCandidates } from './lineTemplates';
import { addLines } from './planLines';

function buildAnalysis(name: string, overrides: Partial<Analysis>): Analysis {
  return {
    id: name,
    name,
    matrix: 'water',
    bottleType: '250 mL plastic',
    bottleCount: 1,
    preservative: '',
    holdTimeHours: 672,
    requiresCooling: true,
    isDeleted: false,
    ...overrides,
  };
}

const CHLORIDE = buildAnalysis('Chloride', { requiresCooling: false });
const NITRATE = buildAnalysis('Nitrate', { holdTimeHours: 48 });
const VOCS = buildAnalysis('VOCs 8260D', { bottleCount: 3, preservative: 'HCl' });
const SVOCS = buildAnalysis('SVOCs 8270E', { bottleCount: 2 });
const PLAN = addLines(
  { locationIds: ['a', 'b'], lines: [] },
  buildCatalogLines([VOCS, SVOCS], false),
  ['a'],
);

test('a shared bottle takes the shortest hold time and any cooling requirement', () => {
  expect(buildCatalogLines([CHLORIDE, NITRATE], true)).toMatchObject([
    { analyses: ['Chloride', 'Nitrate'], holdTimeHours: 48, requiresCooling: true },
  ]);
});

test('analyses with different preservatives never share a bottle', () => {
  expect(buildCatalogLines([NITRATE, VOCS], true)).toHaveLength(2);
});

test('a trip blank defaults to volatiles only', () => {
  expect(listQcCandidates(PLAN, 'trip_blank', null).filter(isDefaultQcLine)).toMatchObject([
    { analyses: ['VOCs 8260D'] },
  ]);
});

test.each(['TPH-GRO 8015', 'Volatile organics', 'EPA 8260D'])(
  'a trip blank includes %s in any bottle by default',
  (name) => {
    expect(isDefaultQcLine({ ...EMPTY_LINE, qcType: 'trip_blank', analyses: [name] })).toBe(true);
  },
);

test('a duplicate repeats only the lines of its parent location', () => {
  expect(listQcCandidates(PLAN, 'field_duplicate', 'b')).toEqual([]);
});

test('an MS/MSD doubles the bottles of its parent', () => {
  expect(listQcCandidates(PLAN, 'ms_msd', 'a').map((values) => values.count)).toEqual([6, 4]);
});
