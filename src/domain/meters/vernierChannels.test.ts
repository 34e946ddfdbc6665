import { decodeVernierChannel, selectVernierChannels } from './vernierChannels';

function decodeChannel(
  name: string,
  unit: string,
  { channelNumber = 1, exclusionMask = 0, meterName = 'GDX-EA 1' } = {},
) {
  const payload = Buffer.alloc(148);
  payload.set([channelNumber, 0, 1]);
  payload.write(name, 8);
  payload.write(unit, 68);
  payload.writeUInt32LE(exclusionMask, 144);
  return decodeVernierChannel(payload, meterName)!;
}

test.each([
  ['pH', '', 'ph', 'pH'],
  ['Conductivity', 'μS/cm', 'conductance', 'µS/cm'],
  ['Conductivity 0% ATC', 'µS/cm', 'Conductivity 0% ATC', 'µS/cm'],
  ['Temperature', '°C', 'temperature', '°C'],
  ['Temperature', '°F', 'Temperature', '°F'],
  ['DO Concentration', 'mg/L', 'dissolved_oxygen', 'mg/L'],
  ['DO Salinity', 'mg/L', 'DO Salinity', 'mg/L'],
  ['Potential', 'mV', 'Potential', 'mV'],
])('the channel %s in "%s" is stored as %s', (name, reportedUnit, parameter, unit) => {
  expect(decodeChannel(name, reportedUnit).format).toMatchObject({ parameter, unit });
});

test('the potential of an ORP probe is stored as ORP', () => {
  expect(decodeChannel('Potential', 'mV', { meterName: 'GDX-ORP 1' }).format.parameter).toBe('orp');
});

test('a channel without a sensor is skipped', () => {
  expect(decodeVernierChannel(new Uint8Array(148), 'GDX-EA 1')).toBeNull();
});

test('the selection holds the default channel and the standard ones that it allows', () => {
  const channels = [
    decodeChannel('pH', 'pH', { channelNumber: 0 }),
    decodeChannel('Potential', 'mV', { channelNumber: 1, exclusionMask: 0b1 }),
    decodeChannel('Temperature', '°C', { channelNumber: 2 }),
    decodeChannel('Pressure', 'kPa', { channelNumber: 3 }),
  ];
  expect(selectVernierChannels(channels, 0b10)).toEqual([channels[1], channels[2]]);
});
