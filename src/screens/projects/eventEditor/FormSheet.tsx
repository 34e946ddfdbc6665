import { type ReactNode, useState } from 'react';

import { DiscardDialog } from '../../../components/sheets/DiscardDialog';
import { Sheet } from '../../../components/sheets/Sheet';

interface FormSheetProps {
  title: string;
  footer: ReactNode;
  hasUnsavedEdits: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A sheet that asks before closing discards its edits. */
export function FormSheet({
  hasUnsavedEdits,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet {...sheetProps} onClose={hasUnsavedEdits ? () => setIsConfirming(true) : onClose}>
      {children}
      {isConfirming && <DiscardDialog onConfirm={onClose} onClose={() => setIsConfirming(false)} />}
    </Sheet>
  );
}
