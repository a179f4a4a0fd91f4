import { ExpoRoot } from 'expo-router';

import { AppShell } from '@/features/shell/app-shell';
import type { Launcher } from '@/features/shell/launcher';

const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot({ launcher }: { launcher: Launcher }) {
  return (
    <AppShell launcher={launcher}>
      <ExpoRoot context={routeContext} />
    </AppShell>
  );
}
