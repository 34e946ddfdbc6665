import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { type ColorName, colors } from '../../constants/theme';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Omits the gray disc. */
  isPlain?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'ink',
  isPlain,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-target w-target items-center justify-center rounded-full active:opacity-60 ${isPlain ? '' : 'bg-field'}`}
    >
      <Icon size={22} color={colors[color]} />
    </Pressable>
  );
}
