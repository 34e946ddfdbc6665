import { addFieldLocation } from '../../../src/commands/fieldwork/addFieldLocation';
import { correctSampleTimes } from '../../../src/commands/fieldwork/correctSampleTimes';
import { finishEvent } from '../../../src/commands/fieldwork/finishEvent';
import { updateVisit } from '../../../src/commands/fieldwork/updateVisit';
import { voidSamples } from '../../../src/commands/fieldwork/voidSamples';
import { updateCaption } from '../../../src/commands/photos/updateCaption';
import { logPrints } from '../../../src/commands/printing/logPrints';
import { voidReadings } from '../../../src/commands/readings/voidReadings';
import { loadBottleLabels } from '../../../src/database/labelsForBottles';
import type { CollectionLine } from '../../../src/domain/fieldwork/collection';
import { collectLocation } from '../../support/collection';
import { buildPositionStamp, type Phone } from '../../support/phone';
import { takePhoto } from '../../support/photos';
import { METALS_LINE } from '../../support/plan';
import { addTypedReadings } from '../../support/readings';
import { type Action, pickRecord, type World } from '../world';

/** More than one code block holds. */
const OVERFLOW_BOTTLE_COUNT = 52;

async function pickVisit(phone: Phone, world: World) {
  const event = await pickRecord(phone, world, 'samplingEvents', ({ assigneeIds }) =>
    assigneeIds.includes(phone.userId),
  );
  return { eventId: event.id, locationId: (await pickRecord(phone, world, 'locations')).id };
}

function pickSample(phone: Phone, world: World) {
  return pickRecord(phone, world, 'samples', (sample) => !sample.voidReason);
}

function defineAction(weight: number, perform: Action['perform']): Action {
  return { roles: ['tech'], weight, perform };
}

/** Without `unplannedLine`, it collects what remains of the plan. */
function defineCollection(weight: number, unplannedLine?: Partial<CollectionLine>) {
  return defineAction(weight, async (phone, world) => {
    const { eventId, locationId } = await pickVisit(phone, world);
    const samples = await collectLocation(
      phone,
      eventId,
      unplannedLine?.qcType === 'trip_blank' ? null : locationId,
      unplannedLine && { lines: [{ ...METALS_LINE, plannedSampleId: null, ...unplannedLine }] },
    );
    world.bottleCodes.push(...samples.map((sample) => sample.code));
  });
}

export const FIELDWORK_ACTIONS = [
  defineCollection(6),
  defineCollection(0.5, { count: 1 }),
  defineCollection(0.6, { qcType: 'field_duplicate' }),
  defineCollection(0.3, { qcType: 'trip_blank' }),
  defineCollection(0.02, { count: OVERFLOW_BOTTLE_COUNT }),
  defineAction(0.8, async (phone, world) =>
    addTypedReadings(phone, await pickVisit(phone, world), { depth_to_water: world.stepIndex }),
  ),
  defineAction(0.4, async (phone, world) =>
    voidReadings(phone, [(await pickRecord(phone, world, 'readings')).id], 'Mistyped'),
  ),
  defineAction(0.6, async (phone, world) =>
    updateVisit(phone, await pickVisit(phone, world), { observations: `Step ${world.stepIndex}` }),
  ),
  defineAction(0.3, async (phone, world) => {
    const { eventId, locationId } = await pickVisit(phone, world);
    await takePhoto(phone, eventId, locationId);
  }),
  defineAction(0.6, async (phone, world) => {
    const { id } = await pickRecord(
      phone,
      world,
      'photos',
      ({ takenBy }) => takenBy === phone.userId,
    );
    await updateCaption(phone, id, `Step ${world.stepIndex}`);
  }),
  defineAction(0.8, async (phone, world) => {
    const bottles = await loadBottleLabels(phone.database, [(await pickSample(phone, world)).id]);
    await logPrints(phone, bottles?.labels ?? [], 'printer');
  }),
  defineAction(0.5, async (phone, world) =>
    voidSamples(phone, [(await pickSample(phone, world)).id], 'Broken', buildPositionStamp(phone)),
  ),
  defineAction(0.5, async (phone, world) => {
    const { id, collectedAt } = await pickSample(phone, world);
    const correction = { time: new Date(Date.parse(collectedAt) - 60_000), reason: 'Late entry' };
    await correctSampleTimes(phone, [id], correction, buildPositionStamp(phone));
  }),
  defineAction(0.3, async (phone, world) => {
    const values = { name: 'Seep', type: 'other', lat: null, lon: null } as const;
    await addFieldLocation(phone, (await pickVisit(phone, world)).eventId, values);
  }),
  defineAction(0.3, async (phone, world) =>
    finishEvent(phone, (await pickVisit(phone, world)).eventId),
  ),
];
