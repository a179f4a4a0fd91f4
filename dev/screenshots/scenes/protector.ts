import type { AppDriver } from '@dev/browser/app-driver';
import type { Scene, Scenes } from '@dev/screenshots/scene';

function createScene(ownerUrl: string, operate?: (app: AppDriver) => Promise<void>): Scene {
  return {
    isFullHeight: true,
    async prepare(app) {
      await app.loadSampleData();
      await app.navigate(`${ownerUrl}/protector`);
      await operate?.(app);
    },
  };
}

function enterRating(scale: string, rating: string) {
  return async (app: AppDriver) => {
    await app.press(scale);
    await app.fill(app.t('protector:ratingField', { scale }), rating);
  };
}

export const scenes: Scenes = {
  empty: createScene('/session/grinder'),
  adequate: createScene('/session/compressor', enterRating('NRR', '25')),
  insufficient: createScene('/session/grinder', enterRating('NRR', '22')),
  'over-protection': createScene('/session/compressor-enclosed', enterRating('SNR', '35')),
  overload: createScene('/session/overload', enterRating('NRRsf', '25')),
  'typed-task': createScene('/assessment/welder', async (app) => {
    await enterRating('SNR', '28')(app);
    await app.press(app.t('save'));
  }),
};
