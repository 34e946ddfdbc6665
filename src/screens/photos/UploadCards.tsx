import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { retryUpload } from '../../commands/photos/retryUpload';
import { sharePhoto } from '../../commands/photos/sharePhoto';
import { Button } from '../../components/buttons/Button';
import { RowGroup } from '../../components/cards/Card';
import { Row } from '../../components/cards/Row';
import { describeErrorCode } from '../../components/feedback/describeError';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { ErrorText } from '../../components/feedback/ErrorText';
import { AppText } from '../../components/text/AppText';
import type { PhotoUpload } from '../../database/photoUploads';
import { formatDateTime, getDeviceTimeZone } from '../../domain/times';
import { useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { UploadChip } from './UploadChip';

export function UploadFailure({ upload }: { upload: PhotoUpload }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const retry = useAsyncAction(() => retryUpload(workspace, upload.id));
  const share = useAsyncAction(() => sharePhoto(workspace, upload.id, upload.summary));
  return (
    <View className="gap-3 py-3">
      <ErrorText text={describeErrorCode(upload.errorCode ?? 'unexpected')} />
      <ErrorNotice source={share.error ? share : retry} />
      <View className="flex-row gap-2.5">
        <Button variant="secondary" label={t('photos.share')} isWide onPress={share.run} />
        <Button label={t('photos.retryUpload')} isWide onPress={retry.run} />
      </View>
    </View>
  );
}

/** A photo's file in the list of unsynced items. */
export function UploadCard({ upload }: { upload: PhotoUpload }): ReactNode {
  const { t } = useTranslation();
  const chip = <UploadChip state={upload.state} />;
  return (
    <RowGroup>
      <Row title={t('photos.upload')} detail={upload.summary} trailing={chip}>
        <AppText variant="caption" color="muted">
          {formatDateTime(upload.createdAt, getDeviceTimeZone())}
        </AppText>
      </Row>
      {upload.state === 'failed' && <UploadFailure upload={upload} />}
    </RowGroup>
  );
}
