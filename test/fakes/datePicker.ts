import { useEffect } from 'react';

import { createEmitter } from '../../src/services/createEmitter';
import type { DatePickerProps } from '../../src/services/datePicker/DatePicker';

export function createFakeDatePicker() {
  const dateEmitter = createEmitter<string>();
  function DatePicker({ onSelect }: DatePickerProps) {
    useEffect(() => dateEmitter.subscribe(onSelect), [onSelect]);
    return null;
  }
  return Object.assign(DatePicker, { selectDate: dateEmitter.emit });
}
