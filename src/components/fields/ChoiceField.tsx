import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Option } from '../sheets/PickerSheet';
import { AppText } from '../text/AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChoiceFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** One tap chooses among a few short options. Use `SelectField` for a longer list. */
export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <FieldFrame {...fieldProps}>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={option.label}
              accessibilityHint={fieldProps.label}
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              className={`min-h-target min-w-target max-w-full items-center justify-center rounded-full border px-4 active:opacity-70 ${isChecked ? 'border-brand bg-brand' : 'border-outline bg-white'}`}
            >
              <AppText variant="label" color={isChecked ? 'white' : 'ink'}>
                {option.label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
