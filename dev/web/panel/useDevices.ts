import { useEffect, useState } from 'react';

import { DEVICE_IDS, type DeviceId, findDeviceId, getDeviceOrigin } from '../addresses';
import type { DeviceReport, PanelMessage } from '../messages';

interface Devices {
  selectedId: DeviceId;
  /** A device keeps running while another is selected. */
  openIds: DeviceId[];
  reports: Partial<Record<DeviceId, DeviceReport>>;
  selectDevice(deviceId: DeviceId): void;
  /** Posts to the selected device. */
  postMessage(message: PanelMessage): void;
  restartApp(): void;
}

/** Each open device needs an iframe whose `id` is the device's. */
export function useDevices(): Devices {
  const [selectedId, setSelectedId] = useState(
    () => DEVICE_IDS.find((deviceId) => location.hash === `#${deviceId}`) ?? 'tech',
  );
  const [openIds, setOpenIds] = useState([selectedId]);
  const [reports, setReports] = useState<Devices['reports']>({});
  const getFrame = (): HTMLIFrameElement => document.querySelector(`iframe#${selectedId}`)!;

  useEffect(() => {
    function handleMessage({ origin, data }: MessageEvent<DeviceReport>): void {
      const deviceId = findDeviceId(origin);
      if (deviceId && data.type === 'report')
        setReports((previous) => ({ ...previous, [deviceId]: data }));
    }
    addEventListener('message', handleMessage);
    return () => removeEventListener('message', handleMessage);
  }, []);

  return {
    selectedId,
    openIds,
    reports,
    selectDevice(deviceId) {
      history.replaceState(null, '', `#${deviceId}`);
      setSelectedId(deviceId);
      if (!openIds.includes(deviceId)) setOpenIds([...openIds, deviceId]);
    },
    postMessage: (message) =>
      getFrame().contentWindow?.postMessage(message, getDeviceOrigin(selectedId)),
    restartApp: () => getFrame().contentWindow?.location.replace(getFrame().src),
  };
}
