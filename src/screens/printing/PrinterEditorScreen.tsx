import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createPrinter } from '../../commands/printing/createPrinter';
import { deletePrinter } from '../../commands/printing/deletePrinter';
import { updatePrinter } from '../../commands/printing/updatePrinter';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { FormTextField } from '../../components/fields/FormFields';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import type { ScreenProps } from '../../components/navigation/types';
import { useEditor } from '../../components/navigation/useEditor';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import {
  LABEL_SIZES,
  printerSchema,
  type PrinterValues,
  RESOLUTIONS,
} from '../../domain/labels/printers';
import { useWorkspace } from '../../store/hooks';

const NEW_PRINTER: PrinterValues = { name: '', host: '', port: 9100, labelSize: '3x2', dpi: 203 };

export function PrinterEditorScreen({
  navigation,
  route,
}: ScreenProps<'PrinterEditor'>): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { printer } = route.params;
  const initialValues = printer ?? NEW_PRINTER;
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useForm({
    resolver: standardSchemaResolver(printerSchema),
    defaultValues: { ...initialValues, port: String(initialValues.port) },
  });
  const { control } = form;
  const labelSize = useController({ control, name: 'labelSize' }).field;
  const dpi = useController({ control, name: 'dpi' }).field;
  const { save, allowLeaving, dialog } = useEditor(form, {
    async saveValues(values) {
      if (printer) await updatePrinter(workspace, printer.id, values);
      else await createPrinter(workspace, values);
    },
  });

  const removeButton = (
    <IconButton
      icon={Trash}
      label={t('printing.printer.remove')}
      onPress={() => setIsRemoving(true)}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={t(printer ? 'printing.editPrinter' : 'printing.addPrinter')}
          action={printer && removeButton}
        />
      }
      actions={[save]}
      footer={<Button isWide label={t('common.save')} isBusy={save.isRunning} onPress={save.run} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('printing.form.name')}
        placeholder={t('printing.form.namePlaceholder')}
      />
      <FormTextField
        control={control}
        name="host"
        label={t('printing.form.host')}
        hint={t('printing.form.hostHint')}
        placeholder={t('printing.form.hostPlaceholder')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="port"
        label={t('printing.form.port')}
        inputMode="numeric"
      />
      <ChoiceField
        label={t('printing.form.labelSize')}
        options={LABEL_SIZES.map((value) => ({ value, label: t(`printing.labelSize.${value}`) }))}
        value={labelSize.value}
        onChange={labelSize.onChange}
      />
      <ChoiceField
        label={t('printing.form.dpi')}
        hint={t('printing.form.dpiHint')}
        options={RESOLUTIONS.map((value) => ({
          value: String(value),
          label: t('printing.resolution', { dpi: value }),
        }))}
        value={String(dpi.value)}
        onChange={(value) => dpi.onChange(Number(value))}
      />
      {dialog}
      {printer && isRemoving && (
        <ConfirmDialog
          title={t('printing.printer.removeTitle', { name: printer.name })}
          message={t('printing.printer.removeMessage')}
          confirmLabel={t('printing.printer.confirmRemove')}
          isDestructive
          onConfirm={() =>
            deletePrinter(workspace, printer.id).then(allowLeaving).then(navigation.goBack)
          }
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Screen>
  );
}
