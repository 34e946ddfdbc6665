import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../text/AppText';

interface DigitBoxesProps {
  digits: string;
  length: number;
  isSecret?: boolean;
  hasError: boolean;
}

export function DigitBoxes({ digits, length, isSecret, hasError }: DigitBoxesProps): ReactNode {
  const restingClasses = `border bg-field ${hasError ? 'border-danger' : 'border-outline'}`;
  return (
    <View aria-hidden className="flex-row justify-center gap-2.5">
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          className={`h-14 max-w-14 flex-1 items-center justify-center rounded-card ${index === digits.length ? 'border-2 border-brand bg-white' : restingClasses}`}
        >
          {isSecret ? (
            index < digits.length && <View className="h-3.5 w-3.5 rounded-full bg-ink" />
          ) : (
            <AppText variant="title" maxFontSizeMultiplier={1.4}>
              {digits[index]}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
