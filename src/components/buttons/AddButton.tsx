import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { colors } from '../../constants/theme';

export function AddButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-add w-add items-center justify-center rounded-full bg-action shadow-lg active:opacity-70"
    >
      <Plus size={28} color={colors.white} />
    </Pressable>
  );
}
