import { MAX_MAGNITUDE } from '../../constants/limits';
import { formatDecimal } from '../numbers';
import type { Measurement } from '../readings/parameters';

export const STABLE_VALUE_COUNT = 3;
const MAX_SPAN_PERCENT = 1;

export interface MeterValue extends Measurement {
  /** The position of the meter's last digit. */
  fractionDigits: number;
}

export interface MeterChannel extends Omit<MeterValue, 'value'> {
  /** Up to three consecutive values, oldest first. */
  values: number[];
}

/** A channel that `meterValues` omits is unchanged. NaN or an oversized value empties its channel. */
export function appendValues(
  channels: readonly MeterChannel[],
  meterValues: readonly MeterValue[],
): MeterChannel[] {
  const channelsByParameter = new Map(channels.map((channel) => [channel.parameter, channel]));
  for (const { value, ...channel } of meterValues) {
    const previousValues = channelsByParameter.get(channel.parameter)?.values ?? [];
    const values =
      Math.abs(value) <= MAX_MAGNITUDE
        ? [...previousValues, Number(value.toFixed(channel.fractionDigits))]
        : [];
    channelsByParameter.set(channel.parameter, {
      ...channel,
      values: values.slice(-STABLE_VALUE_COUNT),
    });
  }
  return [...channelsByParameter.values()];
}

/** True for three values within 1% of each other, or within one step of the last digit. */
export function isChannelStable({ values, fractionDigits }: MeterChannel): boolean {
  if (values.length < STABLE_VALUE_COUNT) return false;
  const stepCounts = values.map((value) => Math.round(value * 10 ** fractionDigits));
  const span = Math.max(...stepCounts) - Math.min(...stepCounts);
  return span <= 1 || span * 100 <= Math.min(...stepCounts.map(Math.abs)) * MAX_SPAN_PERCENT;
}

export function formatChannelValues({ values, fractionDigits }: MeterChannel): string[] {
  return values.map((value) => formatDecimal(value, fractionDigits));
}
