import { AppError } from '../../domain/AppError';
import type { PositionStamp } from '../../domain/position';
import { FIELD_ROLES } from '../../domain/roles';
import { cleanText } from '../../domain/text';
import { createCoolerEvent } from '../custody/createCustodyEvent';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';
import { buildEventRows, getSealedCooler } from './heldCooler';

interface OpeningValues {
  coolerId: string;
  reason: string;
  position: PositionStamp;
}

/** Logs `rejected` on the current seal. The bottles stay inside until they are unpacked. */
export function openCooler(
  workspace: Workspace,
  { coolerId, reason, position }: OpeningValues,
): Promise<void> {
  return runCommand(workspace, async (scope) => {
    const { role } = scope.account;
    if (!FIELD_ROLES.includes(role)) {
      throw new AppError('forbidden', `Role ${role} may not open a cooler.`);
    }
    const state = await getSealedCooler(scope, coolerId);
    if (!state.seal) throw new AppError('chain_not_synced', `${state.sealCode} has not synced.`);
    const note = cleanText(reason);
    if (!note) throw new AppError('reason_required', 'reason is blank.');
    const event = await createCoolerEvent(scope, state, {
      type: 'rejected',
      position,
      note,
      details: { reason: 'seal_opened', sealCode: state.sealCode },
    });
    await scope.saveAction({
      action: 'openCooler',
      data: { event },
      table: 'custodyEvents',
      summary: state.cooler.name,
      rows: buildEventRows(state, event),
    });
  });
}
