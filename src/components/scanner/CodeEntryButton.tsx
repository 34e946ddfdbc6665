import { useFocusEffect } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../store/useAsyncAction';
import { Button } from '../buttons/Button';
import { describeError } from '../feedback/describeError';
import { TextField } from '../fields/TextField';
import { Sheet } from '../sheets/Sheet';

interface CodeEntryProps {
  fieldLabel: string;
  /** Receives the code in upper case. The sheet shows a rejection and keeps the text. */
  onSubmit(code: string): unknown;
  /** An overlay of the screen. It renders inside the sheet while that is open, as iOS requires. */
  prompt?: ReactNode;
}

function CodeEntrySheet({
  fieldLabel,
  onSubmit,
  prompt,
  onClose,
}: CodeEntryProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const code = text.replace(/\s/g, '').toUpperCase();
  const submit = useAsyncAction(async () => {
    await onSubmit(code);
    onClose();
  });
  return (
    <Sheet
      title={t('custody.scanner.typeCode')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.continue')}
          isWide
          isDisabled={code === ''}
          isBusy={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <TextField
        label={fieldLabel}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => submit.run()}
        error={submit.error ? describeError(submit.error) : undefined}
      />
      {prompt}
    </Sheet>
  );
}

/** The alternative to scanning, for a label that is wet or torn. */
export function CodeEntryButton(props: CodeEntryProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // The camera runs behind the sheet, so a scan can open another screen under it.
  useFocusEffect(useCallback(() => () => setIsOpen(false), []));
  return (
    <>
      <Button
        variant="secondary"
        icon={Keyboard}
        label={t('custody.scanner.typeCode')}
        isWide
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <CodeEntrySheet {...props} onClose={() => setIsOpen(false)} /> : props.prompt}
    </>
  );
}
