import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import type { Services } from '@/application/ports/services';
import { createLauncher } from '@/features/shell/launcher';
import { createStorageProvider } from '@/infrastructure/database/storage-provider';
import { expoFilePicker } from '@/infrastructure/device/expo-file-picker';

import { DevPanel } from './panel/dev-panel';
import { createDevHandle } from './simulator/dev-handle';
import { emulateFontScale } from './simulator/font-scale';
import { FrameReportViewer } from './simulator/frame-report-viewer';
import { createSimulator } from './simulator/simulator';

const simulator = createSimulator();
const services: Services = {
  clock: simulator.clock,
  device: simulator.device,
  fileStore: simulator.fileStore,
  filePicker: expoFilePicker,
  levelSource: simulator.levelSource,
  pdfPrinter: simulator.pdfPrinter,
  shareSheet: simulator.shareSheet,
  storageProvider: createStorageProvider(simulator.sqlDriver),
};
const views = { ReportViewer: FrameReportViewer };
const launcher = createLauncher(services);
const devHandle = createDevHandle(launcher, simulator);
window.decimark = devHandle;

const fontScale = Number(new URLSearchParams(location.search).get('fontScale'));
if (fontScale > 1) emulateFontScale(fontScale);

registerRootComponent(() => (
  <>
    <DevPanel devHandle={devHandle} />
    <AppRoot launcher={launcher} views={views} />
  </>
));
