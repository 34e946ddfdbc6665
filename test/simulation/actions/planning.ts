import { cancelEvent } from '../../../src/commands/events/cancelEvent';
import { createEvent } from '../../../src/commands/events/createEvent';
import { deleteEvent } from '../../../src/commands/events/deleteEvent';
import { updateEvent } from '../../../src/commands/events/updateEvent';
import { createLocation } from '../../../src/commands/locations/createLocation';
import { deleteLocation } from '../../../src/commands/locations/deleteLocation';
import { updateLocation } from '../../../src/commands/locations/updateLocation';
import { createProject } from '../../../src/commands/projects/createProject';
import { updateProject } from '../../../src/commands/projects/updateProject';
import { findStoredEvent } from '../../../src/database/events';
import { listProjectLocations } from '../../../src/database/locations';
import { pickEventValues } from '../../../src/domain/planning/eventDefaults';
import type { EventDraft } from '../../../src/domain/planning/eventPlan';
import { isEventEditable } from '../../../src/domain/planning/eventRules';
import { addLines, readEventPlan, replaceLine } from '../../../src/domain/planning/planLines';
import type { Phone } from '../../support/phone';
import { METALS_LINE, NITRATE_LINE, PROJECT_VALUES } from '../../support/plan';
import { type Action, pickRecord, pickRequiredItem, type World } from '../world';

const WELL_NAMES = ['MW1', 'MW2', 'MW3'];

function listTechnicianIds({ devices }: World) {
  return devices.flatMap(({ session: { account } }) => (account.role === 'tech' ? account.id : []));
}

async function publishNewEvent(phone: Phone, world: World) {
  const project = await pickRecord(phone, world, 'projects');
  const locationIds = (await listProjectLocations(phone.database, project.id)).map(({ id }) => id);
  await createEvent(phone, project.id, {
    ...addLines({ locationIds, lines: [] }, [METALS_LINE, NITRATE_LINE], locationIds),
    values: {
      name: `Event ${world.stepIndex}`,
      date: `2027-03-${world.random.getInteger(10, 28)}`,
      endDate: null,
      assigneeIds: listTechnicianIds(world),
      instructions: '',
      labInstructions: '',
      turnaroundDays: null,
    },
    shouldPublish: true,
  });
}

export async function createInitialPlan(phone: Phone, world: World) {
  const { labId } = world.devices.at(-1)!.session.account;
  const project = await createProject(phone, { ...PROJECT_VALUES, labId });
  for (const name of WELL_NAMES) {
    await createLocation(phone, {
      ...{ projectId: project.id, name, shortCode: name, type: 'well', notes: '' },
      ...{ lat: null, lon: null, casingElevation: null, casingDiameter: null },
      ...{ wellDepth: null, screenTop: null, screenBottom: null },
    });
  }
  await publishNewEvent(phone, world);
}

export async function setProjectArchived(phone: Phone, world: World, archived: boolean) {
  const project = await pickRecord(phone, world, 'projects');
  if (project.archived !== archived) await updateProject(phone, { id: project.id, archived });
}

function defineAction(weight: number, perform: Action['perform']): Action {
  return { roles: ['pm'], weight, perform };
}

function defineEventEdit(weight: number, editDraft: (draft: EventDraft, world: World) => void) {
  return defineAction(weight, async (phone, world) => {
    const event = await pickRecord(phone, world, 'samplingEvents', isEventEditable);
    const stored = (await findStoredEvent(phone.database, event.id))!;
    const draft = {
      ...readEventPlan(stored),
      values: pickEventValues(event),
      shouldPublish: false,
    };
    editDraft(draft, world);
    await updateEvent(phone, stored, draft);
  });
}

export const PLANNING_ACTIONS = [
  defineAction(0.6, publishNewEvent),
  defineEventEdit(1, ({ values }, { stepIndex }) => {
    values.labInstructions = `Instructions ${stepIndex}`;
  }),
  defineEventEdit(2, ({ values }, world) => {
    values.assigneeIds = listTechnicianIds(world).filter(() => world.random.drawBoolean(0.6));
  }),
  defineEventEdit(1.5, (draft, world) => {
    const line = pickRequiredItem(world, draft.lines);
    const count = world.random.getInteger(0, 3);
    const replacements = count > 0 ? [{ ...line, values: { ...line.values, count } }] : [];
    draft.lines = replaceLine(draft, line, replacements).lines;
  }),
  defineAction(0.3, async (phone, world) =>
    cancelEvent(phone, (await pickRecord(phone, world, 'samplingEvents', isEventEditable)).id),
  ),
  defineAction(0.4, async (phone, world) =>
    deleteEvent(phone, (await pickRecord(phone, world, 'samplingEvents')).id),
  ),
  defineAction(0.8, async (phone, world) => {
    const { id } = await pickRecord(phone, world, 'locations');
    const name = `R${world.stepIndex}`;
    await updateLocation(phone, { id, name, shortCode: name });
  }),
  defineAction(0.8, async (phone, world) =>
    deleteLocation(phone, (await pickRecord(phone, world, 'locations')).id),
  ),
  defineAction(0.2, (phone, world) => setProjectArchived(phone, world, true)),
  defineAction(5, (phone, world) => setProjectArchived(phone, world, false)),
];
