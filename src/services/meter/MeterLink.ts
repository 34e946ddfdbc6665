import type { MeterChannel } from '../../domain/meters/channels';
import type { Measurement } from '../../domain/readings/parameters';
import type { Unsubscribe } from '../Unsubscribe';
import type { Advertisement, BleRadio } from './BleRadio';

export type Meter = Pick<Advertisement, 'deviceId' | 'name'>;

export interface MeterState {
  /** `lost` follows a disconnection that the user did not request. */
  status: 'disconnected' | 'connecting' | 'live' | 'silent' | 'held' | 'lost';
  meter: Meter | null;
  /** Their values are empty unless `status` is `live`. */
  channels: MeterChannel[];
}

export interface CapturedValue extends Measurement {
  meterId: string;
}

/** The phone's one meter connection. It outlives screens. */
export interface MeterLink extends Omit<BleRadio, 'scanDevices' | 'connectDevice'> {
  /** Reports supported meters only. */
  scanMeters: BleRadio['scanDevices'];
  /** Replaces the current connection. */
  connectMeter(meter: Meter): Promise<void>;
  disconnectMeter(): void;
  getState(): MeterState;
  watchState(listener: () => void): Unsubscribe;
  /** Returns the last value of each stable channel in `parameters`, and empties those channels. */
  captureValues(parameters: readonly string[]): CapturedValue[];
}

export function isMeterConnected({ status }: MeterState): boolean {
  return status === 'live' || status === 'silent' || status === 'held';
}
