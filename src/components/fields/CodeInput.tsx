import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { ErrorText } from '../feedback/ErrorText';
import { DigitBoxes } from './DigitBoxes';

export const EMAIL_CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  error?: string;
  onChange(code: string): void;
}

/** Boxes over one real input, so that paste and autofill work. */
export function CodeInput({ label, value, error, onChange }: CodeInputProps): ReactNode {
  return (
    <View className="gap-3">
      <View>
        <DigitBoxes digits={value} length={EMAIL_CODE_LENGTH} hasError={Boolean(error)} />
        <TextInput
          aria-label={label}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH))}
          // iOS sends no touches to a view with an opacity under 0.01.
          className="absolute inset-0 text-transparent opacity-[0.02] outline-none"
        />
      </View>
      {error ? <ErrorText text={error} className="text-center" /> : null}
    </View>
  );
}
