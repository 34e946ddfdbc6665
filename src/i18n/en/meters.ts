export const meters = {
  title: 'Read meter',
  bar: {
    none: 'No meter connected',
    off: 'Bluetooth is off',
    denied: 'Bluetooth is not allowed. Type readings instead.',
  },
  status: {
    connecting: 'Connecting',
    live: 'Live',
    silent: 'No data',
    held: 'HOLD is on',
    lost: 'Connection lost',
  },
  advice: {
    silent: 'The meter stopped sending. Check that it is on and close by.',
    held: 'A held value cannot be saved. Press HOLD on the meter to release it.',
  },
  stable: 'Stable',
  settling: 'Settling',
  waiting: 'Waiting for the first value',
  lastValues: 'Last three values: {{values}}',
  capture: 'Capture',
  captureAll: 'Capture all {{count}}',
  captureHint:
    'Capture turns on when three values in a row are within 1%. Check the value against the meter’s display, if it has one.',
  disconnect: 'Disconnect meter',
  connecting: 'Connecting to {{name}}',
  connectingMessage: 'Keep the meter on and close to the phone.',
  lostMessage: '{{name}} disconnected. Only the values that you captured are saved.',
  nearby: 'Nearby meters',
  scanStopped: 'The search stopped',
  searching: 'Looking for meters',
  searchingMessage: 'Turn the meter on, and close any other app that uses it.',
  supported:
    'Works with Vernier Go Direct, Yinmik BLE-C600 and BLE-YC01. Type the readings of any other meter.',
  lastUsed: 'Last used',
  connect: 'Connect to {{name}}',
  signal: { strong: 'Strong signal', fair: 'Fair signal', weak: 'Weak signal' },
  signalLevel: '{{level}} dBm',
  typeReading: 'Type a reading',
  offMessage: 'Turn Bluetooth on in the phone’s settings, and nearby meters appear here.',
  deniedTitle: 'Bluetooth access is off',
  deniedMessage:
    'To read a meter, allow Bluetooth in settings. On Android, allow Nearby devices and precise location. You can still type readings.',
  errors: {
    meter_scan_failed: 'Turn Bluetooth off and on, then try again.',
    meter_scan_location_off:
      'Android finds meters only while location is on. Turn it on and try again.',
    meter_unreachable:
      '{{name}} did not answer. Check that it is on, close by and not connected to another app.',
    meter_unstable:
      'Nothing was saved, because the value is not stable. Wait for three more values.',
  },
};
