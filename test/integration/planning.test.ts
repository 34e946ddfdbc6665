import { deleteEvent } from '../../src/commands/events/deleteEvent';
import { publishEvent } from '../../src/commands/events/publishEvent';
import { updateEvent } from '../../src/commands/events/updateEvent';
import { deleteLocation } from '../../src/commands/locations/deleteLocation';
import { updateLocation } from '../../src/commands/locations/updateLocation';
import { setArchiveSubscription } from '../../src/commands/projects/setArchiveSubscription';
import { updateProject } from '../../src/commands/projects/updateProject';
import { listPlannedSamples, listProjectEvents } from '../../src/database/events';
import { listUnsyncedItems } from '../../src/database/outbox';
import { listProjectSummaries } from '../../src/database/projects';
import { pickEventValues } from '../../src/domain/planning/eventDefaults';
import type { EventValues, StoredEvent } from '../../src/domain/planning/eventPlan';
import { addLines, readEventPlan, setPlanLocations } from '../../src/domain/planning/planLines';
import { collectLocation } from '../support/collection';
import { createOrganization } from '../support/organization';
import { syncPhones } from '../support/phone';
import { createPlan, type PlanOptions, VOC_LINE } from '../support/plan';

async function createOwnerPlan(options?: PlanOptions) {
  const { owner, addMember } = await createOrganization();
  return { owner, addMember, ...(await createPlan(owner, [], options)) };
}

function buildDraft(storedEvent: StoredEvent, values: Partial<EventValues> = {}) {
  return {
    ...readEventPlan(storedEvent),
    values: { ...pickEventValues(storedEvent.event), ...values },
    shouldPublish: false,
  };
}

test('one save of an edited event is one outbox item, and the server derives the same rows', async () => {
  const plan = await createOwnerPlan();
  const { owner, event, location } = plan;
  const draft = buildDraft(plan, { name: 'Resampling' });
  const editedPlan = addLines(
    setPlanLocations(draft, [location.id]),
    [{ ...VOC_LINE, qcType: 'trip_blank' }],
    [],
  );
  await updateEvent(owner, plan, { ...draft, ...editedPlan });
  expect(await listUnsyncedItems(owner.database)).toHaveLength(1);
  const expected = await listPlannedSamples(owner.database, event.id);
  await syncPhones(owner);
  const manager = await plan.addMember('pm');
  expect(await listPlannedSamples(manager.database, event.id)).toEqual(expected);
});

test('a save keeps what another manager changed while the editor was open', async () => {
  const plan = await createOwnerPlan();
  const manager = await plan.addMember('pm');
  await updateEvent(manager, plan, buildDraft(plan, { turnaroundDays: 2 }));
  await syncPhones(manager, plan.owner);
  await updateEvent(plan.owner, plan, buildDraft(plan, { name: 'Resampling' }));
  await syncPhones(plan.owner, manager);
  expect(await listProjectEvents(manager.database, plan.project.id)).toMatchObject([
    { name: 'Resampling', turnaroundDays: 2 },
  ]);
});

test('publishing twice writes one outbox item', async () => {
  const plan = await createOwnerPlan({ shouldPublish: false });
  await publishEvent(plan.owner, plan);
  await publishEvent(plan.owner, plan);
  expect(await listUnsyncedItems(plan.owner.database)).toHaveLength(1);
});

test('an event without a technician cannot be published', async () => {
  const plan = await createOwnerPlan({ shouldPublish: false, event: { assigneeIds: [] } });
  await expect(publishEvent(plan.owner, plan)).rejects.toMatchObject({ code: 'event_unassigned' });
});

test('an event with samples cannot be deleted', async () => {
  const { owner, event, location } = await createOwnerPlan();
  await collectLocation(owner, event.id, location.id);
  await expect(deleteEvent(owner, event.id)).rejects.toMatchObject({ code: 'event_has_records' });
});

test('a deleted location leaves the progress of its project at once', async () => {
  const { owner, location } = await createOwnerPlan();
  await deleteLocation(owner, location.id);
  expect(await listProjectSummaries(owner.database)).toMatchObject([
    { counts: { plannedCount: 10 } },
  ]);
});

test.each([
  [{ name: 'mw-2' }, 'location_name_in_use'],
  [{ shortCode: 'MW2' }, 'location_code_in_use'],
])('a location edit to %j is refused as %s', async (changes, code) => {
  const { owner, location } = await createOwnerPlan();
  await expect(updateLocation(owner, { id: location.id, ...changes })).rejects.toMatchObject({
    code,
  });
});

test('the length unit is fixed once an event is published', async () => {
  const { owner, project } = await createOwnerPlan();
  await expect(updateProject(owner, { id: project.id, lengthUnit: 'm' })).rejects.toMatchObject({
    code: 'length_unit_locked',
  });
});

test('the events of an archived project return to the phone on demand', async () => {
  const { owner, project } = await createOwnerPlan();
  await updateProject(owner, { id: project.id, archived: true });
  await syncPhones(owner);
  expect(await listProjectEvents(owner.database, project.id)).toHaveLength(0);
  await setArchiveSubscription(owner, project.id, true);
  expect(await listProjectEvents(owner.database, project.id)).toHaveLength(1);
});
