import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import type { FieldProps } from '../../../components/fields/FieldFrame';
import { PressableField } from '../../../components/fields/PressableField';
import { PickerSheet } from '../../../components/sheets/PickerSheet';
import { summarizeLocations } from '../../../domain/planning/descriptions';
import { selectByIds } from '../../../domain/planning/selection';
import type { Location } from '../../../domain/records';
import { listLocationOptions } from './pickerOptions';

interface LocationsFieldOptions extends FieldProps {
  locations: Location[];
  selectedIds: readonly (string | null)[];
  /** Called when the picker closes, so an intermediate empty selection loses no planned sample. */
  onChange(selectedIds: string[]): void;
}

/** Render `picker` outside any virtualized list, so that its own list is not nested. */
export function useLocationsField({
  locations,
  selectedIds,
  onChange,
  ...fieldProps
}: LocationsFieldOptions): { field: ReactNode; picker: ReactNode } {
  const [pendingIds, setPendingIds] = useState<string[] | null>(null);
  const sortIds = (ids: readonly (string | null)[]): string[] =>
    selectByIds(locations, ids).map((location) => location.id);
  return {
    field: (
      <PressableField
        {...fieldProps}
        text={summarizeLocations(locations, selectedIds)}
        icon={ChevronDown}
        onPress={() => setPendingIds(sortIds(selectedIds))}
      />
    ),
    picker: pendingIds && (
      <PickerSheet
        title={`${fieldProps.label} (${pendingIds.length})`}
        options={listLocationOptions(locations)}
        values={pendingIds}
        isMultiple
        onChange={setPendingIds}
        onClose={() => {
          setPendingIds(null);
          const newIds = sortIds(pendingIds);
          if (newIds.join() !== sortIds(selectedIds).join()) onChange(newIds);
        }}
      />
    ),
  };
}
