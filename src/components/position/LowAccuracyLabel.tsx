import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextProps } from 'react-native';

import { AppText } from '../text/AppText';

/** Marks a record in a view that has no room for a `PositionLine`. */
export function LowAccuracyLabel(props: TextProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="captionStrong" color="danger" {...props}>
      {t('position.lowAccuracy')}
    </AppText>
  );
}
