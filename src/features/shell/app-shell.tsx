import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { fontAssets } from '@/design-system/fonts';
import { LoadingView } from '@/design-system/loading-view';
import { OverlayProvider } from '@/design-system/overlay-provider';
import { colors } from '@/design-system/tokens';
import {
  ApplicationContext,
  useApplication,
  useSettings,
} from '@/features/common/application-context';
import { ShowRecoveryOptionsContext } from '@/features/common/recovery/recovery-context';
import { type PlatformViews, PlatformViewsContext } from '@/features/report/platform-views';

import { ErrorBoundary } from './error-boundary';
import type { Launcher } from './launcher';
import { LocalizationProvider } from './localization-provider';
import { OpenFailureScreen } from './open-failure-screen';

void SplashScreen.preventAutoHideAsync();

export type AppShellProps = {
  launcher: Launcher;
  views: PlatformViews;
  /** The routes, which render once the application is open. */
  children: ReactNode;
};

function OpenApplication({ children }: { children: ReactNode }) {
  const { device } = useApplication().services;
  const { languageOverride } = useSettings();
  return (
    <LocalizationProvider device={device} languageOverride={languageOverride}>
      <ErrorBoundary>
        <OverlayProvider>{children}</OverlayProvider>
      </ErrorBoundary>
    </LocalizationProvider>
  );
}

function LaunchGate({ launcher, children }: Omit<AppShellProps, 'views'>) {
  const state = useStore(launcher.store);

  useEffect(() => {
    if (state.status !== 'opening') SplashScreen.hide();
  }, [state.status]);

  if (state.status === 'open') {
    return (
      <ApplicationContext value={state.application}>
        <ShowRecoveryOptionsContext value={launcher.showRecoveryOptions}>
          <OpenApplication>{children}</OpenApplication>
        </ShowRecoveryOptionsContext>
      </ApplicationContext>
    );
  }
  // The language override is in the database, so it is known only while an application is open.
  const application = state.status === 'failed' ? state.application : undefined;
  const languageOverride = application?.settings.store.getState().languageOverride ?? null;
  return (
    <LocalizationProvider device={launcher.services.device} languageOverride={languageOverride}>
      <OverlayProvider>
        {state.status === 'failed' ? (
          <OpenFailureScreen
            launcher={launcher}
            failure={state.failure}
            isApplicationOpen={application !== undefined}
            isRecording={application?.recorder.isActive() ?? false}
          />
        ) : (
          <LoadingView />
        )}
      </OverlayProvider>
    </LocalizationProvider>
  );
}

/** Everything that the routes need above them. */
export function AppShell({ launcher, views, children }: AppShellProps) {
  // If the bundled fonts fail to load, the app runs with the system font.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {(areFontsLoaded || fontError !== null) && (
          <LaunchGate launcher={launcher}>
            <PlatformViewsContext value={views}>{children}</PlatformViewsContext>
          </LaunchGate>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
