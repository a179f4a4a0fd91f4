import { DarkTheme, Stack, ThemeProvider } from 'expo-router';

import { colors } from '@/design-system/tokens';
import { useSettings } from '@/features/common/application-context';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

/** Onboarding is the only reachable screen until the disclaimer is accepted. */
export function RootNavigator() {
  const { disclaimerAccepted } = useSettings();
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={disclaimerAccepted}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!disclaimerAccepted}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
