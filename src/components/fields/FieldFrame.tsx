import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
}: FieldProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <AppText variant="label">{isOptional ? t('common.optional', { label }) : label}</AppText>
      {children}
      {error ? (
        <AppText variant="detail" color="danger" role="alert">
          {error}
        </AppText>
      ) : hint ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
