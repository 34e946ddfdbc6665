import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';

interface PinLayoutProps {
  title: string;
  userName: string;
  children: ReactNode;
}

/** Aligns a keypad to the bottom, so its keys stay still when the text above them changes. */
export function PinLayout({ title, userName, children }: PinLayoutProps): ReactNode {
  return (
    <Screen header={<Header title={title} subtitle={userName} />} hidesSyncBanner>
      <View className="grow justify-end gap-1">{children}</View>
    </Screen>
  );
}
