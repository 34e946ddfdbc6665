import { formatBottleInput, formatLocationInput, lineSchema, locationSchema } from './formSchemas';
import { EMPTY_LINE } from './lineTemplates';

const LOCATION_INPUT = formatLocationInput({ name: 'MW-1' });
const LINE_INPUT = {
  ...formatBottleInput(EMPTY_LINE),
  analyses: 'Lead',
  bottleType: 'Jar',
  instructions: '',
  locationIds: ['a'],
  depthTop: '',
  depthBottom: '',
};

test.each([
  [{ lat: '44.7' }, 'lon'],
  [{ lat: '91', lon: '0' }, 'lat'],
  [{ shortCode: 'MW-1' }, 'shortCode'],
  [{ screenTop: '25', screenBottom: '9' }, 'screenBottom'],
])('a location with %j has an error on %s', (overrides, fieldName) => {
  expect(locationSchema.safeParse({ ...LOCATION_INPUT, ...overrides }).error?.issues).toMatchObject(
    [{ path: [fieldName] }],
  );
});

test('a location without coordinates has a null position', () => {
  expect(locationSchema.parse(LOCATION_INPUT)).toMatchObject({ lat: null, lon: null });
});

test.each([
  [{ count: '21' }, 'count'],
  [{ analyses: ' \n' }, 'analyses'],
  [{ depthTop: '10', depthBottom: '2' }, 'depthBottom'],
])('a planned sample with %j has an error on %s', (overrides, fieldName) => {
  expect(lineSchema.safeParse({ ...LINE_INPUT, ...overrides }).error?.issues).toMatchObject([
    { path: [fieldName] },
  ]);
});

test('a comma stays inside a typed analysis name', () => {
  expect(lineSchema.parse({ ...LINE_INPUT, analyses: '1,4-Dioxane\n\nLead ' }).analyses).toEqual([
    '1,4-Dioxane',
    'Lead',
  ]);
});
