import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, type Tone, TONES } from '../../constants/theme';
import { AppText } from '../text/AppText';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Chip({ label, tone = 'neutral', icon: Icon }: ChipProps): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: colors[background] }}
    >
      {Icon && (
        <View>
          <Icon size={14} color={colors[foreground]} />
        </View>
      )}
      <AppText variant="captionStrong" color={foreground} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

export function ChipRow({
  children,
  className = '',
}: {
  children: ReactNode;
  className?: string;
}): ReactNode {
  return <View className={`flex-row flex-wrap gap-1.5 ${className}`}>{children}</View>;
}
