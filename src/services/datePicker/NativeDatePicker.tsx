import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { colors } from '../../constants/theme';
import type { DatePickerProps } from './DatePicker';

/** An inline calendar on iOS, and the system dialog on Android. */
export function NativeDatePicker(props: DatePickerProps): ReactNode {
  // Android resets the open dialog to `value` whenever a handler's identity changes.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleChange = useCallback(
    (_: unknown, date: Date) => latestProps.current.onSelect(format(date, 'yyyy-MM-dd')),
    [],
  );
  const handleDismiss = useCallback(() => latestProps.current.onDismiss(), []);
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accentColor={colors.brand}
      value={parseISO(props.value)}
      onValueChange={handleChange}
      onDismiss={handleDismiss}
    />
  );
}
