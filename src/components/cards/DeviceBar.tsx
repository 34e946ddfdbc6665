import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { colors } from '../../constants/theme';
import { AppText } from '../text/AppText';

const STATE_COLORS = {
  disconnected: { bar: 'info', text: 'white', icon: 'info' },
  connected: { bar: 'active', text: 'action', icon: 'white' },
  unavailable: { bar: 'danger', text: 'white', icon: 'danger' },
} as const;

interface DeviceBarProps {
  state: keyof typeof STATE_COLORS;
  icon: LucideIcon;
  title: string;
  detail: string;
  onPress(): void;
}

export function DeviceBar({
  state,
  icon: Icon,
  title,
  detail,
  onPress,
}: DeviceBarProps): ReactNode {
  const { bar, text, icon } = STATE_COLORS[state];
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${detail}`}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 rounded-dialog p-2.5 pr-4 active:opacity-80"
      style={{ backgroundColor: colors[bar] }}
    >
      <View
        className="h-11 w-11 items-center justify-center rounded-full"
        style={{ backgroundColor: colors[text] }}
      >
        <Icon size={22} color={colors[icon]} />
      </View>
      <View className="flex-1">
        <AppText variant="strong" color={text}>
          {title}
        </AppText>
        <AppText variant="caption" color={text}>
          {detail}
        </AppText>
      </View>
      <ChevronRight size={20} color={colors[text]} />
    </Pressable>
  );
}
