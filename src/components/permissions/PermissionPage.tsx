import { StatusBar } from 'expo-status-bar';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../store/hooks';
import { Button } from '../buttons/Button';
import { Illustration } from '../feedback/Illustration';
import { AppText } from '../text/AppText';

interface PermissionPageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** What still works without the permission. */
  fallback?: { label: string; onPress(): void };
  onClose(): void;
}

/** Covers the screen while mounted. */
export function PermissionPage({
  icon,
  title,
  message,
  fallback,
  onClose,
}: PermissionPageProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const insets = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      <View
        className="flex-1 bg-panel"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <ScrollView contentContainerClassName="w-full max-w-column grow gap-3 self-center p-gutter">
          <View className="grow justify-center gap-3 px-2 pb-4">
            <Illustration icon={icon} />
            <AppText variant="title" color="white" role="heading" className="mt-4 text-center">
              {title}
            </AppText>
            <AppText color="line" className="text-center">
              {message}
            </AppText>
          </View>
          <Button variant="active" label={t('common.openSettings')} onPress={system.openSettings} />
          {fallback && <Button variant="secondary" {...fallback} />}
          <Button variant="secondary" label={t('common.notNow')} onPress={onClose} />
        </ScrollView>
      </View>
    </Modal>
  );
}
