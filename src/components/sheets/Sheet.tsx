import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Notice } from '../feedback/Notice';
import { ContentScrollView } from '../scrolling/ContentScrollView';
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
  isFullHeight?: boolean;
  /** Asks before the close button, the scrim or Android's back calls `onClose`. */
  hasUnsavedEdits?: boolean;
}

/** Not a dialog: iOS can fail to dismiss a modal and its nested modal in one update. */
function DiscardPrompt(props: { onDiscard(): void; onCancel(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 gap-2.5">
      <Notice tone="danger" title={t('common.discardTitle')} message={t('common.discardMessage')} />
      <View className="flex-row gap-2.5">
        <Button variant="danger" label={t('common.discard')} onPress={props.onDiscard} />
        <Button label={t('common.keepEditing')} isWide onPress={props.onCancel} />
      </View>
    </View>
  );
}

export function Sheet({
  title,
  onClose,
  children,
  footer,
  hasOwnScrolling,
  isFullHeight,
  hasUnsavedEdits,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose(): void {
    if (!hasUnsavedEdits) return onClose();
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  const visibleFooter = isConfirming ? (
    <DiscardPrompt onDiscard={onClose} onCancel={() => setIsConfirming(false)} />
  ) : (
    footer
  );
  return (
    <Overlay alignment="flex-end" onClose={requestClose}>
      <View
        className={`w-full max-w-column shrink rounded-t-tile bg-white ${isFullHeight ? 'grow' : ''}`}
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        <View className="flex-row items-center gap-3 py-3 pl-gutter pr-4">
          <AppText
            variant="heading"
            role="heading"
            className="min-w-0 flex-1"
            numberOfLines={3}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
        </View>
        {hasOwnScrolling ? (
          <View className={`shrink gap-2 px-gutter ${isFullHeight ? 'grow' : ''}`}>{children}</View>
        ) : (
          <ContentScrollView contentContainerClassName="gap-3 px-gutter pb-1">
            {children}
          </ContentScrollView>
        )}
        {visibleFooter ? (
          <View className="flex-row gap-2.5 px-gutter pt-3">{visibleFooter}</View>
        ) : null}
      </View>
    </Overlay>
  );
}
