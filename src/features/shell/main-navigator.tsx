import { Stack } from 'expo-router';

import { ResumePrompt } from '@/features/meter/resume-prompt';
import { useRecordingAnnouncements } from '@/features/meter/use-recording-announcements';

// By default iOS 26 goes back on a swipe anywhere, which competes with charts and the slider.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** The tabs, and every screen that opens above them. Screens draw their own header. */
export function MainNavigator() {
  useRecordingAnnouncements();
  return (
    <>
      <Stack screenOptions={SCREEN_OPTIONS} />
      <ResumePrompt />
    </>
  );
}
