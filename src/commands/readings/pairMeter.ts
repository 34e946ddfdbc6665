import { lastMeterSetting } from '../../database/meters';
import { isMeterConnected, type Meter } from '../../services/meter/MeterLink';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

/** Connects to a meter and remembers it, unless the attempt is cancelled. */
export async function pairMeter(workspace: Workspace, { deviceId, name }: Meter): Promise<void> {
  const { meterLink } = workspace.services;
  await meterLink.connectMeter({ deviceId, name });
  const state = meterLink.getState();
  if (!isMeterConnected(state)) return;
  await runCommand(workspace, ({ transaction }) =>
    lastMeterSetting.writeValue(transaction, state.meter),
  );
}
