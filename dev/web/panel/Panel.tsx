import './panel.css';

import type { ReactNode } from 'react';

import { BrandMark } from '../../../src/components/brand/BrandMark';
import tokens from '../../../src/constants/tokens.json';
import { t } from '../../../src/i18n';
import { DEMO_NAMES } from '../../logins/demoLogins';
import { TEST_PIN } from '../../logins/signIn';
import { DEVICE_IDS, getDeviceOrigin } from '../addresses';
import { CodesSection } from './CodesSection';
import { InboxSection, PrintDialogSection } from './DocumentSections';
import { SettingsSections } from './SettingsSections';
import { useDevices } from './useDevices';

const TOKEN_VARIABLES = Object.fromEntries(
  Object.entries({ ...tokens.colors, ...tokens.fonts }).map(([name, value]) => [
    `--${name}`,
    value,
  ]),
);

export function Panel(): ReactNode {
  const { selectedId, openIds, reports, selectDevice, postMessage, restartApp } = useDevices();
  const report = reports[selectedId];
  return (
    <div className="panel" style={TOKEN_VARIABLES}>
      <div className="panel-phone">
        {openIds.map((deviceId) => (
          <iframe
            key={deviceId}
            id={deviceId}
            title={`Phone: ${deviceId}`}
            src={`${getDeviceOrigin(deviceId)}/?app`}
            inert={deviceId !== selectedId}
          />
        ))}
      </div>
      <aside aria-label="Preview controls">
        <header>
          <BrandMark size={44} />
          <div className="panel-title">
            <h1>Vialtrail preview</h1>
            <p>
              Each person has a phone of their own. Every PIN is <code>{TEST_PIN}</code>.
            </p>
          </div>
          <button onClick={restartApp}>Restart app</button>
        </header>
        <nav aria-label="Phones">
          {DEVICE_IDS.map((deviceId) => (
            <button
              key={deviceId}
              aria-pressed={deviceId === selectedId}
              onClick={() => selectDevice(deviceId)}
            >
              {deviceId === 'spare' ? 'Spare phone' : t(`terms.role.${deviceId}`)}
              <small>{deviceId === 'spare' ? 'Sign in yourself' : DEMO_NAMES[deviceId]}</small>
            </button>
          ))}
        </nav>
        {report?.loginError && <p role="alert">The test login failed: {report.loginError}</p>}
        <div className="panel-columns">
          <div>
            {report && (
              <SettingsSections
                key={selectedId}
                report={report}
                onChange={(changes) => postMessage({ type: 'settings', changes })}
              />
            )}
            <PrintDialogSection documents={report?.documents ?? []} />
          </div>
          <div>
            <InboxSection />
            <CodesSection
              codes={Object.values(reports).flatMap(({ codes }) => codes)}
              isScanning={report?.isScanning ?? false}
              onScan={(text) => postMessage({ type: 'scan', text })}
            />
          </div>
        </div>
      </aside>
    </div>
  );
}
