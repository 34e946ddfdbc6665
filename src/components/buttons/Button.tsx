import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { colors } from '../../constants/theme';
import { AppText } from '../text/AppText';

const VARIANTS = {
  primary: { classes: 'bg-action px-5', color: 'white' },
  secondary: { classes: 'bg-quiet px-5', color: 'ink' },
  active: { classes: 'bg-active px-5', color: 'ink' },
  danger: { classes: 'bg-danger px-5', color: 'white' },
  link: { classes: 'px-2', color: 'brand' },
} as const;

interface ButtonProps {
  label: string;
  /** Distinguishes buttons that show the same `label`. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Fills the free width of a row. */
  isWide?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isWide,
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const { classes, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-control shrink flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70 ${classes} ${isWide ? 'grow' : ''} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        Icon && (
          <View>
            <Icon size={20} color={colors[color]} />
          </View>
        )
      )}
      <AppText
        variant={variant === 'link' ? 'label' : 'strong'}
        color={color}
        maxFontSizeMultiplier={1.4}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
