import { randomUUID } from 'node:crypto';

import { createDemoData } from '../../dev/demo/createDemoData';
import { openMonitor } from '../support/monitor';
import { test } from '../support/previewTest';
import { addPrinterOnScreen } from '../support/printer';
import { getSharedServer } from '../support/testServer';

test('the README’s screens, from the demo data', async ({ openApp }) => {
  test.slow();
  const { tech, pm } = await createDemoData(getSharedServer(), `${randomUUID()}.example`);
  const app = await openApp(tech);
  await app.pressControl(/^Add a printer/);
  await addPrinterOnScreen(app);
  await app.waitForText('Test label');
  await app.pressControl('Back');
  await app.waitForText('Printer ready');
  await app.saveScreenshot('readme/home');

  await app.pressControl(/^Open .* groundwater$/);
  await app.waitForText('You are here');
  await app.saveScreenshot('readme/event');

  await app.pressControl(/^MW-8,/);
  for (const name of ['Purge log', /^Read meter/, 'Connect to BLE-C600'])
    await app.pressControl(name);
  await app.waitForText(/^Stable$/);
  await app.saveScreenshot('readme/purge-log');

  for (const name of ['Back', 'Collect all (3)', 'Stays turbid', 'Collect 5 bottles'])
    await app.pressControl(name);
  await app.waitForText('Ready ·');
  await app.findText('unsynced').waitFor({ state: 'hidden' });
  await app.saveScreenshot('readme/label');

  const managerApp = await openApp(pm);
  await openMonitor(managerApp);
  await managerApp.waitForText('8/10');
  await managerApp.saveScreenshot('readme/monitor');

  for (const name of ['Back', 'Back', 'Coolers', /^Cooler 3/, 'Chain of custody'])
    await managerApp.pressControl(name);
  await managerApp.waitForText('Hash chain valid');
  await managerApp.saveScreenshot('readme/custody');
});
