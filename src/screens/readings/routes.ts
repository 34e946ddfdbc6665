import type { Flow } from '../../components/navigation/types';
import type { VisitKey } from '../../database/readings';
import { AddReadingScreen } from './entry/AddReadingScreen';
import { PurgeRowScreen } from './entry/PurgeRowScreen';
import { ReadingsScreen } from './list/ReadingsScreen';
import { MeterScreen } from './meter/MeterScreen';
import { PurgeCriteriaScreen } from './purge/PurgeCriteriaScreen';
import { PurgeLogScreen } from './purge/PurgeLogScreen';

export type ReadingsParams = {
  AddReading: VisitKey;
  Readings: VisitKey;
  Meter: VisitKey & { isPairingOnly?: boolean };
  PurgeLog: VisitKey;
  PurgeRow: VisitKey & { purgeRowId?: string };
  PurgeCriteria: { projectId: string };
};

export const readingsFlow: Flow<ReadingsParams> = {
  screens: {
    AddReading: AddReadingScreen,
    Readings: ReadingsScreen,
    Meter: MeterScreen,
    PurgeLog: PurgeLogScreen,
    PurgeRow: PurgeRowScreen,
    PurgeCriteria: PurgeCriteriaScreen,
  },
};
