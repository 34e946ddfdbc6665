import Package from 'lucide-react-native/icons/package';

import type { Flow } from '../../components/navigation/types';
import type { ScannedSeal } from '../../domain/custody/qrCodes';
import type { Cooler } from '../../domain/records';
import { FIELD_ROLES } from '../../domain/roles';
import { CoolerScreen } from './CoolerScreen';
import { EditCoolerScreen } from './editor/EditCoolerScreen';
import { NewCoolerScreen } from './editor/NewCoolerScreen';
import { CoolersScreen } from './list/CoolersScreen';
import { ScanBottlesScreen } from './packing/ScanBottlesScreen';
import { SelectBottlesScreen } from './packing/SelectBottlesScreen';

export type CoolersParams = {
  /** `seal` is the scan that opened the screen, which a receipt does not ask for again. */
  Cooler: { coolerId: string; seal?: ScannedSeal };
  NewCooler: { projectId?: string };
  EditCooler: { cooler: Cooler };
  ScanBottles: { coolerId: string };
  SelectBottles: { coolerId: string };
};

export const coolersFlow: Flow<CoolersParams> = {
  screens: {
    Cooler: CoolerScreen,
    NewCooler: NewCoolerScreen,
    EditCooler: EditCoolerScreen,
    ScanBottles: ScanBottlesScreen,
    SelectBottles: SelectBottlesScreen,
  },
  tabs: [{ name: 'Coolers', icon: Package, roles: FIELD_ROLES, component: CoolersScreen }],
};
