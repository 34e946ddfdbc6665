import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { NumberField, type NumberFieldProps } from './NumberField';
import { TextField, type TextFieldProps } from './TextField';

interface Binding<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

function useTextBinding<Input extends FieldValues, Output>(
  binding: Binding<Input, Output>,
): Partial<TextFieldProps> {
  const { field, fieldState } = useController(binding);
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Input, Output> & TextFieldProps): ReactNode {
  return <TextField {...useTextBinding({ control, name })} {...props} />;
}

export function FormNumberField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Input, Output> & NumberFieldProps): ReactNode {
  return <NumberField {...useTextBinding({ control, name })} {...props} />;
}
