import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../text/AppText';
import { Illustration } from './Illustration';

const SMALL_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The button of the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const isSmallWindow = useWindowDimensions().height < SMALL_WINDOW_HEIGHT;
  return (
    <View className="grow items-center justify-center gap-2 p-4">
      <Illustration icon={icon} scale={isSmallWindow ? 0.7 : 1} />
      <AppText variant="title" role="heading" className="mt-3 max-w-full text-center">
        {title}
      </AppText>
      <AppText color="muted" className="mb-3 max-w-full text-center">
        {message}
      </AppText>
      {children}
    </View>
  );
}
