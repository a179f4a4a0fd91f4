import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import type { MeasurementRules } from '@/application/recording/measurement';
import { DEFAULT_SHIFT_HOURS } from '@/domain/session/session-form';
import { useApplication, useSettings } from '@/features/common/application-context';

import { useFocusedStore } from './use-focused-store';

/**
 * Runs the level monitor against the default standard while the calling component is mounted on
 * the showing screen and the app is in the foreground.
 */
export function useLevelMonitor(calibrationOffsetDb: number) {
  const { levelMonitor, services } = useApplication();
  const settings = useSettings();
  const isFocused = useIsFocused();
  const isRunning = useFocusedStore(levelMonitor.store, 'isRunning');
  const failure = useFocusedStore(levelMonitor.store, 'failure');

  const rules = useMemo<MeasurementRules>(
    () => ({
      ...settings,
      standardId: settings.defaultStandardId,
      // The monitor shows no shift figures, so this value has no visible effect.
      shiftHours: DEFAULT_SHIFT_HOURS,
      calibrationOffsetDb,
    }),
    [settings, calibrationOffsetDb],
  );

  // Unlike focus events, effects run every cleanup first, so the screen that is left cannot stop
  // the monitor that the next screen has started.
  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    void levelMonitor.start(rules);
    const unsubscribe = services.device.subscribeToVisibility(async (visibility) => {
      // Without permission a restart would open the system dialog, whose closing is a return too.
      const canStart = visibility === 'foreground' && (await services.levelSource.hasPermission());
      const isStopped = !levelMonitor.store.getState().isRunning;
      if (canStart && isStopped && isCurrent) void levelMonitor.start(rules);
    });
    return () => {
      isCurrent = false;
      unsubscribe();
      levelMonitor.stop();
    };
  }, [isFocused, rules, levelMonitor, services]);

  return {
    liveStore: levelMonitor.liveStore,
    rules,
    isRunning,
    failure: failure === 'background' ? null : failure,
    restart: () => levelMonitor.start(rules),
  };
}
