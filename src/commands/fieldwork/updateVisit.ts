import { findVisit } from '../../database/fieldwork';
import type { VisitKey } from '../../database/readings';
import { getRecord } from '../../database/records';
import { pickChangedFields } from '../../domain/changedFields';
import { pickRecordPosition, type RecordPosition } from '../../domain/position';
import type { LocationVisit } from '../../domain/records';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';
import { buildVisit } from './buildVisit';

type VisitValues = Partial<Pick<LocationVisit, 'observations' | 'outcome' | 'outcomeReason'>>;

/**
 * Creates the visit if needed, which adds an unplanned location to the event. It sends only
 * `values`, so two phones can edit one visit. Unchanged values write nothing.
 */
export function updateVisit(
  workspace: Workspace,
  { eventId, locationId }: VisitKey,
  values: VisitValues,
  position?: RecordPosition,
): Promise<void> {
  return runCommand(workspace, async (scope) => {
    const location = await getRecord(scope.transaction, 'locations', locationId);
    const visit = await findVisit(scope.transaction, eventId, locationId);
    if (visit && Object.keys(pickChangedFields(visit, values)).length === 0) return;
    const changes = {
      eventId,
      locationId,
      ...values,
      ...(position && pickRecordPosition(position)),
    };
    await scope.saveAction({
      action: 'updateVisit',
      data: { ...changes, updatedAt: scope.now },
      table: 'locationVisits',
      summary: location.name,
      rows: { locationVisits: [await buildVisit(scope, changes)] },
    });
  });
}
