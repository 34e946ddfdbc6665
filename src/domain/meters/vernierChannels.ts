import { strFromU8 } from 'fflate';

import { PARAMETERS } from '../readings/parameters';
import { cleanText } from '../text';
import type { MeterValue } from './channels';
import { createDataView } from './vernierFrames';

const CUSTOM_FRACTION_DIGITS = 2;

/** Patterns for `<name> <unit>`. `Potential mV` is absent: on a pH electrode it is not ORP. */
const PARAMETER_PATTERNS = [
  ['ph', /^pH( pH)?$/i],
  ['conductance', /^Conductivity [µμu]S\/cm$/i],
  ['temperature', /^Temperature [°º]?C$/i],
  ['dissolved_oxygen', /^(DO|.*Oxygen)( Concentration)? mg\/L$/i],
  ['oxygen_saturation', /^(DO|.*Oxygen) Saturation %$/i],
  ['orp', /^ORP mV$/i],
] as const;

export interface VernierChannel {
  channelNumber: number;
  /** The channels that cannot run together with this one. */
  exclusionMask: number;
  isCustom: boolean;
  format: Omit<MeterValue, 'value'>;
}

function decodePaddedText(bytes: Uint8Array): string {
  return cleanText(strFromU8(bytes).split('\0')[0]!);
}

/** Decodes the payload of a channel information reply. Returns null for an empty channel. */
export function decodeVernierChannel(
  payload: Uint8Array,
  meterName: string,
): VernierChannel | null {
  const view = createDataView(payload);
  const reportedName = decodePaddedText(payload.subarray(8, 68));
  if (view.getUint32(2, true) === 0 || !reportedName) return null;
  const name =
    meterName.startsWith('GDX-ORP') && reportedName === 'Potential' ? 'ORP' : reportedName;
  const unit = decodePaddedText(payload.subarray(68, 100));
  const [parameter] =
    PARAMETER_PATTERNS.find(([, pattern]) => pattern.test(`${name} ${unit}`.trim())) ?? [];
  const definition = parameter && PARAMETERS[parameter];
  return {
    channelNumber: view.getUint8(0),
    exclusionMask: view.getUint32(144, true),
    isCustom: !parameter,
    format: {
      parameter: parameter ?? name,
      unit: definition?.unit ?? unit,
      fractionDigits: definition?.fractionDigits ?? CUSTOM_FRACTION_DIGITS,
    },
  };
}

function hasChannel(mask: number, { channelNumber }: VernierChannel): boolean {
  return ((mask >>> channelNumber) & 1) === 1;
}

function areCompatible(left: VernierChannel, right: VernierChannel): boolean {
  return (
    left.format.parameter !== right.format.parameter &&
    !hasChannel(left.exclusionMask, right) &&
    !hasChannel(right.exclusionMask, left)
  );
}

/** Selects the default channels, then each standard parameter that can run beside them. */
export function selectVernierChannels(
  channels: readonly VernierChannel[],
  defaultMask: number,
): VernierChannel[] {
  const selection: VernierChannel[] = [];
  for (const candidate of [
    ...channels.filter((channel) => hasChannel(defaultMask, channel)),
    ...channels.filter((channel) => !channel.isCustom),
  ]) {
    if (selection.every((channel) => areCompatible(channel, candidate))) selection.push(candidate);
  }
  return selection;
}
