import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/navigation/Screen';
import { Scanner } from '../../../components/scanner/Scanner';
import { findCoolerState } from '../../../database/custodyCoolers';
import { readSealScan } from '../../../domain/custody/checks';
import type { ScannedSeal } from '../../../domain/custody/qrCodes';
import { useWorkspace } from '../../../store/hooks';
import { Checklist } from './Checklist';
import { type ChecklistStep } from './checklistSteps';

export interface SealScanStepProps {
  header: ReactNode;
  footer?: ReactNode;
  steps: ChecklistStep[];
  expectedSeal: Parameters<typeof readSealScan>[1];
  onScan(seal: ScannedSeal): void;
}

export function SealScanStep({
  header,
  footer,
  steps,
  expectedSeal,
  onScan,
}: SealScanStepProps): ReactNode {
  const { t } = useTranslation();
  const { database } = useWorkspace();

  async function readSeal(text: string): Promise<void> {
    const state = await findCoolerState(database, expectedSeal.coolerId);
    onScan(readSealScan(text, expectedSeal, state?.events ?? []));
  }

  return (
    <Screen header={header} footer={footer}>
      <Checklist steps={steps} />
      <Scanner hint={t('custody.handOver.sealHint')} onScan={readSeal} />
    </Screen>
  );
}
