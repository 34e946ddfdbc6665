import type { ReactNode } from 'react';

import type { MeterDisplay } from '../../../test/fakes/meterFrames';
import type { DeviceReport, DeviceSettings } from '../messages';
import { Section } from './Section';

type ChoiceName = Exclude<keyof DeviceSettings, 'position' | 'meterDisplay'>;

const PERMISSION_LABELS = { granted: 'Allowed', denied: 'Denied' };
const CHOICE_LABELS: { [Name in ChoiceName]: Partial<Record<DeviceSettings[Name], string>> } = {
  connection: { online: 'Online', airplaneMode: 'Airplane mode' },
  gpsQuality: { good: 'Good, ±4 m', poor: 'Poor, ±120 m', none: 'No reception' },
  locationPermission: { ...PERMISSION_LABELS, approximate: 'Approximate only' },
  cameraPermission: PERMISSION_LABELS,
  bluetoothPermission: PERMISSION_LABELS,
  printerState: {
    ready: 'Ready',
    paperOut: 'Out of labels',
    refusing: 'Switched off',
    stalled: 'Not answering',
    silent: 'Reports no status',
  },
  meterState: {
    steady: 'Steady',
    drifting: 'Drifting',
    held: 'HOLD key (BLE-C600)',
    silent: 'Sends nothing',
    outOfRange: 'Out of range',
    radioOff: 'Bluetooth off',
  },
};
const DISPLAY_LABELS: [keyof MeterDisplay, string][] = [
  ['ph', 'pH'],
  ['conductance', 'µS/cm'],
  ['temperature', '°C'],
  ['orp', 'ORP, mV'],
];

interface SelectRowProps {
  label: string;
  value: string;
  /** The label of each value. */
  options: Partial<Record<string, string>>;
  onChange(value: string): void;
}

function SelectRow({ label, value, options, onChange }: SelectRowProps): ReactNode {
  return (
    <label className="panel-row">
      {label}
      <select aria-label={label} value={value} onChange={({ target }) => onChange(target.value)}>
        {Object.entries(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

interface SettingsSectionsProps {
  report: DeviceReport;
  onChange(changes: Partial<DeviceSettings>): void;
}

export function SettingsSections({
  report: { settings, locations },
  onChange,
}: SettingsSectionsProps): ReactNode {
  const { position, meterDisplay } = settings;
  const positionOptions = Object.fromEntries(
    locations.map((location) => [JSON.stringify(location.position), location.label]),
  );
  positionOptions[JSON.stringify(position)] ??= `${position.lat}, ${position.lon}`;

  const renderChoice = (name: ChoiceName, label: string): ReactNode => (
    <SelectRow
      label={label}
      value={settings[name]}
      options={CHOICE_LABELS[name]}
      onChange={(value) => onChange({ [name]: value })}
    />
  );

  return (
    <>
      <Section title="Signal and position">
        {renderChoice('connection', 'Connection')}
        {renderChoice('gpsQuality', 'GPS')}
        <SelectRow
          label="Stand at"
          value={JSON.stringify(position)}
          options={positionOptions}
          onChange={(value) => onChange({ position: JSON.parse(value) })}
        />
      </Section>
      <Section title="Permissions">
        {renderChoice('locationPermission', 'Location')}
        {renderChoice('cameraPermission', 'Camera')}
        {renderChoice('bluetoothPermission', 'Bluetooth')}
      </Section>
      <Section title="Printer and meter">
        {renderChoice('printerState', 'Printer')}
        {renderChoice('meterState', 'Meter')}
        <div className="panel-meter">
          {DISPLAY_LABELS.map(([name, label]) => (
            <label key={name}>
              {label}
              <input
                type="number"
                step="any"
                defaultValue={meterDisplay[name]}
                onChange={({ target }) =>
                  target.value &&
                  onChange({ meterDisplay: { ...meterDisplay, [name]: target.valueAsNumber } })
                }
              />
            </label>
          ))}
        </div>
      </Section>
    </>
  );
}
