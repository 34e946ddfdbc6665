import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../buttons/IconButton';
import { AppText } from '../text/AppText';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** The buttons docked at the bottom, in a row. */
  footer?: ReactNode;
  /** True when `children` include a list that scrolls by itself. */
  hasOwnScrolling?: boolean;
}

export function Sheet({
  title,
  onClose,
  children,
  footer,
  hasOwnScrolling,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay alignment="flex-end" onClose={onClose}>
      <View
        className="w-full max-w-column shrink rounded-t-tile bg-white"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        <View className="flex-row items-center gap-3 py-3 pl-gutter pr-4">
          <AppText variant="heading" role="heading" className="flex-1" numberOfLines={3}>
            {title}
          </AppText>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        {hasOwnScrolling ? (
          <View className="shrink gap-2 px-gutter">{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-gutter pb-1"
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View className="flex-row gap-2.5 px-gutter pt-3">{footer}</View> : null}
      </View>
    </Overlay>
  );
}
