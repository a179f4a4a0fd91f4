export type Clock = {
  /** Wall-clock time, which the user or the network can change. */
  getEpochMs: () => number;
  /** Never decreases, but does not advance while an Android device is suspended. */
  getMonotonicMs: () => number;
  /** Minutes east of UTC, such as -180 in São Paulo. */
  getUtcOffsetMin: () => number;
};

type DeviceInfo = { deviceModel: string; osVersion: string; appVersion: string };

export type DeviceLocale = {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string | null;
};

export type AppVisibility = 'foreground' | 'background';

export type Device = {
  info: DeviceInfo;
  getLocale: () => DeviceLocale;
  generateUuid: () => string;
  /** Ignores the transient iOS `inactive` state. Returns the unsubscribe function. */
  subscribeToVisibility: (listener: (visibility: AppVisibility) => void) => () => void;
  setKeepAwake: (isEnabled: boolean) => void;
  playHaptic: (kind: 'breach' | 'mark') => void;
  openSystemSettings: () => void;
};
