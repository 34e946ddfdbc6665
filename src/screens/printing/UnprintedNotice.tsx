import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';

export function UnprintedNotice({ title, onPrint }: { title: string; onPrint(): void }): ReactNode {
  const { t } = useTranslation();
  const printButton = <Button variant="link" label={t('printing.print')} onPress={onPrint} />;
  return <Notice tone="warning" icon={Printer} title={title} trailing={printButton} />;
}
