import House from 'lucide-react-native/icons/house';

import type { Flow } from '../../components/navigation/types';
import type { OfferTicket, ScannedSeal } from '../../domain/custody/qrCodes';
import { CourierHomeScreen } from './CourierHomeScreen';
import { LabHomeScreen } from './LabHomeScreen';
import { ReceiveCoolerScreen } from './ReceiveCoolerScreen';

export type LabParams = {
  ReceiveCooler: { coolerId: string; seal?: ScannedSeal; ticket?: OfferTicket };
};

export const labFlow: Flow<LabParams> = {
  screens: { ReceiveCooler: ReceiveCoolerScreen },
  tabs: [
    { name: 'Home', icon: House, roles: ['lab'], component: LabHomeScreen },
    { name: 'Home', icon: House, roles: ['courier'], component: CourierHomeScreen },
  ],
};
