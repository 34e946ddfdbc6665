import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import type { FieldProps } from '../../../components/fields/FieldFrame';
import { PressableField } from '../../../components/fields/PressableField';
import { PickerSheet } from '../../../components/sheets/PickerSheet';
import { summarizeLocations } from '../../../domain/planning/descriptions';
import { selectByIds } from '../../../domain/planning/selection';
import type { Location } from '../../../domain/records';
import { listLocationOptions } from './pickerOptions';

interface LocationsFieldProps extends FieldProps {
  locations: Location[];
  selectedIds: readonly (string | null)[];
  /** Called when the picker closes, so that "Select none" on the way loses no planned sample. */
  onChange(selectedIds: string[]): void;
}

export function LocationsField({
  locations,
  selectedIds,
  onChange,
  ...fieldProps
}: LocationsFieldProps): ReactNode {
  const [pendingIds, setPendingIds] = useState<string[] | null>(null);
  const sortIds = (ids: readonly (string | null)[]): string[] =>
    selectByIds(locations, ids).map((location) => location.id);
  return (
    <>
      <PressableField
        {...fieldProps}
        text={summarizeLocations(locations, selectedIds)}
        icon={ChevronDown}
        onPress={() => setPendingIds(sortIds(selectedIds))}
      />
      {pendingIds && (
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
      )}
    </>
  );
}
