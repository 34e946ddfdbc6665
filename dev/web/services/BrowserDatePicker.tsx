import type { ReactNode } from 'react';

import type { DatePickerProps } from '../../../src/services/datePicker/DatePicker';

export function BrowserDatePicker({ value, onSelect }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={value}
      onChange={({ target }) => target.value && onSelect(target.value)}
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}
