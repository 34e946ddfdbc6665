import type { ExportScope } from '../../src/commands/exports/exportScope';
import { shareFieldReport } from '../../src/commands/exports/shareFieldReport';
import { createReportedEvent } from '../support/fieldReport';
import type { Phone } from '../support/phone';
import { createWellVisit } from '../support/readings';

async function renderPages(phone: Phone, scope: ExportScope) {
  await shareFieldReport(phone, scope);
  return phone.services.documentPrinter.renderedDocuments[0]!.split('<section>').slice(1);
}

test('each location has a page with its purge log, samples, escaped notes and photos', async () => {
  const { owner, plan } = await createReportedEvent();
  expect(await renderPages(owner, plan)).toEqual([
    expect.stringMatching(
      /MW-1.*Sheen &lt;1 mm &amp;.*6\.0 L purged.*−84.*Nitrate 300.*data:image\/jpeg;base64,\/9j\//s,
    ),
    expect.stringMatching(/MW-2.*Not sampled.*Dry well/s),
    expect.stringMatching(/MW-3.*Nothing recorded/s),
    expect.stringMatching(/site photos.*Picture not included.*North gate/s),
  ]);
});

test('voided records appear only under their own heading', async () => {
  const { owner, plan } = await createReportedEvent();
  const [validPart, voidedPart] = (await renderPages(owner, plan))[0]!.split('Voided, not valid');
  expect(validPart).not.toMatch(/P1-MW1-\d{3}1|124\.20/);
  expect(voidedPart).toMatch(/P1-MW1-\d{3}1.*Air bubble.*124\.20 ft.*Typing mistake/s);
});

test('offline, the report names the pictures that it lacks', async () => {
  const { owner, plan } = await createReportedEvent();
  owner.services.network.setOnline(false);
  expect((await renderPages(owner, plan))[0]).toMatch(/Picture not included.*Cracked well cap/s);
});

test('an event without field records gives no report', async () => {
  const { owner, plan } = await createWellVisit();
  await expect(shareFieldReport(owner, plan)).rejects.toMatchObject({ code: 'report_empty' });
});
