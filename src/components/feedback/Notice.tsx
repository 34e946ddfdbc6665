import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, TONES } from '../../constants/theme';
import { AppText } from '../text/AppText';

const DEFAULT_ICONS = {
  neutral: Info,
  brand: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  /** Further lines, under `message`. */
  children?: ReactNode;
  /** A link `Button` or a plain `IconButton`. */
  trailing?: ReactNode;
}

export function Notice({
  tone = 'neutral',
  icon: Icon = DEFAULT_ICONS[tone],
  title,
  message,
  children,
  trailing,
}: NoticeProps): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <View
      className="flex-row gap-3 rounded-card p-4"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon size={22} color={colors[foreground]} />
      <View className="flex-1 justify-center gap-0.5">
        {title ? <AppText variant="strong">{title}</AppText> : null}
        {message ? (
          <AppText variant="detail" role={tone === 'danger' ? 'alert' : undefined}>
            {message}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ? <View className="-my-3 -mr-2 justify-center">{trailing}</View> : null}
    </View>
  );
}
