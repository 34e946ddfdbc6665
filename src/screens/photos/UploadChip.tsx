import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/cards/Chip';
import type { Photo } from '../../domain/records';

const STYLES = {
  pending: { tone: 'warning', icon: CloudUpload },
  uploaded: { tone: 'success', icon: CloudCheck },
  failed: { tone: 'danger', icon: CircleAlert },
} as const;

export function UploadChip({ state }: { state: Photo['uploadState'] }): ReactNode {
  const { t } = useTranslation();
  return <Chip {...STYLES[state]} label={t(`photos.uploadState.${state}`)} />;
}
