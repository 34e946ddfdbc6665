import type { Flow } from '../../components/navigation/types';
import { AddSampleScreen } from './collect/AddSampleScreen';
import { BlanksScreen } from './collect/BlanksScreen';
import { AddLocationScreen } from './event/AddLocationScreen';
import { EventRunScreen } from './event/EventRunScreen';
import { FinishEventScreen } from './event/FinishEventScreen';
import { LocationWorkScreen } from './location/LocationWorkScreen';
import { SampleSetScreen } from './sampleSet/SampleSetScreen';

export type FieldworkParams = {
  EventRun: { eventId: string };
  AddLocation: { eventId: string };
  FinishEvent: { eventId: string };
  LocationWork: { eventId: string; locationId: string };
  Blanks: { eventId: string };
  /** A null `locationId` adds a blank. */
  AddSample: { eventId: string; locationId: string | null };
  SampleSet: { sampleSetId: string };
};

export const fieldworkFlow: Flow<FieldworkParams> = {
  screens: {
    EventRun: EventRunScreen,
    AddLocation: AddLocationScreen,
    FinishEvent: FinishEventScreen,
    LocationWork: LocationWorkScreen,
    Blanks: BlanksScreen,
    AddSample: AddSampleScreen,
    SampleSet: SampleSetScreen,
  },
};
