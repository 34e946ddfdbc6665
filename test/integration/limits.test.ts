import { logPrints } from '../../src/commands/printing/logPrints';
import { updateProject } from '../../src/commands/projects/updateProject';
import { MAX_JSON_BODY_BYTES, MAX_LABEL_COUNT } from '../../src/constants/limits';
import { countPrintsByCode } from '../../src/database/labels';
import { loadBottleLabels } from '../../src/database/labelsForBottles';
import { countUnsyncedItems } from '../../src/database/outbox';
import { getRecord } from '../../src/database/records';
import { collectLocation, startFieldDay } from '../support/collection';
import { syncPhones } from '../support/phone';

test('an action with more bytes than a request may hold saves nothing', async () => {
  const { owner, project } = await startFieldDay({ wellCount: 1 });
  const changes = { id: project.id, client: 'é'.repeat(MAX_JSON_BODY_BYTES / 2) };

  await expect(updateProject(owner, changes)).rejects.toMatchObject({ code: 'action_too_large' });

  expect((await getRecord(owner.database, 'projects', project.id)).client).toBe(project.client);
  expect(await countUnsyncedItems(owner.database)).toEqual({ pendingCount: 0, failedCount: 0 });
});

test('a print of more labels than one item may hold reaches the manager whole', async () => {
  const { owner, tech, event, location } = await startFieldDay({ wellCount: 1 });
  const [sample] = await collectLocation(tech, event.id, location.id);
  const [label] = (await loadBottleLabels(tech.database, [sample!.id]))!.labels;

  await logPrints(tech, Array(MAX_LABEL_COUNT + 1).fill(label), 'sheet');
  await syncPhones(tech, owner);

  const printCounts = await countPrintsByCode(owner.database, [sample!.code]);
  expect(printCounts).toEqual({ [sample!.code]: MAX_LABEL_COUNT + 1 });
});
