import type { Scenes } from '@dev/screenshots/scene';

export const scenes: Scenes = {
  tabs: { prepare: (app) => app.press(app.t('tabs.settings')) },
  'not-found': { prepare: (app) => app.navigate('/unknown') },
};
