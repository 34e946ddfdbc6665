import fc from 'fast-check';

import { listFieldTexts } from '../../../test/fakes/labelPrinter';
import { BOTTLE_VALUES, buildLabel } from '../../../test/fixtures/labels';
import { decodeLabel } from '../../../test/support/decodeLabel';
import type { EventOf } from '../custody/events';
import { formatSealQr } from '../custody/qrCodes';
import { buildBottleLabel, buildSealLabel } from './content';
import { LABEL_SIZES, RESOLUTIONS } from './printers';
import { buildLabelZpl } from './zpl';

const FORMATS = LABEL_SIZES.flatMap((labelSize) => RESOLUTIONS.map((dpi) => ({ labelSize, dpi })));
const DEFAULT_FORMAT = { labelSize: '3x2', dpi: 203 } as const;
const LONGEST_CODE = 'P123-FAI001AW-10000-12';
const TWELVE_ANALYSES = Array.from({ length: 12 }, (_, index) => `Semivolatiles 82${index}0E`);

describe.each(FORMATS)('a $labelSize label at $dpi dpi', (format) => {
  test('renders a QR code and a Code 128 that hold the sample code', async () => {
    expect(await decodeLabel(buildLabelZpl(buildLabel(), format), format)).toEqual({
      QRCode: 'P12-MW3-0007',
      Code128: 'P12-MW3-0007',
    });
  });

  test('case 28: twelve analyses are shortened, and both barcodes of a 22-character code stay whole', async () => {
    const zpl = buildLabelZpl(
      buildLabel({ code: LONGEST_CODE, analyses: TWELVE_ANALYSES }, 'W'.repeat(120)),
      format,
    );
    expect(await decodeLabel(zpl, format)).toEqual({ QRCode: LONGEST_CODE, Code128: LONGEST_CODE });
    const lines = listFieldTexts(zpl, '^A0');
    expect(lines.slice(0, 4)).toEqual([
      LONGEST_CODE,
      'MW-3-20270108 · 2 of 5',
      expect.stringMatching(/^W+\.\.\. · MW-3$/),
      '2027-01-08 09:45 EST · AR',
    ]);
    expect(lines.at(-1)).toMatch(/\.\.\. · HCl$/);
  });

  test('leaves 10 blank modules beside the Code 128 for every code length', () => {
    for (let length = 9; length <= 31; length++) {
      const zpl = buildLabelZpl(buildLabel({ code: 'A'.repeat(length) }), format);
      const [, left, moduleWidth] = /\^FO(-?\d+),\d+\^BY(\d)\^BC/.exec(zpl)!;
      expect(Number(left)).toBeGreaterThanOrEqual(10 * Number(moduleWidth));
    }
  });

  test('renders a seal whose QR code holds the whole seal text', async () => {
    const details = { sealCode: 'VT-7K3M-9Q2X' };
    const id = 'c0ffee00-aaaa-4bbb-8ccc-deadbeef0001';
    const qrText = formatSealQr({
      id,
      subjectId: id,
      hash: 'a7'.repeat(32),
      details,
    } as EventOf<'sealed'>);
    const name = 'W'.repeat(120);
    const seal = buildSealLabel({
      ...details,
      qrText,
      coolerName: name,
      bottleCount: 14,
      project: BOTTLE_VALUES.project,
      labName: name,
      sealedAt: '2027-01-08T21:40:00.000Z',
      sealerName: name,
    });
    expect(await decodeLabel(buildLabelZpl(seal, format), format)).toEqual({ QRCode: qrText });
  });
});

test('a bottle label states the code, Sample ID, count, project, location, time, sampler and contents', () => {
  expect(
    listFieldTexts(buildLabelZpl(buildLabel({ preservative: 'HNO₃' }), DEFAULT_FORMAT), '^A0'),
  ).toEqual([
    'P12-MW3-0007',
    'MW-3-20270108 · 2 of 5',
    'Riverside Fuel Depot · MW-3',
    '2027-01-08 09:45 EST · AR',
    'VOCs 8260D · HNO3',
  ]);
});

test("a blind duplicate's label has the date only and no location", () => {
  const label = buildBottleLabel({
    ...BOTTLE_VALUES,
    sampleSet: { name: 'DUP-20270108-0050', date: '2027-01-08', qcType: 'field_duplicate' },
  });
  expect(listFieldTexts(buildLabelZpl(label, DEFAULT_FORMAT), '^A0').slice(2, 4)).toEqual([
    'Riverside Fuel Depot',
    '2027-01-08 · AR',
  ]);
});

test('case 27: a project name with ZPL control characters prints as text on one label', () => {
  const zpl = buildLabelZpl(buildLabel({}, 'Río_3 ^~\\ 4°C µg/L'), DEFAULT_FORMAT);
  expect(zpl.match(/\^X[AZ]/g)).toEqual(['^XA', '^XZ']);
  expect(zpl).toContain('^FH^FDR_C3_ADo_5F3 _5E_7E_5C 4_C2_B0C _C2_B5g/L');
});

test('no text adds a command or a non-ASCII byte to a job', () => {
  const listCommands = (zpl: string) => zpl.match(/[\^~]../g);
  const expectedCommands = listCommands(buildLabelZpl(buildLabel(), DEFAULT_FORMAT));
  const unit = fc.oneof(
    fc.constantFrom('^XZ', '^FS', '~JA', '_5E', '\\&', '\n', '\uD800'),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const zpl = buildLabelZpl(buildLabel({}, text), DEFAULT_FORMAT);
      expect(listCommands(zpl)).toEqual(expectedCommands);
      expect(zpl).toMatch(/^[ -~\n]+$/);
    }),
  );
});

test('escaped text decodes to the original', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'^~_\\%$5EXZé°µ🧪'), minLength: 1, maxLength: 10 }),
      (text) => {
        expect(listFieldTexts(buildLabelZpl(buildLabel({}, text), DEFAULT_FORMAT), '^A0')[2]).toBe(
          `${text} · MW-3`,
        );
      },
    ),
  );
});
