import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Option } from '../sheets/PickerSheet';
import { AppText } from '../text/AppText';

interface PillToggleProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Switches between the views of one screen, such as "To do (8)" and "Done (4)". */
export function PillToggle<Value extends string>({
  options,
  value,
  onChange,
}: PillToggleProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-control flex-1 justify-center rounded-full px-3 py-2 active:opacity-70 ${isSelected ? 'bg-action' : 'bg-quiet'}`}
          >
            <AppText
              variant="strong"
              color={isSelected ? 'white' : 'ink'}
              maxFontSizeMultiplier={1.4}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
