import { openCooler } from '../../src/commands/coolers/openCooler';
import { voidSamples } from '../../src/commands/fieldwork/voidSamples';
import { createStateCapture } from '../support/captureState';
import { collectLocation, startFieldDay } from '../support/collection';
import { createCustodyTeam, createSealedCooler } from '../support/custody';
import { buildPositionStamp, type Phone, syncPhones } from '../support/phone';
import { VOC_LINE } from '../support/plan';
import type { PreviewDriver } from '../support/previewDriver';
import { test } from '../support/previewTest';
import { addPrinterOnScreen, PRINTER_VALUES } from '../support/printer';

const captureState = createStateCapture('printing');

const LONG_NAME = 'Former Northern Michigan Consolidated Manufactured Gas Plant';

async function openEvent(
  openApp: (phone: Phone) => Promise<PreviewDriver>,
  planOptions: Parameters<typeof startFieldDay>[0],
) {
  const { tech, event, location } = await startFieldDay({ lines: [VOC_LINE], ...planOptions });
  await collectLocation(tech, event.id, location.id);
  await syncPhones(tech);
  const app = await openApp(tech);
  await app.pressControl('Open Q1 groundwater');
  await app.waitForText('Natural Earth');
  return app;
}

test('bottle labels', async ({ openApp }) => {
  const app = await openEvent(openApp, { wellCount: 7 });
  await app.saveScreenshot('printing/map');
  for (const name of ['Done (1)', /^MW-1,/, 'Print']) await app.pressControl(name);
  await app.waitForText('Add printer');
  await app.saveScreenshot('printing/labels-no-printer');
  await app.pressControl('Write on the bottle');
  await app.saveScreenshot('printing/handwriting');
  for (const name of ['Close', 'Label sheet']) await app.pressControl(name);
  await app.saveScreenshot('printing/sheet-confirmation');
  await app.pressControl('Not printed');
  await addPrinterOnScreen(app);
  await app.setOnline(false);
  await app.waitForText('Ready ·');
  await app.saveScreenshot('printing/labels-offline');
  await app.page.evaluate(() => previewServices.labelPrinter.loadLabels(1));
  await app.pressControl('Print 3 labels');
  await app.waitForText('Out of labels ·');
  await app.waitForText('Print 2 labels');
  await app.saveScreenshot('printing/labels-paper-out');
  const sheetHtml = await app.page.evaluate(
    () => previewServices.documentPrinter.printedDocuments[0]!,
  );
  const sheetPage = await app.page.context().newPage();
  await sheetPage.setViewportSize({ width: 720, height: 480 });
  await sheetPage.setContent(sheetHtml);
  await sheetPage.screenshot({ path: 'screenshots/documents/label-sheet.png' });
});

test('many wells, many bottles and long names', async ({ openApp }) => {
  const analyses = Array.from({ length: 12 }, (_, index) => `Semivolatiles 82${index}0E`);
  const app = await openEvent(openApp, {
    wellCount: 120,
    project: { name: LONG_NAME },
    lines: [{ ...VOC_LINE, analyses, count: 12 }],
  });
  await app.waitForText('To do (119)');
  await app.saveScreenshot('printing/map-crowded');
  for (const name of ['Zoom in', 'Zoom in']) await app.pressControl(name);
  await app.saveScreenshot('printing/map-zoomed');
  for (const name of ['Done (1)', /^MW-1,/, 'Print', 'Next label']) await app.pressControl(name);
  await app.waitForText('P1-MW1-0052');
  await app.saveScreenshot('printing/labels-long');
});

test('printers', async ({ openApp }) => {
  const app = await openApp((await startFieldDay()).tech);
  await app.pressControl(/^Add a printer/);
  await app.waitForText('No printer yet');
  await app.saveScreenshot('printing/printers-empty');
  await addPrinterOnScreen(app, { ...PRINTER_VALUES, name: LONG_NAME, host: '192.168.1' });
  await app.waitForText('Enter an address such as');
  await app.saveScreenshot('printing/printer-editor-error');
  await app.fillField('IP address or host name', '192.168.1.51');
  await app.pressControl('Save');
  await addPrinterOnScreen(app);
  await app.pressControl('Print a test label on Truck printer');
  await app.waitForText('Test label printed');
  await app.saveScreenshot('printing/printers');
  await app.page.evaluate(() => previewServices.labelPrinter.setMode('refusing'));
  for (const name of [`Edit ${LONG_NAME}`, 'Remove printer']) await app.pressControl(name);
  await app.saveScreenshot('printing/printer-removal');
  for (const name of ['Remove', 'Print a test label on Truck printer'])
    await app.pressControl(name);
  await app.waitForText('The printer cannot be reached');
  await app.findText('192.168.1.51').waitFor({ state: 'detached' });
  await app.saveScreenshot('printing/printers-unreachable');
  await app.pressControl('Back');
  await app.waitForText('Printer not ready');
  await app.saveScreenshot('printing/printer-bar-unreachable');
});

test('labels of bottles that a colleague voids', async ({ openApp }) => {
  const { owner, tech, event, location } = await startFieldDay({ lines: [VOC_LINE] });
  const samples = await collectLocation(tech, event.id, location.id);
  await syncPhones(tech, owner);
  const app = await openApp(tech);
  for (const name of ['Open Q1 groundwater', 'Done (1)', /^MW-1,/, 'Print'])
    await app.pressControl(name);
  const sampleIds = samples.map((sample) => sample.id);
  await voidSamples(owner, sampleIds, 'Broken', buildPositionStamp(owner));
  await syncPhones(owner);
  await captureState(app, [], 'Nothing to print', 'labels-voided');
});

test('seal', async ({ openApp }) => {
  const { tech, samples } = await createCustodyTeam();
  const { coolerId } = await createSealedCooler(tech, samples);
  await syncPhones(tech);
  const app = await openApp(tech);
  for (const name of ['Coolers', /^Cooler 1/, 'Print']) await app.pressControl(name);
  await addPrinterOnScreen(app);
  await captureState(app, [], 'Ready ·', 'seal');
  await captureState(app, ['Write on the cooler'], 'tape across the lid', 'seal-handwriting');
  await openCooler(tech, { coolerId, reason: 'Add ice', position: buildPositionStamp(tech) });
  await syncPhones(tech);
  await app.page.evaluate(() => previewServices.system.setForeground(true));
  await captureState(app, [], 'This cooler is not sealed', 'seal-opened');
});
