import type { Option } from '../../../components/sheets/PickerSheet';
import { describeAnalysis } from '../../../domain/planning/descriptions';
import type { Analysis, Location } from '../../../domain/records';

export function listLocationOptions(locations: Location[]): Option[] {
  return locations.map(({ id, name }) => ({ value: id, label: name }));
}

export function listAnalysisOptions(catalog: Analysis[]): Option[] {
  return catalog.map((analysis) => ({
    value: analysis.id,
    label: analysis.name,
    detail: describeAnalysis(analysis),
  }));
}
