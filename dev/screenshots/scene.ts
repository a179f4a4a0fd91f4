import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { AppDriver } from '@dev/browser/app-driver';

export type Scene = {
  /** Starts before onboarding. By default the disclaimer is accepted and Home is open. */
  isFirstLaunch?: boolean;
  /** Grows the viewport until the screen no longer scrolls. */
  isFullHeight?: boolean;
  /** Brings the app, which starts with an empty database, into the state to capture. */
  prepare?: (app: AppDriver) => Promise<unknown>;
};

/** Each file in scenes/ exports one of these as `scenes`. */
export type Scenes = Record<string, Scene>;

/** `name` is the file's base name and the scene's key, such as `home-empty`. */
export type NamedScene = Scene & { name: string };

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

export async function loadScenes(namePrefixes: readonly string[]): Promise<NamedScene[]> {
  const namedScenes: NamedScene[] = [];
  for (const fileName of await readdir(SCENE_DIRECTORY)) {
    const fileUrl = pathToFileURL(path.join(SCENE_DIRECTORY, fileName));
    const { scenes } = (await import(fileUrl.href)) as { scenes: Scenes };
    for (const [key, scene] of Object.entries(scenes)) {
      namedScenes.push({ ...scene, name: `${path.parse(fileName).name}-${key}` });
    }
  }
  return namedScenes.filter(({ name }) => namePrefixes.some((prefix) => name.startsWith(prefix)));
}
