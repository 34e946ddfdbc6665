import type { ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldScrollerContext } from '../scrolling/focusedField';

interface OverlayProps {
  alignment: 'center' | 'flex-end';
  onClose(): void;
  children: ReactNode;
}

/** A scrim that is open while mounted. It has no animation, so one overlay can replace another. */
export function Overlay({ alignment, onClose, children }: OverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <View
          onAccessibilityEscape={onClose}
          className="flex-1 items-center"
          style={{ justifyContent: alignment, paddingTop: insets.top + 24 }}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0 bg-panel/60"
          />
          {/* A field in the overlay must not scroll the screen behind it. */}
          <FieldScrollerContext value={null}>{children}</FieldScrollerContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
