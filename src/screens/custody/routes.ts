import ScanLine from 'lucide-react-native/icons/scan-line';

import type { Flow } from '../../components/navigation/types';
import type { CustodySubject } from '../../database/coolerRecords';
import type { OfferTicket, ScannedSeal } from '../../domain/custody/qrCodes';
import type { Cooler } from '../../domain/records';
import { AcceptCoolerScreen } from './handOver/AcceptCoolerScreen';
import { HandOverScreen } from './handOver/HandOverScreen';
import { OfferScreen } from './handOver/OfferScreen';
import { SamePhoneScreen } from './handOver/SamePhoneScreen';
import { ShipCoolerScreen } from './handOver/ShipCoolerScreen';
import { CustodyScreen } from './record/CustodyScreen';
import { ScanCodeScreen, ScanTabScreen } from './scan/ScanScreen';

export type CustodyParams = {
  /** `seal` is the scan that opened the screen, which is compared with the record. */
  Custody: CustodySubject & { seal?: ScannedSeal };
  ScanCode: undefined;
  HandOver: { coolerId: string };
  Offer: { ticket: OfferTicket; recipientName: string };
  SamePhone: { ticket: OfferTicket };
  AcceptCooler: { ticket: OfferTicket; seal?: ScannedSeal };
  ShipCooler: { cooler: Cooler; labName: string };
};

export const custodyFlow: Flow<CustodyParams> = {
  screens: {
    Custody: CustodyScreen,
    ScanCode: ScanCodeScreen,
    HandOver: HandOverScreen,
    Offer: OfferScreen,
    SamePhone: SamePhoneScreen,
    AcceptCooler: AcceptCoolerScreen,
    ShipCooler: ShipCoolerScreen,
  },
  tabs: [
    { name: 'Scan', icon: ScanLine, roles: ['tech', 'courier', 'lab'], component: ScanTabScreen },
  ],
};
