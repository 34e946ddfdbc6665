import { type ReactNode, useState } from 'react';

import type { Confirmation } from '../../../commands/custody/recipientEvents';
import { usePositionGate } from '../../../components/position/usePositionGate';
import type { ScannedSeal } from '../../../domain/custody/qrCodes';
import { buildSteps, type ChecklistStep } from './checklistSteps';
import { PinStep } from './PinStep';
import { SealScanStep, type SealScanStepProps } from './SealScanStep';

interface SealAndPinStepsProps extends Pick<SealScanStepProps, 'header' | 'expectedSeal'> {
  firstStep: ChecklistStep;
  /** A seal that has already been scanned and checked. */
  initialSeal?: ScannedSeal;
  pinMessage: string;
  onConfirm(values: Confirmation & { seal: ScannedSeal }): Promise<unknown>;
}

export function SealAndPinSteps({
  header,
  expectedSeal,
  firstStep,
  initialSeal,
  pinMessage,
  onConfirm,
}: SealAndPinStepsProps): ReactNode {
  const gate = usePositionGate();
  const [seal, setSeal] = useState(initialSeal);
  const stepProps = { header, steps: buildSteps(firstStep, seal) };
  if (!seal) return <SealScanStep {...stepProps} expectedSeal={expectedSeal} onScan={setSeal} />;
  return (
    <PinStep
      {...stepProps}
      message={pinMessage}
      gate={gate}
      onConfirm={(confirmation) => onConfirm({ ...confirmation, seal })}
    />
  );
}
