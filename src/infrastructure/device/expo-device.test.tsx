import { AppState, type AppStateStatus } from 'react-native';

import { createExpoDevice } from './expo-device';

function recordVisibility(states: AppStateStatus[]): string[] {
  const visibilities: string[] = [];
  createExpoDevice().subscribeToVisibility((visibility) => visibilities.push(visibility));
  const emitState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  for (const state of states) emitState?.(state);
  return visibilities;
}

test('reports leaving the app and returning to it', () => {
  expect(recordVisibility(['inactive', 'background', 'active'])).toEqual([
    'background',
    'foreground',
  ]);
});

test('reports nothing when an iOS system dialog opens and closes', () => {
  expect(recordVisibility(['inactive', 'active'])).toEqual([]);
});
