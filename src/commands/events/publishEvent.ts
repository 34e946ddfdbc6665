import { pickEventValues } from '../../domain/planning/eventDefaults';
import type { StoredEvent } from '../../domain/planning/eventPlan';
import { readEventPlan } from '../../domain/planning/planLines';
import type { Workspace } from '../Workspace';
import { updateEvent } from './updateEvent';

export function publishEvent(workspace: Workspace, storedEvent: StoredEvent): Promise<void> {
  const values = pickEventValues(storedEvent.event);
  return updateEvent(workspace, storedEvent, {
    ...readEventPlan(storedEvent),
    values,
    shouldPublish: true,
  });
}
