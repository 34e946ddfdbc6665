import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AsyncAction } from '../../store/useAsyncAction';
import { IconButton } from '../buttons/IconButton';
import { describeError } from './describeError';
import { ErrorText } from './ErrorText';
import { Notice } from './Notice';

export type FailureSource = Pick<AsyncAction<[]>, 'error' | 'clearError'>;

/** Shows the failure of `source` until it is dismissed. */
export function ErrorNotice({ source }: { source: FailureSource }): ReactNode {
  const { t } = useTranslation();
  if (!source.error) return null;
  return (
    <Notice
      tone="danger"

      trailing={
        <IconButton icon={X} label={t('common.dismiss')} isPlain onPress={source.clearError} />
      }
    >
      <ErrorText text={describeError(source.error)} color="ink" />
    </Notice>
  );
}
