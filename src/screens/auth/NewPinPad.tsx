import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinPad } from '../../components/fields/PinPad';
import { AppError } from '../../domain/AppError';

/** Asks for a new PIN twice, and calls `onSubmit` when both entries match. */
export function NewPinPad({ onSubmit }: { onSubmit(pin: string): Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);

  async function submitEntry(pin: string): Promise<unknown> {
    if (firstEntry === null) return setFirstEntry(pin);
    if (firstEntry === pin) return onSubmit(pin);
    setFirstEntry(null);
    throw new AppError('pin_mismatch', 'The second entry differs from the first.');
  }

  return (
    <PinPad
      title={t(firstEntry === null ? 'auth.newPinTitle' : 'auth.repeatPinTitle')}
      message={t(firstEntry === null ? 'auth.newPinMessage' : 'auth.repeatPinMessage')}
      onSubmit={submitEntry}
    />
  );
}
