import { ExpoRoot } from 'expo-router';

import { AppShell, type AppShellProps } from '@/features/shell/app-shell';

const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot(props: Omit<AppShellProps, 'children'>) {
  return (
    <AppShell {...props}>
      <ExpoRoot context={routeContext} />
    </AppShell>
  );
}
