import { type ReactNode, useState } from 'react';

import { useWorkspace } from '../../store/hooks';
import { ResetPinSteps } from '../auth/ResetPinSteps';
import { PinChangedScreen } from './PinChangedScreen';

export function ResetPinScreen(): ReactNode {
  const { getSession } = useWorkspace();
  const [isChanged, setIsChanged] = useState(false);
  if (isChanged) return <PinChangedScreen />;
  return <ResetPinSteps session={getSession()} onComplete={() => setIsChanged(true)} />;
}
