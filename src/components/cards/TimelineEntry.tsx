import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '../../constants/theme';
import { AppText } from '../text/AppText';
import { Disc } from './Disc';

interface TimelineEntryProps {
  icon: LucideIcon;
  /** Any tone but `brand` fills the disc. */
  tone?: Tone;
  title: string;
  detail?: string;
  /** Further lines, such as a `PositionLine`. */
  children?: ReactNode;
  isLast: boolean;
  onPress?(): void;
}

export function TimelineEntry({
  icon,
  tone = 'brand',
  title,
  detail,
  children,
  isLast,
  onPress,
}: TimelineEntryProps): ReactNode {
  const content = (
    <View className="flex-row gap-3">
      <View className="items-center">
        <Disc icon={icon} tone={tone} isSolid={tone !== 'brand'} size={36} />
        {!isLast && <View className="-mb-3 w-0.5 flex-1 bg-line" />}
      </View>
      <View className="min-h-target flex-1 pb-1">
        <AppText variant="strong">{title}</AppText>
        {detail ? <AppText variant="detail">{detail}</AppText> : null}
        {children}
      </View>
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-60">
      {content}
    </Pressable>
  );
}
