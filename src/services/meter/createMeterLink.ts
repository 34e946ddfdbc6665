import { MAX_NAME_LENGTH } from '../../constants/limits';
import { AppError } from '../../domain/AppError';
import { appendValues, isChannelStable } from '../../domain/meters/channels';
import { cleanText } from '../../domain/text';
import type { Clock } from '../clock/Clock';
import { createEmitter } from '../createEmitter';
import type { Unsubscribe } from '../Unsubscribe';
import type { BleRadio } from './BleRadio';
import type { MeterDriver } from './MeterDriver';
import type { CapturedValue, Meter, MeterLink, MeterState } from './MeterLink';
import { vernierDriver } from './vernierDriver';
import { yinmikDriver } from './yinmikDriver';

const SILENCE_TIMEOUT_MS = 4000;
const DISCONNECTED_STATE: MeterState = { status: 'disconnected', meter: null, channels: [] };

function findDriver(name: string): MeterDriver | undefined {
  return [vernierDriver, yinmikDriver].find((driver) => driver.namePattern.test(name));
}

export function createMeterLink(radio: BleRadio, clock: Clock): MeterLink {
  const stateEmitter = createEmitter();
  let state = DISCONNECTED_STATE;
  let connectionController: AbortController | null = null;
  let cancelSilenceTimer: Unsubscribe | null = null;

  function updateState(changes: Partial<MeterState>): void {
    state = { ...state, ...changes };
    if (state.status !== 'live')
      state.channels = state.channels.map((channel) => ({ ...channel, values: [] }));
    stateEmitter.emit();
  }

  function recordActivity(signal: AbortSignal, changes: Partial<MeterState>): void {
    if (signal.aborted) return;
    cancelSilenceTimer?.();
    cancelSilenceTimer = clock.startTimer(
      () => updateState({ status: 'silent' }),
      SILENCE_TIMEOUT_MS,
    );
    updateState(changes);
  }

  function endConnection(changes: Partial<MeterState>): void {
    connectionController?.abort();
    cancelSilenceTimer?.();
    updateState(changes);
  }

  async function openConnection(meter: Meter, signal: AbortSignal): Promise<void> {
    const connection = await radio.connectDevice(meter.deviceId, signal, () => {
      if (!signal.aborted) endConnection({ status: 'lost' });
    });
    if (signal.aborted) return;
    await findDriver(meter.name)!.startMeasuring({
      meter,
      connection,
      clock,
      signal,
      onValues: (values) =>
        recordActivity(signal, { status: 'live', channels: appendValues(state.channels, values) }),
      onHold: () => recordActivity(signal, { status: 'held' }),
    });
    recordActivity(signal, { status: 'live' });
  }

  async function connectMeter(meter: Meter): Promise<void> {
    endConnection({ status: 'connecting', meter, channels: [] });
    connectionController = new AbortController();
    const { signal } = connectionController;
    try {
      await openConnection(meter, signal);
    } catch (error) {
      if (signal.aborted) return;
      endConnection(DISCONNECTED_STATE);
      const message = `Connection to device ${meter.deviceId} failed: ${String(error)}`;
      throw new AppError('meter_unreachable', message, { name: meter.name });
    }
  }

  function captureValues(parameters: readonly string[]): CapturedValue[] {
    const { meter, channels } = state;
    const stableChannels = channels.filter(
      (channel) => parameters.includes(channel.parameter) && isChannelStable(channel),
    );
    if (!meter || stableChannels.length === 0)
      throw new AppError('meter_unstable', `No stable channel among ${parameters.join(', ')}.`);
    updateState({
      channels: channels.map((channel) =>
        stableChannels.includes(channel) ? { ...channel, values: [] } : channel,
      ),
    });
    const meterId = findDriver(meter.name)!.getMeterId(meter).slice(0, MAX_NAME_LENGTH);
    return stableChannels.map(({ parameter, unit, values }) => ({
      parameter,
      unit,
      value: values.at(-1)!,
      meterId,
    }));
  }

  return {
    getPermission: radio.getPermission,
    requestPermission: radio.requestPermission,
    watchPower: radio.watchPower,
    scanMeters: (onAdvertisement, onError) =>
      radio.scanDevices((advertisement) => {
        const name = cleanText(advertisement.name);
        if (findDriver(name)) onAdvertisement({ ...advertisement, name });
      }, onError),
    connectMeter,
    disconnectMeter: () => endConnection(DISCONNECTED_STATE),
    getState: () => state,
    watchState: stateEmitter.subscribe,
    captureValues,
  };
}
