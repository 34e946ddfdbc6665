import fc from 'fast-check';

import { decodeYinmikFrame } from './yinmik';

const C600_FRAME = 'FFA9FE7AFCECFFFFFFBFFFBDFF75FD0EFAED75FEACDDBB57';
const C600_BACKLIGHT_FRAME = 'FFA9FE78FCEEFFFFFFBFFFBDFF7FFD2BFAEC71FEACDDBA57';
const C600_HOLD_FRAME = 'FFA9FE78FCECFFFCFFBDFFBDFF77FD2BDAEC75FE86DDBA57';
const YC01_FRAME = 'FFA1FEFAFC09FF03FD01FEEFFFC7FDB8FAB82FFC';
const YC01_SETTINGS_FRAME = 'FEA1FFDAFFEE7FFFB3DFFAF55FFFEBFD75FEAE77FFFAEFFF77FFEF5D40';

const decodeHex = (hex: string) => decodeYinmikFrame(Buffer.from(hex, 'hex'));

test.each([
  ['C600', C600_FRAME, 6.1, 257, 128, 23.1, 137],
  ['backlit C600', C600_BACKLIGHT_FRAME, 6.11, 256, 128, 23.2, 139],
  ['YC01', YC01_FRAME, 6.8, 505, 252, 15.8, 885],
])('a captured %s frame decodes', (_model, hex, ph, conductance, solids, temperature, orp) => {
  const { values, isHeld } = decodeHex(hex)!;
  expect(isHeld).toBe(false);
  expect(Object.fromEntries(values.map(({ parameter, value }) => [parameter, value]))).toEqual({
    ph,
    conductance,
    dissolved_solids: solids,
    temperature,
    orp,
  });
});

test('a captured frame with HOLD on is marked as held', () => {
  expect(decodeHex(C600_HOLD_FRAME)?.isHeld).toBe(true);
});

test.each([
  ['is not a measurement', YC01_SETTINGS_FRAME],
  ['is truncated', C600_FRAME.slice(0, 40)],
  ['names an unknown model', C600_FRAME.replace('FFA9FE', 'FFA3FF')],
  ['is empty', ''],
])('a frame that %s is ignored', (_fault, hex) => {
  expect(decodeHex(hex)).toBeNull();
});

test('any bytes after a valid header give a possible pH or none, and stay unchanged', () => {
  const headers = fc.constantFrom(C600_FRAME.slice(0, 8), YC01_FRAME.slice(0, 8));
  fc.assert(
    fc.property(headers, fc.uint8Array({ maxLength: 40, size: 'max' }), (header, tail) => {
      const bytes = Uint8Array.of(...Buffer.from(header, 'hex'), ...tail);
      const ph = decodeYinmikFrame(bytes)?.values[0]?.value ?? NaN;
      expect(ph < 0 || ph > 14).toBe(false);
      expect(bytes.slice(4)).toEqual(tail);
    }),
    { numRuns: 1000 },
  );
});
