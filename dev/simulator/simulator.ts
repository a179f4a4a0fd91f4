import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/application/ports/device';
import type { LevelSource, MicrophoneFailure } from '@/application/ports/level-source';
import { type Reading, READINGS_PER_SECOND } from '@/domain/acoustics/reading';
import { createSystemClock } from '@/infrastructure/device/system-clock';
import { createFakeDevice } from '@dev/fakes/fake-device';
import { createFaultySqlDriver } from '@dev/fakes/faulty-sql-driver';
import { SCENARIOS } from '@dev/fakes/scenarios';
import {
  createScriptedLevelSource,
  READING_INTERVAL_MS,
  type ScriptedLevel,
} from '@dev/fakes/scripted-level-source';

import { createBrowserExportServices } from './browser-export-services';
import { createBrowserSqlDriver } from './browser-sql-driver';
import { openComputerMicrophone } from './computer-microphone';

/** A scenario, a constant level, or the computer's microphone. */
export type SimulatedInput = keyof typeof SCENARIOS | ScriptedLevel | 'microphone';

export type SimulatedFault =
  'permissionDenied' | 'microphoneBusy' | 'noSignal' | 'phoneCall' | 'failingWrites';

type SimulatorState = { input: SimulatedInput; faults: Partial<Record<SimulatedFault, boolean>> };

export type Simulator = ReturnType<typeof createSimulator>;

function getStartFailure({ faults }: SimulatorState): MicrophoneFailure | null {
  if (faults.permissionDenied) return 'permissionDenied';
  return faults.microphoneBusy || faults.phoneCall ? 'busy' : null;
}

/** The phone that the browser preview runs on: its microphone, clock, storage and faults. */
export function createSimulator() {
  const store = createStore<SimulatorState>(() => ({ input: 'compressorRoom', faults: {} }));
  const scriptedSource = createScriptedLevelSource();
  const exportServices = createBrowserExportServices(
    () => store.getState().faults.failingWrites === true,
  );
  const sqlDriver = createFaultySqlDriver(createBrowserSqlDriver());
  const device = createFakeDevice();
  device.state.locale = {
    languageTags: [...navigator.languages],
    regionCode: new Intl.Locale(navigator.language).region ?? null,
  };

  let skippedMs = 0;
  const systemClock = createSystemClock();
  const clock: Clock = {
    ...systemClock,
    getEpochMs: () => systemClock.getEpochMs() + skippedMs,
    getMonotonicMs: () => systemClock.getMonotonicMs() + skippedMs,
  };

  let readingIndex = 0;
  let hasOctaveBands = false;
  let closeMicrophone: (() => void) | null = null;
  const levelSource: LevelSource = {
    ...scriptedSource,
    start(options) {
      readingIndex = 0;
      hasOctaveBands = options.hasOctaveBands;
      return scriptedSource.start(options);
    },
  };

  function emitScriptedReading(): void {
    const { input, faults } = store.getState();
    if (input === 'microphone' || faults.noSignal) return;
    const timeSec = readingIndex / READINGS_PER_SECOND;
    scriptedSource.emitLevel(typeof input === 'string' ? SCENARIOS[input](timeSec) : input);
    readingIndex += 1;
  }

  function emitMicrophoneReading(reading: Reading): void {
    const { input, faults } = store.getState();
    if (input !== 'microphone' || faults.noSignal) return;
    scriptedSource.emitReading(hasOctaveBands ? reading : { ...reading, bandLevelsDbfs: null });
  }

  /** Rejects and keeps the current input if the computer's microphone cannot be opened. */
  async function setInput(input: SimulatedInput): Promise<void> {
    const close =
      input === 'microphone' ? await openComputerMicrophone(emitMicrophoneReading) : null;
    closeMicrophone?.();
    closeMicrophone = close;
    readingIndex = 0;
    store.setState({ input });
  }

  function setFault(fault: SimulatedFault, isActive: boolean): void {
    store.setState(({ faults }) => ({ faults: { ...faults, [fault]: isActive } }));
    scriptedSource.setStartFailure(getStartFailure(store.getState()));
    if (fault === 'failingWrites') sqlDriver.setWritesFailing(isActive);
    if (fault === 'phoneCall') device.setVisibility(isActive ? 'background' : 'foreground');
  }

  /** Emits `durationSec` of the scripted input at once and moves the clock forward to match. */
  function fastForward(durationSec: number): void {
    for (let index = 0; index < durationSec * READINGS_PER_SECOND; index += 1) {
      skippedMs += READING_INTERVAL_MS;
      emitScriptedReading();
    }
  }

  setInterval(emitScriptedReading, READING_INTERVAL_MS);
  return {
    ...exportServices,
    store,
    clock,
    device,
    levelSource,
    sqlDriver,
    setInput,
    setFault,
    fastForward,
  };
}
