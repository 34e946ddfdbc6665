import type { MeterValue } from '../../domain/meters/channels';
import type { Clock } from '../clock/Clock';
import type { BleConnection } from './BleRadio';
import type { Meter } from './MeterLink';

/** Faster values would agree with each other even while a probe drifts. */
export const MEASUREMENT_PERIOD_MS = 1000;

export interface DriverContext {
  meter: Meter;
  connection: BleConnection;
  clock: Clock;
  /** Aborts when the connection ends. */
  signal: AbortSignal;
  onValues(values: MeterValue[]): void;
  onHold(): void;
}

export interface MeterDriver {
  /** Matches the advertised name. */
  namePattern: RegExp;
  getMeterId(meter: Meter): string;
  startMeasuring(context: DriverContext): Promise<void>;
}
