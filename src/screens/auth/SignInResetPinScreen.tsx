import type { ReactNode } from 'react';

import type { ScreenProps } from '../../components/navigation/types';
import { ResetPinSteps } from './ResetPinSteps';
import { useSignInCompletion } from './signInSteps';

export function SignInResetPinScreen({ route }: ScreenProps<'SignInResetPin'>): ReactNode {
  const { session } = route.params;
  return <ResetPinSteps session={session} onComplete={useSignInCompletion(session)} />;
}
