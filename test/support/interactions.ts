import { act, fireEvent, screen } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';

import { DOUBLE_TAP_INTERVAL_MS } from '@/design-system/app-pressable';

type Element = ReturnType<typeof screen.getByLabelText>;
type Label = string | RegExp;

const lastPressTimesMs = new WeakMap<Element, number>();

/**
 * Runs the timers that are due within `durationMs`, and all pending promises and renders.
 * More than 2 s without `feed` pauses a recording with "No signal", as it does on a phone.
 */
export async function advanceTimers(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs an action that changes the app's state from outside React, and renders its effects. */
export async function runAction<Result>(action: () => Result | Promise<Result>): Promise<Result> {
  const result = await act(async () => action());
  await advanceTimers();
  return result;
}

/** Presses a control. A repeated press first waits for the control's double-tap guard. */
export async function press(target: Label | Element): Promise<void> {
  const isLabel = typeof target === 'string' || target instanceof RegExp;
  const element = isLabel ? screen.getByLabelText(target) : target;
  if (jest.now() - (lastPressTimesMs.get(element) ?? -Infinity) <= DOUBLE_TAP_INTERVAL_MS) {
    await advanceTimers(DOUBLE_TAP_INTERVAL_MS);
  }
  lastPressTimesMs.set(element, jest.now());
  await runAction(() => fireEvent.press(element));
}

/** Replaces the text of the field with this accessibility label. */
export async function fill(label: Label, text: string): Promise<void> {
  await runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function navigate(url: Href): Promise<void> {
  await runAction(() => router.navigate(url));
}
