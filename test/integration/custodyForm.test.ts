import { createTeamWithSeal } from '../support/coolerScreens';
import { createOffer, GOOD_CONDITION, receiveAtLab, transferCooler } from '../support/custody';
import { buildFormHtml } from '../support/custodyForms';
import { syncPhones } from '../support/phone';
import { VOC_LINE } from '../support/plan';

const DUPLICATE_PLAN = { lines: [VOC_LINE, { ...VOC_LINE, qcType: 'field_duplicate' as const }] };

/** Returns the text of each table row, with `|` after each cell. */
function listRows(html: string) {
  return html.match(/<tr.*?<\/tr>/gs)!.map((row) =>
    row
      .replace(/<\/t[dh]>/g, ' | ')
      .replace(/<.*?>/gs, ' ')
      .replace(/\s+/g, ' ')
      .trim(),
  );
}

test('the form has one row for a sample set against its analysis columns', async () => {
  const { tech, seal } = await createTeamWithSeal();
  const [, headings, row] = listRows(await buildFormHtml(tech, seal));
  expect(headings).toContain(
    'Bottles | VOCs 8260D 40 mL VOA vial, HCl | Metals 6020 250 mL plastic, HNO3 | Nitrate 300.0 250 mL plastic, unpreserved |',
  );
  expect(row).toMatch(/^MW-1-\d{8} .* Water Grab \| 5 \| 3 \| 1 \| 1 \|$/);
});

test('markup in a note prints as text', async () => {
  const { receiver, seal } = await createTeamWithSeal();
  await receiveAtLab(receiver, seal, { condition: { ...GOOD_CONDITION, note: '<b>wet' } });
  const html = await buildFormHtml(receiver, seal);
  expect(html).toContain('&lt;b&gt;wet');
  expect(html).not.toContain('<b>wet');
});

test('a cooler’s form hides the source of a blind duplicate, from the lab and from the field', async () => {
  const { tech, receiver, seal } = await createTeamWithSeal(DUPLICATE_PLAN);
  for (const phone of [receiver, tech]) {
    const rows = listRows(await buildFormHtml(phone, seal)).filter((row) => row.includes('DUP'));
    expect(rows.length).toBeGreaterThan(3);
    expect(rows.join()).not.toMatch(/MW-?1|\d\d:\d\d|44\.76/);
  }
});

test('the record of one duplicate bottle names its source to the field but not to the lab', async () => {
  const { tech, receiver, samples } = await createTeamWithSeal(DUPLICATE_PLAN);
  const sampleId = samples.find(({ code }) => code.includes('DUP'))!.id;
  expect(await buildFormHtml(tech, { sampleId })).toContain('MW-1');
  expect(await buildFormHtml(receiver, { sampleId })).not.toContain('MW-1');
});

test('the transfers show a custody gap until the courier’s offer arrives', async () => {
  const { tech, courier, receiver, seal } = await createTeamWithSeal();
  await transferCooler(tech, courier, seal);
  await createOffer(courier, receiver, seal);
  await receiveAtLab(receiver, seal);
  expect(await buildFormHtml(receiver, seal)).toContain('Custody gap: no hand-over');
  await syncPhones(tech, courier, receiver);
  const rows = listRows(await buildFormHtml(receiver, seal));
  expect(rows.filter((row) => row.includes('Signed with'))).toEqual([
    expect.stringMatching(/^Ana Reyes .* Sam Ito /),
    expect.stringMatching(/^Sam Ito .* Jo Okafor /),
  ]);
});

test('the form of an altered record says invalid and names the event', async () => {
  const { tech, seal } = await createTeamWithSeal();
  await tech.database.runStatement(
    `UPDATE custodyEvents SET data = json_set(data, '$.lat', 1) WHERE id = ?`,
    [seal.eventId],
  );
  const html = await buildFormHtml(tech, seal);
  expect(html).toContain('Result: invalid');
  expect(html).toContain('An event was changed: Sealed');
});
