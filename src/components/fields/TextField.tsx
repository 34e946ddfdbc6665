import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { colors } from '../../constants/theme';
import { useFocusedFieldRef } from '../scrolling/focusedField';
import { FieldFrame, type FieldProps, getControlClasses } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
  onBlur?(): void;
}

export const INPUT_CLASSES = 'min-w-0 flex-1 py-3 font-body text-[16px] text-ink outline-none';

export function TextField({
  label,
  isOptional,
  hint,
  error,
  icon: Icon,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useFocusedFieldRef(isFocused, 'nearest', error);
  return (
    <FieldFrame ref={frameRef} label={label} isOptional={isOptional} hint={hint} error={error}>
      <View className={getControlClasses(error, isFocused)}>
        {Icon && <Icon size={20} color={colors.muted} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.brand}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          className={`${INPUT_CLASSES} ${inputProps.multiline ? 'min-h-24' : ''}`}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
