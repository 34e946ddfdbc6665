import { hasReceiptProblem } from './receiptProblems';

const ACCEPTABLE_FINDINGS = { isSealIntact: true, temperatureC: 6, rejectedSamples: [] };

test('an intact cooler at 6 °C has no problem', () => {
  expect(hasReceiptProblem(ACCEPTABLE_FINDINGS)).toBe(false);
});

test.each([
  { isSealIntact: false },
  { temperatureC: 6.1 },
  { rejectedSamples: [{ reason: 'broken' }] },
])('%j is a problem', (finding) => {
  expect(hasReceiptProblem({ ...ACCEPTABLE_FINDINGS, ...finding })).toBe(true);
});
