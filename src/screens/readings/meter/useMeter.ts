import { useEffect, useState, useSyncExternalStore } from 'react';

import { usePermission } from '../../../components/permissions/usePermission';
import type { MeterState } from '../../../services/meter/MeterLink';
import { useServices } from '../../../store/hooks';

type BluetoothStatus = 'unknown' | 'denied' | 'off' | 'on';

export function useMeterState(): MeterState {
  const { meterLink } = useServices();
  return useSyncExternalStore(meterLink.watchState, meterLink.getState);
}

export function useBluetoothStatus(options?: Parameters<typeof usePermission>[1]): BluetoothStatus {
  const { meterLink } = useServices();
  const { status: permission } = usePermission(meterLink, options);
  const [power, setPower] = useState<BluetoothStatus>('unknown');
  useEffect(() => {
    if (permission !== 'granted') return undefined;
    return meterLink.watchPower((isOn) => setPower(isOn ? 'on' : 'off'));
  }, [meterLink, permission]);
  return permission === 'denied' ? 'denied' : power;
}
