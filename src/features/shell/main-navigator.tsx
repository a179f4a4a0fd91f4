import { Stack } from 'expo-router';

import { ResumePrompt } from '@/features/meter/resume-prompt';
import { useRecordingAnnouncements } from '@/features/meter/use-recording-announcements';

/** The tabs, and every screen that opens above them. Screens draw their own header. */
export function MainNavigator() {
  useRecordingAnnouncements();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ResumePrompt />
    </>
  );
}
