import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Illustration } from '../../components/feedback/Illustration';
import { AppText } from '../../components/text/AppText';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

interface StepHeadingProps {
  /** The subject of the illustration, which is hidden while the keyboard is visible. */
  icon?: LucideIcon;
  title: string;
  message: string;
}

export function StepHeading({ icon, title, message }: StepHeadingProps): ReactNode {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View className="gap-1 pb-3">
      {icon && !isKeyboardVisible && <Illustration icon={icon} />}
      <AppText variant="title" role="heading" className="mt-3 text-center">
        {title}
      </AppText>
      <AppText color="muted" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
