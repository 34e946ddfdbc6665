import { getRecord } from '../../database/records';
import { AppError } from '../../domain/AppError';
import { buildProvisionalCooler } from '../../domain/custody/coolerState';
import type { Cooler } from '../../domain/records';
import { cleanText } from '../../domain/text';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

interface CoolerValues extends Pick<Cooler, 'projectId' | 'name'> {
  /** Defaults to the project's lab. */
  labId?: string | null;
}

export function createCooler(workspace: Workspace, values: CoolerValues): Promise<Cooler> {
  return runCommand(workspace, async ({ transaction, account, crypto, now, saveAction }) => {
    const { projectId } = values;
    const labId = values.labId ?? (await getRecord(transaction, 'projects', projectId)).labId;
    if (labId === null) throw new AppError('lab_required', `Project ${projectId} has no lab.`);
    const name = cleanText(values.name);
    const data = { id: crypto.createUuid(), projectId, name, labId, createdAt: now };
    const cooler = buildProvisionalCooler({
      ...data,
      status: 'open',
      sealCode: null,
      createdBy: account.id,
      custodianId: account.id,
    });
    await saveAction({
      action: 'createCooler',
      data,
      table: 'coolers',
      summary: name,
      rows: { coolers: [cooler] },
    });
    return cooler;
  });
}
