import { createEmitter } from '../../src/services/createEmitter';

export function createFakeSystem() {
  const foregroundEmitter = createEmitter<boolean>();
  const system = {
    deviceName: 'Field phone',
    appVersion: '1.0.0',
    settingsVisitCount: 0,
    async openSettings() {
      system.settingsVisitCount++;
    },
    watchForeground: foregroundEmitter.subscribe,
    setForeground: foregroundEmitter.emit,
  };
  return system;
}

export function createFakeHaptics() {
  const signals: string[] = [];
  return {
    signals,
    signalSuccess: () => void signals.push('success'),
    signalError: () => void signals.push('error'),
  };
}

export function createFakeSecureStore() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    deleteItem: async (key: string) => void items.delete(key),
  };
}
