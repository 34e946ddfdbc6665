import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '../../components/text/AppText';

interface StatTileProps {
  value: string;
  label: string;
  needsAttention?: boolean;
  onPress(): void;
}

export function StatTile({ value, label, needsAttention, onPress }: StatTileProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      onPress={() => onPress()}
      className={`min-w-[28%] grow rounded-card border px-3.5 py-2.5 active:opacity-70 ${needsAttention ? 'border-warning/30 bg-warning-tint' : 'border-line bg-white'}`}
    >
      <AppText variant="title" maxFontSizeMultiplier={1.2}>
        {value}
      </AppText>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </Pressable>
  );
}
