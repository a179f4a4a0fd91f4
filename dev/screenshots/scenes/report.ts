import type { AppDriver } from '@dev/browser/app-driver';
import type { Scenes } from '@dev/screenshots/scene';

async function openPreview(app: AppDriver): Promise<void> {
  await app.loadSampleData();
  await app.navigate('/session/grinder/report');
  await app.page.frameLocator('iframe').getByRole('heading').first().waitFor();
}

export const scenes: Scenes = {
  preview: { prepare: openPreview },
  language: {
    async prepare(app) {
      await openPreview(app);
      await app.press(app.t('report:preview.language'));
    },
  },
  progress: {
    async prepare(app) {
      await openPreview(app);
      await app.page.evaluate(() => {
        window.decimark.simulator.pdfPrinter.printToFile = () => Promise.race([]);
      });
      await app.press(app.t('report:preview.share'));
    },
  },
  'storage-full': {
    async prepare(app) {
      await openPreview(app);
      await app.setFault('failingWrites');
      await app.press(app.t('report:preview.share'));
    },
  },
};
