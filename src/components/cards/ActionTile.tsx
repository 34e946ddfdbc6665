import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { colors } from '../../constants/theme';
import { AppText } from '../text/AppText';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

/** Tiles share the width of a row equally. */
export function ActionTile({ icon: Icon, label, onPress }: ActionTileProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-24 flex-1 justify-between rounded-tile border border-brand p-3.5 active:bg-brand-tint"
    >
      <View className="items-end">
        <Icon size={28} color={colors.brand} />
      </View>
      <AppText variant="label" maxFontSizeMultiplier={1.2} className="-mr-1.5">
        {label}
      </AppText>
    </Pressable>
  );
}
