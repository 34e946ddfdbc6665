import { useRoute } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Confirmation } from '../../../commands/custody/recipientEvents';
import { Button } from '../../../components/buttons/Button';
import { PinPad } from '../../../components/fields/PinPad';
import { ScreenFrame } from '../../../components/navigation/ScreenFrame';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import type { PositionGate } from '../../../components/position/usePositionGate';
import { useServices } from '../../../store/hooks';
import { Checklist, type ChecklistStep } from './Checklist';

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
        // A small phone shows the whole keypad, and the checklist scrolls above it.
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      >
        <Checklist steps={steps} />
        <PinPad title={t('custody.handOver.pinTitle')} message={message} onSubmit={submitPin} />
        {isOwnPin && (
          <Button variant="link" label={t('auth.forgotPin')} onPress={() => navigate('ResetPin')} />
        )}
      </ScrollView>
      {gate.prompt}
    </ScreenFrame>
  );
}
