import type { Scenes } from '@dev/screenshots/scene';

export const scenes: Scenes = {
  disclaimer: { isFirstLaunch: true },
  mode: {
    isFirstLaunch: true,
    async prepare(app) {
      await app.press(app.t('onboarding:accept'));
      await app.press(new RegExp(`^${app.t('exposure:businessMode.hvac')}`));
    },
  },
};
