import type { LengthUnit } from '../../../domain/geometry';
import type { EventPlan } from '../../../domain/planning/eventPlan';
import type { Analysis, Location } from '../../../domain/records';

/** What each sheet of the event editor needs to change the plan. */
export interface PlanSheetProps {
  plan: EventPlan;
  eventLocations: Location[];
  catalog: Analysis[];
  lengthUnit: LengthUnit;
  /** Also closes the sheet. */
  onChange(plan: EventPlan): void;
  onClose(): void;
}
