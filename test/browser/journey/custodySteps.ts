import { readFile } from 'node:fs/promises';

import { submitGoodCondition } from '../../support/coolerScreens';
import { decodeImage } from '../../support/decodeImage';
import type { Device } from './device';
import { LAB_INSTRUCTIONS } from './officeSteps';

/** Starts on the cooler's screen. Returns the offer's QR text, decoded from a screenshot. */
export async function offerCooler(holder: Device, recipientName: string) {
  await holder.pressControl('Hand over');
  await holder.checkStep('recipients', 'Ship with a carrier');
  await holder.pressControl(recipientName);
  await holder.enterPin();
  await holder.checkStep('offer', 'Neither phone needs a signal');
  return (await decodeImage(await holder.page.screenshot())).QRCode!;
}

/** Ends on the cooler's screen. */
export async function acceptCooler(courier: Device, offerText: string, sealText: string) {
  await courier.pressControl('Scan');
  await courier.scanCode(offerText);
  await courier.checkStep('seal-scan', 'Hold the seal in the frame');
  await courier.scanCode(sealText);
  await courier.checkStep('recipient-pin', 'Enter your PIN');
  await courier.enterPin();
  await courier.checkStep('cooler-accepted', 'Cooler accepted');
  await courier.pressControls('Done', 'Home', /^Cooler 1/);
}

export async function inspectCooler(receiver: Device, sealText: string, bottleCodes: string[]) {
  await receiver.checkStep('lab-home', 'Incoming (1)');
  await receiver.pressControl('Scan');
  await receiver.scanCode(sealText);
  for (const code of bottleCodes) await receiver.waitForText(code);
  await receiver.checkStep('lab-intake', LAB_INSTRUCTIONS);
  await receiver.pressControl('Back');
}

/** Starts on the Scan tab. */
export async function receiveCooler(receiver: Device, offerText: string, sealText: string) {
  await receiver.scanCode(offerText);
  await receiver.waitForText('Hold the seal in the frame');
  await receiver.scanCode(sealText);
  await receiver.checkStep('condition', 'Temperature on receipt');
  await submitGoodCondition(receiver);
  await receiver.enterPin();
  await receiver.checkStep('cooler-received', 'Cooler received');
}

/** The preview shares a document as its HTML source, which Chromium renders to a PDF. */
export async function exportCustodyPdf(receiver: Device) {
  await receiver.pressControl('Chain of custody');
  await receiver.checkStep('chain-of-custody', 'Hash chain valid');
  const [download] = await Promise.all([
    receiver.page.waitForEvent('download'),
    receiver.pressControl('Export PDF'),
  ]);
  const page = await receiver.page.context().newPage();
  await page.setContent(await readFile(await download.path(), 'utf8'));
  return page.pdf({ preferCSSPageSize: true });
}
