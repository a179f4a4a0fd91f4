import { Stack } from 'expo-router';

/** The tabs, and every screen that opens above them. Screens draw their own header. */
export function MainNavigator() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
