import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice';
import type { WorkBlocker } from '../../domain/fieldwork/collection';

export function BlockerNotice({ blocker }: { blocker: WorkBlocker | null }): ReactNode {
  const { t } = useTranslation();
  return blocker && <Notice tone="warning" message={t(`fieldwork.blocker.${blocker}`)} />;
}
