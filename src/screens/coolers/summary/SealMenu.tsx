import LockOpen from 'lucide-react-native/icons/lock-open';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openCooler } from '../../../commands/coolers/openCooler';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { usePositionGate } from '../../../components/position/usePositionGate';
import { MenuButton } from '../../../components/sheets/MenuSheet';
import { ReasonSheet } from '../../../components/sheets/ReasonSheet';
import type { CoolerOverview } from '../../../domain/coolers/overview';
import { useWorkspace } from '../../../store/hooks';

const REASON_KEYS = ['reasonIce', 'reasonBottle', 'reasonDamaged'] as const;

export function SealMenu({ overview }: { overview: CoolerOverview }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const workspace = useWorkspace();
  const gate = usePositionGate({ promptsOnFocus: false });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id: coolerId, cooler, pendingOffer } = overview;

  // The position prompt comes first, because it cannot be shown beside the sheet.
  async function startOpening(): Promise<void> {
    setIsSheetOpen((await gate.acquireStamp()) !== null);
  }

  return (
    <>
      <MenuButton
        title={cooler.name}
        items={[
          {
            icon: Printer,
            label: t('printing.printSeal'),
            onPress: () => navigate('PrintSeal', { coolerId }),
          },
          pendingOffer === null && {
            icon: LockOpen,
            label: t('coolers.seal.open'),
            isDestructive: true,
            onPress: startOpening,
          },
        ]}
      />
      {gate.prompt}
      {isSheetOpen && (
        <ReasonSheet
          title={t('coolers.seal.openTitle')}
          message={t('coolers.seal.openMessage', { sealCode: cooler.sealCode })}
          suggestions={REASON_KEYS.map((key) => t(`coolers.seal.${key}`))}
          confirmLabel={t('coolers.seal.open')}
          isDestructive
          onSubmit={(reason) =>
            openCooler(workspace, { coolerId, reason, position: gate.readStamp() })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
