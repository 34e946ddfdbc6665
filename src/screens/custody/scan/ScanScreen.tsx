import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import { TabHeader } from '../../../components/navigation/TabHeader';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { CodeEntryButton } from '../../../components/scanner/CodeEntryButton';
import { Scanner } from '../../../components/scanner/Scanner';
import { useWorkspace } from '../../../store/hooks';
import { openScannedCode } from './openScannedCode';

function ScanView({ isTab }: { isTab: boolean }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { navigate, isFocused } = useAppNavigation();
  const ScreenHeader = isTab ? TabHeader : Header;

  async function openCode(text: string): Promise<void> {
    // A neighboring label may have been queued behind the scan that left this screen.
    if (isFocused()) await openScannedCode({ ...workspace, navigate }, text);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('terms.tab.Scan')} subtitle={t('custody.scan.subtitle')} />}
      footer={<CodeEntryButton fieldLabel={t('custody.scan.codeLabel')} onSubmit={openCode} />}
    >
      <Scanner hint={t('custody.scan.hint')} onScan={openCode} />
    </Screen>
  );
}

export function ScanTabScreen(): ReactNode {
  return <ScanView isTab />;
}

export function ScanCodeScreen(): ReactNode {
  return <ScanView isTab={false} />;
}
