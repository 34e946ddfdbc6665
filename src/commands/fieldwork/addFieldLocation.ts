import { listProjectLocations } from '../../database/locations';
import { getRecord } from '../../database/records';
import { AppError } from '../../domain/AppError';
import { deriveShortCode } from '../../domain/planning/shortCodes';
import type { Location } from '../../domain/records';
import { isSameName } from '../../domain/text';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';
import { buildVisit } from './buildVisit';

/** Creates a location, and the visit that adds it to the event. */
export function addFieldLocation(
  workspace: Workspace,
  eventId: string,
  values: Pick<Location, 'name' | 'type' | 'lat' | 'lon'>,
): Promise<Location> {
  return runCommand(workspace, async (scope) => {
    const { projectId } = await getRecord(scope.transaction, 'samplingEvents', eventId);
    const others = await listProjectLocations(scope.transaction, projectId);
    if (others.some(({ name }) => isSameName(name, values.name))) {
      throw new AppError('field_location_exists', `Project ${projectId} has ${values.name}.`, {
        name: values.name,
      });
    }
    const shortCode = deriveShortCode(values.name, new Set(others.map((other) => other.shortCode)));
    const data = { ...values, id: scope.crypto.createUuid(), shortCode };
    const location = {
      ...data,
      projectId,
      notes: '',
      casingElevation: null,
      casingDiameter: null,
      wellDepth: null,
      screenTop: null,
      screenBottom: null,
      isDeleted: false,
    };
    const visit = await buildVisit(scope, { eventId, locationId: location.id });
    await scope.saveAction({
      action: 'addFieldLocation',
      data: { ...data, eventId, addedAt: scope.now },
      table: 'locations',
      summary: location.name,
      rows: { locations: [location], locationVisits: [visit] },
    });
    return location;
  });
}
