import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorText } from '../feedback/ErrorText';
import { AppText } from '../text/AppText';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

export function getControlClasses(error: string | undefined, isFocused = false): string {
  const borderClass = isFocused ? 'border-brand' : 'border-outline';
  return `min-h-control flex-row items-center gap-2 rounded-tile border bg-field px-4 ${error ? 'border-danger' : borderClass}`;
}

export function FieldFrame({
  label,
  isOptional,
  hint,
  error,
  children,
  ref,
}: FieldProps & { children: ReactNode; ref?: Ref<View> }): ReactNode {
  const { t } = useTranslation();
  return (
    <View ref={ref} className="gap-1.5">
      <AppText variant="label">{isOptional ? t('common.optional', { label }) : label}</AppText>
      {children}
      {error ? (
        <ErrorText text={error} />
      ) : hint ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
