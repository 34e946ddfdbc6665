import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { updateCaption } from '../../commands/photos/updateCaption';
import { Button } from '../../components/buttons/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { FormTextField } from '../../components/fields/FormFields';
import { Sheet } from '../../components/sheets/Sheet';
import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { createOptionalTextSchema } from '../../domain/fieldSchemas';
import type { Photo } from '../../domain/records';
import { useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';

const captionSchema = z.object({ caption: createOptionalTextSchema(MAX_TEXT_LENGTH) });

interface CaptionSheetProps {
  title: string;
  photo: Photo;
  onClose(): void;
}

/** Closing it in any way saves the caption, so a stray tap loses no text. */
export function CaptionSheet({ title, photo, onClose }: CaptionSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(captionSchema),
    defaultValues: { caption: photo.caption },
  });
  const save = useAsyncAction(() =>
    handleSubmit(async ({ caption }) => {
      await updateCaption(workspace, photo.id, caption);
      onClose();
    })(),
  );
  return (
    <Sheet
      title={title}
      onClose={save.error ? onClose : save.run}
      footer={<Button label={t('common.done')} isWide isBusy={save.isRunning} onPress={save.run} />}
    >
      <FormTextField
        control={control}
        name="caption"
        label={t('photos.caption')}
        placeholder={t('photos.captionExample')}
        isOptional
        multiline
      />
      <ErrorNotice source={save} />
    </Sheet>
  );
}
