import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../../../components/buttons/IconButton';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';

interface DeleteButtonProps {
  label: string;
  title: string;
  message: string;
  onDelete(): Promise<void>;
}

/** An editor's header button. It asks first, and goes back after `onDelete`. */
export function DeleteButton({ label, onDelete, ...dialogProps }: DeleteButtonProps): ReactNode {
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label={label} color="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          {...dialogProps}
          confirmLabel={label}
          isDestructive
          onConfirm={() => onDelete().then(navigation.goBack)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
