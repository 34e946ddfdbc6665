import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, type Tone, TONES } from '../../constants/theme';
import { getInitials } from '../../domain/text';
import { AppText } from '../text/AppText';

interface DiscProps {
  icon?: LucideIcon;
  text?: string;
  tone?: Tone;
  /** Fills the disc with the tone's strong color. */
  isSolid?: boolean;
  size?: number;
}

export function Disc({
  icon: Icon,
  text,
  tone = 'neutral',
  isSolid,
  size = 44,
}: DiscProps): ReactNode {
  const strongColor = tone === 'neutral' ? 'ink' : TONES[tone].foreground;
  const color = isSolid ? 'white' : strongColor;
  const backgroundColor = colors[isSolid ? strongColor : TONES[tone].background];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      {Icon ? (
        <Icon size={size / 2} color={colors[color]} />
      ) : (
        <AppText variant={size > 48 ? 'heading' : 'label'} color={color} allowFontScaling={false}>
          {text}
        </AppText>
      )}
    </View>
  );
}

export function Avatar({ name, size }: { name: string; size?: number }): ReactNode {
  return <Disc text={getInitials(name)} tone="brand" isSolid size={size} />;
}
