import { voidSamples } from '../../src/commands/fieldwork/voidSamples';
import { deletePrinter } from '../../src/commands/printing/deletePrinter';
import { printLabels } from '../../src/commands/printing/printLabels';
import { printTestLabel } from '../../src/commands/printing/printTestLabel';
import { countPrintsByCode } from '../../src/database/labels';
import { loadBottleLabels } from '../../src/database/labelsForBottles';
import { findDefaultPrinter } from '../../src/database/printers';
import { collectLocation } from '../support/collection';
import { createOrganization } from '../support/organization';
import { buildPositionStamp, syncPhones } from '../support/phone';
import { createPlan } from '../support/plan';
import { saveTestPrinter } from '../support/printer';

async function collectFiveBottles() {
  const { owner, addMember } = await createOrganization();
  const tech = await addMember('tech');
  const { event, location } = await createPlan(owner, [tech], { wellCount: 1 });
  const samples = await collectLocation(tech, event.id, location.id);
  const sampleIds = samples.map((sample) => sample.id);
  const codes = samples.map((sample) => sample.code);
  const loadLabels = async () => (await loadBottleLabels(tech.database, sampleIds))!.labels;
  return { owner, tech, sampleIds, codes, loadLabels, printer: await saveTestPrinter(tech) };
}

test('a batch of labels is one outbox item', async () => {
  const { tech, codes, loadLabels, printer } = await collectFiveBottles();
  await printLabels(tech, printer, await loadLabels());
  expect(tech.services.labelPrinter.listQrTexts()).toEqual(codes);
  expect(
    await tech.database.queryRows("SELECT id FROM outbox WHERE tableName = 'labelPrints'"),
  ).toHaveLength(1);
});

test("a reprint is logged and reaches the manager's phone", async () => {
  const { owner, tech, codes, loadLabels, printer } = await collectFiveBottles();
  await printLabels(tech, printer, (await loadLabels()).slice(0, 2));
  await printLabels(tech, printer, (await loadLabels()).slice(0, 1));
  await syncPhones(tech, owner);
  expect(await countPrintsByCode(owner.database, codes)).toEqual({
    [codes[0]!]: 2,
    [codes[1]!]: 1,
  });
});

test('a refused connection leaves every print count at 0', async () => {
  const { tech, codes, loadLabels, printer } = await collectFiveBottles();
  tech.services.labelPrinter.setMode('refusing');
  const { failure } = await printLabels(tech, printer, await loadLabels());
  expect(failure?.labels).toHaveLength(5);
  expect(await countPrintsByCode(tech.database, codes)).toEqual({});
});

test('case 30: a repeated print command prints each label once', async () => {
  const { tech, loadLabels, printer } = await collectFiveBottles();
  const labels = await loadLabels();
  await printLabels(tech, printer, labels);
  await printLabels(tech, printer, labels);
  expect(tech.services.labelPrinter.printedJobs).toHaveLength(5);
});

test('a voided bottle has no label and is not counted', async () => {
  const { tech, sampleIds, loadLabels } = await collectFiveBottles();
  await voidSamples(tech, sampleIds.slice(1, 3), 'Broken', buildPositionStamp(tech));
  expect((await loadLabels()).map((label) => label.rows[0]?.[1])).toEqual([
    '1 of 3',
    '2 of 3',
    '3 of 3',
  ]);
});

test('the test label uses the resolution that the printer reports', async () => {
  const { owner } = await createOrganization();
  owner.services.labelPrinter.setDotsPerMm(12);
  await printTestLabel(owner, await saveTestPrinter(owner));
  expect(owner.services.labelPrinter.printedJobs).toEqual([expect.stringContaining('^PW900')]);
  expect(await findDefaultPrinter(owner.database)).toMatchObject({ dpi: 300 });
});

test('removing the default printer makes another one the default', async () => {
  const { owner } = await createOrganization();
  const firstPrinter = await saveTestPrinter(owner);
  await deletePrinter(owner, (await saveTestPrinter(owner, { name: 'Office' })).id);
  expect(await findDefaultPrinter(owner.database)).toEqual(firstPrinter);
});
