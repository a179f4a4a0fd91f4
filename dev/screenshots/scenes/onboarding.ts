import type { Scenes } from '@dev/screenshots/scene';

export const scenes: Scenes = {
  disclaimer: { isFirstLaunch: true },
};
