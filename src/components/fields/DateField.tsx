import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';

import { formatCalendarDate } from '../../domain/times';
import { useServices } from '../../store/hooks';
import type { FieldProps } from './FieldFrame';
import { PressableField } from './PressableField';

interface DateFieldProps extends FieldProps {
  /** A `yyyy-MM-dd` calendar date. */
  value: string;
  onChange(date: string): void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableField
        {...fieldProps}
        text={formatCalendarDate(value, 'EEE, MMM d, yyyy')}
        icon={Calendar}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DatePicker
          value={value}
          onDismiss={() => setIsOpen(false)}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
