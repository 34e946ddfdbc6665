import type { LucideIcon } from 'lucide-react-native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Handshake from 'lucide-react-native/icons/handshake';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { type CoolerOverview, findOfferTicket } from '../../../domain/coolers/overview';
import type { ScannedSeal } from '../../../domain/custody/qrCodes';
import { useAccount } from '../../../store/hooks';

interface NextAction {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

/** Returns what the signed-in user can do with a cooler that they are not packing. */
export function useNextAction(overview: CoolerOverview, seal?: ScannedSeal): NextAction | null {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const account = useAccount();
  const { id: coolerId, cooler, recipientName } = overview;
  const ticket = findOfferTicket(overview);
  if (cooler.status === 'received') return null;
  if (account.role === 'lab') {
    return {
      icon: FlaskConical,
      label: t('lab.receive'),
      onPress: () => navigate('ReceiveCooler', { coolerId, seal }),
    };
  }
  if (ticket?.offer.toUserId === account.id) {
    return {
      icon: Handshake,
      label: t('custody.handOver.accept'),
      onPress: () => navigate('AcceptCooler', { ticket }),
    };
  }
  if (cooler.custodianId !== account.id) return null;
  return ticket
    ? {
        icon: QrCode,
        label: t('custody.handOver.show'),
        onPress: () => navigate('Offer', { ticket, recipientName }),
      }
    : {
        icon: Handshake,
        label: t('custody.handOver.title'),
        onPress: () => navigate('HandOver', { coolerId }),
      };
}
