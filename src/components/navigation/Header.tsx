import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { AppText } from '../text/AppText';
import { useAppNavigation } from './useAppNavigation';
import { useBackOverride } from './useBackOverride';

interface HeaderProps {
  title: string;
  /** Text, or nested `AppText` elements. */
  subtitle?: ReactNode;
  /** One `IconButton`. */
  action?: ReactNode;
  /** Replaces leaving the screen, such as to return to its previous step. */
  onBack?(): void;
}

export function Header({ title, subtitle, action, onBack }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  useBackOverride(onBack);
  return (
    <View className="min-h-header flex-row items-center gap-2 px-4 py-1">
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View className="flex-1">
        <AppText
          variant="heading"
          role="heading"
          className="text-center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted" className="text-center" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View className="w-target">{action}</View>
    </View>
  );
}
