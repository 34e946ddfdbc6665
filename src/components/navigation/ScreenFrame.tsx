import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignedInContext } from '../../store/hooks';
import { ErrorNotice, type FailureSource } from '../feedback/ErrorNotice';
import { SyncBanner } from '../feedback/SyncBanner';
import { useIsTab } from './useIsTab';

export interface ScreenFrameProps {
  header?: ReactNode;
  /** The buttons docked at the bottom, in a row. */
  footer?: ReactNode;
  /** An `AddButton`, which floats over the content. */
  floatingButton?: ReactNode;
  /** The failures of these actions show above the footer, where scrolling cannot hide them. */
  actions?: FailureSource[];
  hidesSyncBanner?: boolean;
  children?: ReactNode;
}

/** Safe areas, the sync banner, the column and the docked footer, around content that fills it. */
export function ScreenFrame({
  header,
  footer,
  floatingButton,
  actions = [],
  hidesSyncBanner,
  children,
}: ScreenFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isTab = useIsTab();
  const isSignedIn = use(SignedInContext) !== null;
  const failedAction = actions.find((action) => action.error);
  return (
    <View
      className="flex-1 bg-white"
      style={{ paddingTop: insets.top + 8, paddingBottom: isTab ? 0 : insets.bottom }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="w-full max-w-column flex-1 self-center">
          {isSignedIn && !hidesSyncBanner && <SyncBanner showsProgress={isTab} />}
          {header}
          <View className="flex-1">
            {children}
            {floatingButton ? (
              <View className="absolute bottom-5 right-gutter">{floatingButton}</View>
            ) : null}
          </View>
          {failedAction && (
            <View className={`border-t border-line px-gutter ${footer ? 'pt-3' : 'py-3'}`}>
              <ErrorNotice source={failedAction} />
            </View>
          )}
          {footer ? (
            <View
              className={`flex-row gap-2.5 px-gutter py-3 ${isTab || failedAction ? '' : 'border-t border-line'}`}
            >
              {footer}
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
