import { addPrinterOnScreen } from '../../support/printer';
import type { Device, Well } from './device';
import { BOTTLES_PER_WELL, EVENT_NAME, FIELD_INSTRUCTIONS } from './officeSteps';

function listPrintedCodes({ page }: Device) {
  return page.evaluate(() => previewServices.labelPrinter.listQrTexts());
}

export async function openAssignment(tech: Device, wells: Well[]) {
  await tech.checkStep('assignment', FIELD_INSTRUCTIONS);
  await tech.pressControl(/^Add a printer/);
  await addPrinterOnScreen(tech);
  await tech.checkStep('printers', 'Test label');
  await tech.pressControls('Back', `Open ${EVENT_NAME}`);
  await tech.checkStep('event-run', `To do (${wells.length})`);
}

/** Returns the codes on the printed labels. */
export async function collectWells(tech: Device, wells: Well[]) {
  for (const { name, lat, lon } of wells) {
    const fix = { lat, lon, accuracyM: 4 };
    await tech.page.evaluate((value) => previewServices.location.setFix(value), fix);
    await tech.pressControl(new RegExp(`^${name.replace(/[^\w -]/g, '\\$&')},`));
    await tech.checkStep('location-work', 'Collect all (1)');
    await tech.pressControl('Collect all (1)');
    await tech.checkStep('collect', `Collect ${BOTTLES_PER_WELL} bottles`);
    await tech.pressControl(`Collect ${BOTTLES_PER_WELL} bottles`);
    await tech.checkStep('labels', 'Ready ·');
    await tech.pressControl(`Print ${BOTTLES_PER_WELL} labels`);
    await tech.checkStep('location-done', 'Observations');
    await tech.pressControl('Back');
  }
  await tech.checkStep('event-collected', `Done (${wells.length})`);
  await tech.pressControl('Back');
  return listPrintedCodes(tech);
}

export async function packCooler(tech: Device, bottleCodes: string[]) {
  await tech.pressControls('Coolers', 'New cooler', 'Start packing', 'Scan bottles');
  for (const code of bottleCodes) {
    await tech.scanCode(code);
    await tech.waitForText(code);
  }
  await tech.checkStep('bottles-scanned', `${bottleCodes.length} bottles`);
  await tech.pressControl('Done');
}

/** Returns the text of the printed seal's QR code. */
export async function sealCooler(tech: Device) {
  await tech.fillField('Cooler temperature', '3.5');
  await tech.checkStep('cooler-packed', 'Slide to seal');
  await tech.slideControl('Slide to seal');
  await tech.checkStep('seal', 'Ready ·');
  await tech.pressControl('Print seal');
  await tech.checkStep('cooler-sealed', 'Lab instructions');
  return (await listPrintedCodes(tech)).at(-1)!;
}
