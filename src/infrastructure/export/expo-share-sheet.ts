import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '@/application/ports/export';

export const expoShareSheet: ShareSheet = {
  shareFile: ({ uri }, { mimeType, uti }) => shareAsync(uri, { mimeType, UTI: uti }),
};
