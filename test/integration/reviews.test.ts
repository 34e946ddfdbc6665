import { resolveReviewItem } from '../../src/commands/reviews/resolveReviewItem';
import { listReviewItems } from '../../src/database/reviews';
import { explainReviewItem } from '../../src/screens/monitor/review/explainReviewItem';
import { syncPhones } from '../support/phone';
import { createFlaggedWork } from '../support/reviews';

const FILTER = { projectId: null, state: 'open', limit: 50 } as const;

test('the items that the server flags are explained in plain words', async () => {
  const items = await listReviewItems((await createFlaggedWork()).owner.database, FILTER);
  expect(Object.fromEntries(items.map((item) => [item.kind, explainReviewItem(item)]))).toEqual({
    item_refused: expect.stringContaining('did not accept “New project” from Ana Reyes'),
    clock_offset: 'The clock on Field phone, used by Jo Okafor, was 3 hours behind.',
    time_out_of_order: expect.stringMatching(/^Jo Okafor recorded a step for Cooler 1 at \w+ \d/),
    plan_changed: 'Maya Chen collected bottles that differ from the current plan. Kept: 3 bottles.',
    collected_twice: expect.stringContaining('collected VOCs 8260D: Ana Reyes, Maya Chen.'),
    duplicate_set_name: expect.stringMatching(/^2 samples are named MW-1-\d{8}\./),
    custody_gap: expect.stringContaining('no recorded hand-over. Ana Reyes had it last.'),
    receipt_exception: expect.stringContaining('received Cooler 1 at 8.5 °C. That is too warm'),
  });
});

test('a resolution is one outbox item, even when it is submitted twice', async () => {
  const { owner } = await createFlaggedWork();
  const [item] = await listReviewItems(owner.database, FILTER);
  await resolveReviewItem(owner, item!.id, 'Checked');
  await resolveReviewItem(owner, item!.id, 'Checked');
  expect(owner.sync.getStatus().pendingCount).toBe(1);
  await syncPhones(owner);
  expect(await listReviewItems(owner.database, { ...FILTER, state: 'resolved' })).toMatchObject([
    { resolutionNote: 'Checked', resolverName: 'Maya Chen' },
  ]);
});
