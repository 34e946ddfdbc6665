import { listRecords } from '../../src/database/records';
import type { Phone } from './phone';
import { renderApps } from './renderApps';

/** Starts the app, opens MW-1 and presses the control named `toolName`. */
export async function openWellTool(phone: Phone, toolName: string | RegExp) {
  const [app] = await renderApps(phone);
  await app.pressControl(/^(Start|Continue) at MW-1/);
  await app.pressControl(toolName);
  return app;
}

export function listStoredReadings(phone: Phone) {
  return listRecords(phone.database, 'readings', 'ORDER BY rowid');
}
