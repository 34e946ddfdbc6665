import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../sheets/ConfirmDialog';
import { useAppNavigation } from './useAppNavigation';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  dialog: ReactNode;
  /** Call it after a save, before leaving the screen. */
  allowLeaving(): void;
}

/** Asks before the back button, a swipe or Android's back discards unsaved edits. */
export function useDiscardGuard(hasUnsavedEdits: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });
  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
    dialog: blockedAction && (
      <ConfirmDialog
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
