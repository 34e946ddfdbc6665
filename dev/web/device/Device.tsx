import { type ReactNode, useEffect, useState } from 'react';

import { App } from '../../../src/App';
import { AppText } from '../../../src/components/text/AppText';
import { findDeviceId } from '../addresses';
import { createPreviewServices, type PreviewServices } from '../services/createPreviewServices';
import { connectPanel } from './connectPanel';
import { signInDemoUser } from './signInDemoUser';

/** After a reload, the previous page holds the lock for a moment. */
const LOCK_NOTICE_DELAY_MS = 1000;

let pendingServices: Promise<PreviewServices> | undefined;

/** Only one page at a time can open an origin's SQLite files. The lock ends with the page. */
async function acquireDeviceLock(onWait: () => void): Promise<void> {
  const timer = setTimeout(onWait, LOCK_NOTICE_DELAY_MS);
  await new Promise((resolve) => {
    void navigator.locks.request('device', (lock) => new Promise(() => resolve(lock)));
  });
  clearTimeout(timer);
}

async function startDevice(showStatus: (text: string) => void): Promise<PreviewServices> {
  const services = createPreviewServices();
  globalThis.previewServices = services;
  await acquireDeviceLock(() =>
    showStatus('This phone is open in another tab. Close that tab to continue here.'),
  );
  const deviceId = findDeviceId(location.origin);
  let loginError: string | null = null;
  if (deviceId && deviceId !== 'spare') {
    showStatus('Signing in…');
    loginError = await signInDemoUser(services, deviceId).then(
      () => null,
      (error: Error) => error.message,
    );
  }
  if (deviceId && parent !== window) connectPanel(services, loginError);
  return services;
}

export function Device(): ReactNode {
  const [services, setServices] = useState<PreviewServices | null>(null);
  const [statusText, setStatusText] = useState('');
  // Fast Refresh runs effects again, and a second start would wait for this page's own lock.
  useEffect(() => {
    pendingServices ??= startDevice(setStatusText);
    void pendingServices.then(setServices);
  }, []);
  if (services) return <App services={services} />;
  return (
    <AppText role="status" color="muted" className="m-auto p-gutter text-center">
      {statusText}
    </AppText>
  );
}
