import type { Scenes } from '@dev/screenshots/scene';

export const scenes: Scenes = {
  default: { prepare: (app) => app.navigate('/standards') },
  eu: { isFullHeight: true, prepare: (app) => app.navigate('/standards/eu') },
  'custom-threshold': {
    isFullHeight: true,
    async prepare(app) {
      await app.updateSettings({ doseThreshold: 'actionLevel' });
      await app.navigate('/standards/niosh');
    },
  },
};
