import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { type Option, PickerSheet } from '../sheets/PickerSheet';
import type { FieldProps } from './FieldFrame';
import { PressableField } from './PressableField';

interface MultiSelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange(values: Value[]): void;
}

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

function PickerField<Value extends string>({
  options,
  values,
  onChange,
  isMultiple,
  ...fieldProps
}: MultiSelectFieldProps<Value> & { isMultiple: boolean }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = new Set(values);
  const labels = options
    .filter((option) => selectedValues.has(option.value))
    .map((option) => option.label);
  return (
    <>
      <PressableField
        {...fieldProps}
        text={labels.join(', ')}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={fieldProps.label}
          options={options}
          values={values}
          isMultiple={isMultiple}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function MultiSelectField<Value extends string>(
  props: MultiSelectFieldProps<Value>,
): ReactNode {
  return <PickerField {...props} isMultiple />;
}

export function SelectField<Value extends string>({
  value,
  onChange,
  ...props
}: SelectFieldProps<Value>): ReactNode {
  return (
    <PickerField
      {...props}
      isMultiple={false}
      values={value === null ? [] : [value]}
      onChange={([newValue]) => onChange(newValue!)}
    />
  );
}
