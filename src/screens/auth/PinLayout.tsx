import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';

interface PinLayoutProps {
  title: string;
  userName: string;
  children: ReactNode;
}

/** Centers a keypad vertically, for one-handed use. */
export function PinLayout({ title, userName, children }: PinLayoutProps): ReactNode {
  return (
    <Screen header={<Header title={title} subtitle={userName} />}>
      <View className="grow justify-center gap-1">{children}</View>
    </Screen>
  );
}
