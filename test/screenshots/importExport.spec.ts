import { readFile } from 'node:fs/promises';

import { createReportedEvent } from '../support/fieldReport';
import { createOrganization } from '../support/organization';
import { syncPhones } from '../support/phone';
import { createSite } from '../support/plan';
import type { PreviewDriver } from '../support/previewDriver';
import { test } from '../support/previewTest';

const SURVEY_CSV = `Riverside Fuel Depot well survey
Well ID,Latitude,Longitude,Total depth,Screen top,Screen bottom
MW-1,44.76312,-85.62063,25,15,25
MW-7,44.76355,-85.62011,30,20,30
Former loading rack downgradient sentinel well,44.76281,-85.61987,about 20,10,20
MW-9,,,25,15,25
MW-10,4957612.4,609152.8,25,15,25`;

async function chooseFile(app: PreviewDriver, control: string, name: string, text: string) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressControl(control);
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

test('location import', async ({ openApp }) => {
  const { owner } = await createOrganization();
  await createSite(owner);
  await syncPhones(owner);
  const app = await openApp(owner);
  await app.pressControl(/Riverside Fuel Depot/);
  await app.pressControl('Import locations');
  await app.waitForText('Use the surveyor’s file');
  await app.saveScreenshot('imports/start');
  await chooseFile(app, 'Choose file', 'wells.kml', '<kml><Document>');
  await app.waitForText(/This file is damaged/);
  await app.saveScreenshot('imports/refused');
  await chooseFile(app, 'Choose file', 'pozos.csv', 'Pozo;Latitud;Longitud\nP-1;44,7;-85,6');
  await app.waitForText('Nothing to import');
  await app.saveScreenshot('imports/unknown-columns');
  await chooseFile(app, 'Choose another file', 'Well survey 2027.csv', SURVEY_CSV);
  await app.waitForText('Import 3 locations');
  await app.saveScreenshot('imports/preview');
  await app.findText(/44\.76281/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('imports/locations');
  await app.pressControl('Problems (3)');
  await app.findText(/projected coordinates/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('imports/problems');
  await app.pressControl('Change columns');
  await app.waitForText('Apply');
  await app.saveScreenshot('imports/columns');
  await app.pressControl('Close');
  await app.pressControl('Import 3 locations');
  await app.waitForText('Import finished');
  await app.saveScreenshot('imports/done');
  await app.pressControl('Done');
  await app.pressControl('Export');
  await app.waitForText('Nothing to export yet');
  await app.saveScreenshot('exports/empty');
});

test('exports', async ({ openApp }) => {
  const app = await openApp((await createReportedEvent()).owner);
  await app.pressControl(/Riverside Fuel Depot/);
  await app.pressControl('Export');
  await app.waitForText('Share as');
  await app.saveScreenshot('exports/formats');
  const download = app.page.waitForEvent('download');
  await app.pressControl('Share Field report');
  const reportPage = await app.page.context().newPage();
  await reportPage.setContent(await readFile(await (await download).path(), 'utf8'));
  await reportPage.pdf({ path: 'screenshots/field-report.pdf', preferCSSPageSize: true });
  await reportPage.close();
  await app.setOnline(false);
  await app.pressControl('Share Excel workbook');
  await app.waitForText(/cannot be reached/);
  await app.saveScreenshot('exports/offline');
});
