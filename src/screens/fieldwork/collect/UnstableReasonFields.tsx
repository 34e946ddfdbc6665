import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/feedback/Notice';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { TextField } from '../../../components/fields/TextField';

interface UnstableReasonFieldsProps {
  text: string;
  error?: string;
  onChange(text: string): void;
}

export function UnstableReasonFields({
  text,
  error,
  onChange,
}: UnstableReasonFieldsProps): ReactNode {
  const { t } = useTranslation();
  const suggestions = Object.values(
    t('fieldwork.collect.unstableReasons', { returnObjects: true }),
  );
  return (
    <>
      <Notice tone="warning" message={t('fieldwork.collect.unstableMessage')} />
      <ChoiceField
        label={t('common.suggestions')}
        options={suggestions.map((value) => ({ value, label: value }))}
        value={text}
        onChange={onChange}
      />
      <TextField
        label={t('fieldwork.collect.unstableLabel')}
        value={text}
        error={error}
        onChangeText={onChange}
      />
    </>
  );
}
