import './dev-panel.css';

import { useState } from 'react';
import { useStore } from 'zustand';

import type { DevHandle } from '@dev/simulator/dev-handle';
import type { SimulatedFault, SimulatedInput } from '@dev/simulator/simulator';

const NAMED_INPUTS: [Extract<SimulatedInput, string>, string][] = [
  ['office', 'Office'],
  ['compressorRoom', 'Compressor room'],
  ['grinder', 'Grinder'],
  ['hammering', 'Hammering (overload)'],
  ['microphone', 'Computer microphone'],
];

const FAULTS: [SimulatedFault, string][] = [
  ['permissionDenied', 'Permission denied'],
  ['microphoneBusy', 'Microphone busy'],
  ['noSignal', 'No signal'],
  ['phoneCall', 'Phone call'],
  ['failingWrites', 'Failing writes'],
];

/** Controls the simulated phone. It runs only in the browser, so it is plain HTML. */
export function DevPanel({ devHandle }: { devHandle: DevHandle }) {
  const { simulator } = devHandle;
  const { input, faults } = useStore(simulator.store);
  const [constantLevelDb, setConstantLevelDb] = useState(88);
  const [errorMessage, setErrorMessage] = useState('');

  function showOutcome(operation: Promise<unknown>): void {
    operation.then(
      () => setErrorMessage(''),
      (error: unknown) => setErrorMessage(String(error)),
    );
  }

  function selectConstantLevel(levelDb: number): void {
    if (!Number.isFinite(levelDb)) return;
    setConstantLevelDb(levelDb);
    showOutcome(simulator.setInput({ levelDb }));
  }

  return (
    <details id="dev-panel">
      <summary>Development panel</summary>
      <fieldset>
        <legend>Input</legend>
        {NAMED_INPUTS.map(([namedInput, label]) => (
          <label key={namedInput}>
            <input
              type="radio"
              checked={input === namedInput}
              onChange={() => showOutcome(simulator.setInput(namedInput))}
            />
            {label}
          </label>
        ))}
        <label>
          <input
            type="radio"
            checked={typeof input !== 'string'}
            onChange={() => selectConstantLevel(constantLevelDb)}
          />
          Constant level
        </label>
        <label>
          <input
            type="number"
            step={0.1}
            defaultValue={constantLevelDb}
            onChange={(event) => selectConstantLevel(event.target.valueAsNumber)}
          />{' '}
          dB(A)
        </label>
      </fieldset>
      <fieldset>
        <legend>Faults</legend>
        {FAULTS.map(([fault, label]) => (
          <label key={fault}>
            <input
              type="checkbox"
              checked={faults[fault] ?? false}
              onChange={(event) => simulator.setFault(fault, event.target.checked)}
            />
            {label}
          </label>
        ))}
      </fieldset>
      <fieldset>
        <legend>Actions</legend>
        <button onClick={() => showOutcome(devHandle.loadSampleData())}>
          Load sample inspections
        </button>
        <button disabled={input === 'microphone'} onClick={() => simulator.fastForward(60)}>
          Fast-forward 60 s
        </button>
        <output>{errorMessage}</output>
      </fieldset>
    </details>
  );
}
