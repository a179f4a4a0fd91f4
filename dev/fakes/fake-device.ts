import type { AppVisibility, Device, DeviceLocale } from '@/application/ports/device';

type FakeDevice = Device & {
  state: {
    locale: DeviceLocale;
    isKeptAwake: boolean;
    haptics: string[];
    systemSettingsOpenCount: number;
  };
  setVisibility: (visibility: AppVisibility) => void;
};

export function createFakeDevice(): FakeDevice {
  const listeners = new Set<(visibility: AppVisibility) => void>();
  const state: FakeDevice['state'] = {
    locale: { languageTags: ['en-GB'], regionCode: 'GB' },
    isKeptAwake: false,
    haptics: [],
    systemSettingsOpenCount: 0,
  };

  return {
    state,
    info: { deviceModel: 'Simulated phone', osVersion: 'Simulated OS 1', appVersion: '1.0.0' },
    getLocale: () => state.locale,
    generateUuid: () => crypto.randomUUID(),
    subscribeToVisibility(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setVisibility: (visibility) => [...listeners].forEach((listener) => listener(visibility)),
    setKeepAwake(isEnabled) {
      state.isKeptAwake = isEnabled;
    },
    playHaptic(kind) {
      state.haptics.push(kind);
    },
    openSystemSettings() {
      state.systemSettingsOpenCount += 1;
    },
  };
}
