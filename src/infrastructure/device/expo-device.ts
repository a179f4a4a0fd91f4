import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { modelName, osVersion } from 'expo-device';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, Linking, Platform } from 'react-native';

import type { AppVisibility, Device } from '@/application/ports/device';

const KEEP_AWAKE_TAG = 'decimark-measurement';

/** These calls reject while Android has no current activity, which must not end a recording. */
function logRejection(operationName: string, operation: Promise<void>): void {
  operation.catch((error: unknown) => console.warn(`${operationName} failed`, error));
}

function subscribeToVisibility(listener: (visibility: AppVisibility) => void): () => void {
  let previous: AppVisibility =
    AppState.currentState === 'background' ? 'background' : 'foreground';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active' && state !== 'background') return;
    const visibility = state === 'active' ? 'foreground' : 'background';
    if (visibility === previous) return;
    previous = visibility;
    listener(visibility);
  });
  return () => subscription.remove();
}

export function createExpoDevice(): Device {
  // expo-device's osName is a build fingerprint on some Android phones.
  const osName = Platform.select({ ios: 'iOS', android: 'Android' });
  return {
    info: {
      deviceModel: modelName ?? '',
      osVersion: [osName, osVersion].filter(Boolean).join(' '),
      appVersion: nativeApplicationVersion ?? '',
    },
    getLocale: () => {
      const locales = getLocales();
      return {
        languageTags: locales.map((locale) => locale.languageTag),
        regionCode: locales[0].regionCode,
      };
    },
    generateUuid: randomUUID,
    subscribeToVisibility,
    setKeepAwake: (isEnabled) =>
      logRejection(
        'setKeepAwake',
        isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
      ),
    playHaptic: (kind) =>
      logRejection(
        'playHaptic',
        kind === 'breach'
          ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)
          : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
      ),
    openSystemSettings: () => logRejection('openSystemSettings', Linking.openSettings()),
  };
}
