import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { colors } from '../constants/theme';
import { SignedInContext, useAppSelector } from '../store/hooks';
import type { Runtime } from '../store/store';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

export function RootNavigator({ runtime }: { runtime: Runtime }): ReactNode {
  const { account, isRestoring } = useAppSelector((state) => state.session);
  const { workspace } = runtime;
  const signedIn = useMemo(
    () => account && workspace && { account, workspace },
    [account, workspace],
  );
  if (isRestoring) return null;
  return (
    <NavigationContainer key={account?.id} theme={THEME} documentTitle={{ enabled: false }}>
      <SignedInContext value={signedIn}>
        {signedIn ? <SignedInStack /> : <SignedOutStack />}
      </SignedInContext>
    </NavigationContainer>
  );
}
