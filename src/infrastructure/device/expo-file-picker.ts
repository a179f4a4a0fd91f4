import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/application/ports/backup';

export const expoFilePicker: FilePicker = {
  async pickFile() {
    // The picker's own copy would run on the main thread, before the size can be checked.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? null } : null;
  },
};
