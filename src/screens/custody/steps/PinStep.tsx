import { useRoute } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Confirmation } from '../../../commands/custody/recipientEvents';
import { PinPad } from '../../../components/fields/PinPad';
import { ScreenFrame } from '../../../components/navigation/ScreenFrame';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import type { PositionGate } from '../../../components/position/usePositionGate';
import { useServices } from '../../../store/hooks';
import { Checklist } from './Checklist';
import { type ChecklistStep } from './checklistSteps';

interface PinStepProps {
  header: ReactNode;
  steps: ChecklistStep[];
  message: string;
  /** The screen owns it, so that the GPS has a fix by the time of this step. */
  gate: PositionGate;
  onConfirm(confirmation: Confirmation): Promise<unknown>;
}

export function PinStep({ header, steps, message, gate, onConfirm }: PinStepProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { navigate } = useAppNavigation();
  // ResetPin acts on the signed-in user, not on a recipient who uses their phone.
  const isOwnPin = useRoute().name !== 'SamePhone';
  const scrollView = useRef<ScrollView>(null);

  async function submitPin(pin: string): Promise<void> {
    const position = await gate.acquireStamp();
    if (position === null) return;
    await onConfirm({ pin, position });
    haptics.signalSuccess();
  }

  return (
    <ScreenFrame header={header}>
      <ScrollView
        ref={scrollView}
        contentContainerClassName="gap-3 px-gutter py-2"
        // The whole keypad stays in view when large text makes the content overflow.
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      >
        <Checklist steps={steps} />
        <PinPad
          title={t('custody.handOver.pinTitle')}
          message={message}
          onSubmit={submitPin}
          onForgotPin={isOwnPin ? () => navigate('ResetPin') : undefined}
        />
      </ScrollView>
      {gate.prompt}
    </ScreenFrame>
  );
}
