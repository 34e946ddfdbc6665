import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { Row } from '../../../components/cards/Row';
import type { Bottle } from '../../../domain/custody/contents';

interface BottleRowProps {
  bottle: Bottle;
  action: 'undo' | 'takeOut';
  leading?: ReactNode;
  onUnpack(codes: string[]): void;
}

export function BottleRow({
  bottle: { code, sample },
  action,
  leading,
  onUnpack,
}: BottleRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      title={code}
      isCode
      detail={sample?.analyses.join(', ') ?? t('coolers.packing.byCodeOnly')}
      leading={leading}
      trailing={
        <Button
          variant="link"
          label={t(`coolers.packing.${action}`)}
          accessibilityLabel={t(`coolers.packing.${action}Code`, { code })}
          onPress={() => onUnpack([code])}
        />
      }
    />
  );
}
