import { act, fireEvent, waitFor } from '@testing-library/react-native';

import { listRecords } from '../../src/database/records';
import { collectLocation, startFieldDay } from '../support/collection';
import { createCustodyTeam, createSealedCooler } from '../support/custody';
import { syncPhones } from '../support/phone';
import { VOC_LINE } from '../support/plan';
import { addPrinterOnScreen, saveTestPrinter } from '../support/printer';
import { renderApps } from '../support/renderApps';

const CODES = ['P1-MW1-0051', 'P1-MW1-0052', 'P1-MW1-0053'] as const;

async function openPrintStep(printerMode: 'ready' | 'silent' | null = 'ready') {
  const { tech, event, location } = await startFieldDay({ lines: [VOC_LINE] });
  await collectLocation(tech, event.id, location.id);
  if (printerMode) {
    tech.services.labelPrinter.setMode(printerMode);
    await saveTestPrinter(tech);
  }
  const [app] = await renderApps(tech);
  for (const name of ['Open Q1 groundwater', 'Pin MW-1, Done', 'Print'])
    await app.pressControl(name);
  await app.findByText('Print labels');
  return {
    app,
    ...tech.services,
    waitForClose: () => waitFor(() => expect(app.queryAllByText('Print labels').length).toBe(0)),
    listPrints: async () =>
      (await listRecords(tech.database, 'labelPrints', 'ORDER BY code')).map(({ code, method }) => [
        code,
        method,
      ]),
  };
}

test('case 30: Print tapped twice prints each label once', async () => {
  const { app, labelPrinter, waitForClose } = await openPrintStep();
  const button = await app.findByRole('button', { name: 'Print 3 labels' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitForClose();
  expect(labelPrinter.listQrTexts()).toEqual(CODES);
});

test('paper-out reads "label not printed", and the next tap prints only the rest', async () => {
  const { app, labelPrinter, waitForClose } = await openPrintStep();
  labelPrinter.loadLabels(2);
  await app.pressControl('Print 3 labels');
  expect(await app.findByText(/^Label not printed\. The printer is out of labels/)).toBeVisible();
  labelPrinter.loadLabels(100);
  await app.pressControl('Print label');
  await waitForClose();
  expect(labelPrinter.listQrTexts()).toEqual(CODES);
});

test('a printer that reports no status logs only the labels that the user confirms', async () => {
  const { app, listPrints } = await openPrintStep('silent');
  for (const name of ['Print 3 labels', CODES[1], '2 printed']) await app.pressControl(name);
  await app.findByRole('button', { name: 'Print label' });
  expect(await listPrints()).toEqual([CODES[0], CODES[2]].map((code) => [code, 'printer']));
});

test('a label sheet is logged only after the user confirms it', async () => {
  const { app, documentPrinter, listPrints, waitForClose } = await openPrintStep(null);
  for (const name of ['Label sheet', 'Not printed', 'Label sheet', '3 printed'])
    await app.pressControl(name);
  await waitForClose();
  expect(documentPrinter.printedDocuments[1]).toContain(CODES[2]);
  expect(await listPrints()).toEqual(CODES.map((code) => [code, 'sheet']));
});

test('closing the handwriting sheet early keeps the codes already written', async () => {
  const { app, listPrints } = await openPrintStep(null);
  for (const name of ['Write on the bottle', 'Skip', 'Written, next', 'Close'])
    await app.pressControl(name);
  await waitFor(async () => expect(await listPrints()).toEqual([[CODES[1], 'handwritten']]));
});

test('a printer added from Home prints a test label and shows as ready', async () => {
  const { tech } = await startFieldDay();
  const [app] = await renderApps(tech);
  await app.pressControl(/^Add a printer/);
  await addPrinterOnScreen(app);
  await app.pressControl('Print a test label on Truck printer');
  await app.findByText(/^Test label printed/);
  expect(tech.services.labelPrinter.writes[0]).toMatchObject({ host: '192.168.1.50', port: 9100 });
  await app.pressControl('Back');
  expect(await app.findByText('Printer ready')).toBeVisible();
});

test("a printed seal holds the seal's QR text, and its print reaches the manager", async () => {
  const { owner, tech, samples } = await createCustodyTeam();
  const { coolerId, sealCode, qrText } = await createSealedCooler(tech, samples);
  await saveTestPrinter(tech);
  const [app] = await renderApps(tech);
  for (const name of ['Coolers', /^Cooler 1/, 'Print', 'Print seal']) await app.pressControl(name);
  await waitFor(async () => {
    await syncPhones(owner);
    expect(await listRecords(owner.database, 'labelPrints')).toMatchObject([
      { coolerId, code: sealCode },
    ]);
  });
  expect(tech.services.labelPrinter.listQrTexts()).toEqual([qrText]);
});

test('a removed printer leaves the list', async () => {
  const { tech } = await startFieldDay();
  await saveTestPrinter(tech);
  const [app] = await renderApps(tech);
  for (const name of [/^Printer ready/, 'Edit Truck printer', 'Remove printer', 'Remove'])
    await app.pressControl(name);
  expect(await app.findByText('No printer yet')).toBeVisible();
});
