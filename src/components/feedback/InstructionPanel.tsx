import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { AppText } from '../text/AppText';

export function InstructionPanel({ title, text }: { title?: string; text: string }): ReactNode {
  return (
    <View className="flex-row gap-3 rounded-card bg-panel p-4">
      <ClipboardList size={20} color={colors.active} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <AppText variant="label" color="active">
            {title}
          </AppText>
        ) : null}
        <AppText variant="detail" color="white">
          {text}
        </AppText>
      </View>
    </View>
  );
}
