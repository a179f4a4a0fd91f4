import type { Scenes } from '@dev/screenshots/scene';

export const scenes: Scenes = {
  tabs: { prepare: (app) => app.press(app.t('tabs.settings')) },
  'not-found': { prepare: (app) => app.navigate('/unknown') },
  'open-failure': {
    prepare: (app) =>
      app.page.evaluate(() =>
        window.decimark.launcher.store.setState({ status: 'failed', failure: 'unavailable' }, true),
      ),
  },
};
