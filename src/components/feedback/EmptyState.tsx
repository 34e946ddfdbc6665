import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../text/AppText';
import { Illustration } from './Illustration';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The button of the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <Illustration icon={icon} />
      <AppText variant="title" role="heading" className="mt-3 text-center">
        {title}
      </AppText>
      <AppText color="muted" className="mb-3 text-center">
        {message}
      </AppText>
      {children}
    </View>
  );
}
