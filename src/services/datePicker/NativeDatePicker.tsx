import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { colors } from '../../constants/theme';
import type { DatePickerProps } from './DatePicker';

/** An inline calendar on iOS, and the system dialog on Android. */
export function NativeDatePicker({ value, onSelect, onDismiss }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accentColor={colors.brand}
      value={parseISO(value)}
      onValueChange={(_, date) => onSelect(format(date, 'yyyy-MM-dd'))}
      onDismiss={onDismiss}
    />
  );
}
