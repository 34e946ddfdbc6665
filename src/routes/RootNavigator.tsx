import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { colors } from '../constants/theme';
import { SignedInContext, useAppSelector } from '../store/hooks';
import type { Runtime } from '../store/store';
import { SignedInStack } from './SignedInStack';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

export function RootNavigator({ runtime }: { runtime: Runtime }): ReactNode {
  const { account } = useAppSelector((state) => state.session);
  const { workspace } = runtime;
  const signedIn = useMemo(
    () => account && workspace && { account, workspace },
    [account, workspace],
  );
  if (!signedIn) return null;
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <SignedInContext value={signedIn}>
        <SignedInStack />
      </SignedInContext>
    </NavigationContainer>
  );
}
