import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import { createLauncher } from '@/features/shell/launcher';
import { createDeviceLevelSource } from '@/infrastructure/audio/device-level-source';
import { expoSqlDriver } from '@/infrastructure/database/expo-sql-driver';
import { createStorageProvider } from '@/infrastructure/database/storage-provider';
import { createExpoDevice } from '@/infrastructure/device/expo-device';
import { expoFilePicker } from '@/infrastructure/device/expo-file-picker';
import { createSystemClock } from '@/infrastructure/device/system-clock';
import { expoFileStore } from '@/infrastructure/export/expo-file-store';
import { expoPdfPrinter } from '@/infrastructure/export/expo-pdf-printer';
import { expoShareSheet } from '@/infrastructure/export/expo-share-sheet';
import { WebViewReportViewer } from '@/infrastructure/export/web-view-report-viewer';

const launcher = createLauncher({
  clock: createSystemClock(),
  device: createExpoDevice(),
  fileStore: expoFileStore,
  filePicker: expoFilePicker,
  levelSource: createDeviceLevelSource(),
  pdfPrinter: expoPdfPrinter,
  shareSheet: expoShareSheet,
  storageProvider: createStorageProvider(expoSqlDriver),
});
const views = { ReportViewer: WebViewReportViewer };

registerRootComponent(() => <AppRoot launcher={launcher} views={views} />);
