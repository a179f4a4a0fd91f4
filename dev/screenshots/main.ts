import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import * as z from 'zod';

import { LANGUAGES } from '@/domain/language';
import { launchChromium } from '@dev/browser/launch-chromium';
import { exportWebBuild, REPOSITORY_DIRECTORY, serveWebBuild } from '@dev/browser/web-build';

import { captureScene, PHONES } from './capture-scene';
import { loadScenes } from './scene';

const CONCURRENT_SCENE_COUNT = 2;
const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');

const optionsSchema = z.object({
  language: z.enum(LANGUAGES).default('en'),
  only: z.array(z.string()).default(['']),
  size: z.enum(PHONES.map(({ width }) => String(width))).optional(),
  'skip-build': z.boolean().default(false),
});

function parseOptions() {
  const { values } = parseArgs({
    options: {
      language: { type: 'string' },
      only: { type: 'string', multiple: true },
      size: { type: 'string' },
      'skip-build': { type: 'boolean' },
    },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

function reportFailure(context: string, error: unknown): void {
  console.error(`${context}: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}

async function captureScreenshots(): Promise<void> {
  const { language, only, size, 'skip-build': shouldSkipBuild } = parseOptions();
  const phones = PHONES.filter(({ width }) => size === undefined || size === String(width));
  const pendingScenes = await loadScenes(only);
  if (pendingScenes.length === 0)
    throw new Error(`No scene name starts with ${only.join(' or ')}.`);

  if (!shouldSkipBuild) await exportWebBuild();
  const outputDirectory = path.join(OUTPUT_DIRECTORY, language);
  await mkdir(outputDirectory, { recursive: true });
  const server = await serveWebBuild();
  try {
    await using browser = await launchChromium();
    const options = { browser, origin: server.origin, language, phones, outputDirectory };
    const runWorker = async () => {
      for (let scene = pendingScenes.shift(); scene; scene = pendingScenes.shift()) {
        await captureScene(scene, options).catch(reportFailure.bind(null, scene.name));
      }
    };
    await Promise.all(Array.from({ length: CONCURRENT_SCENE_COUNT }, runWorker));
  } finally {
    server.close();
  }
}

captureScreenshots().catch((error: unknown) => reportFailure('screenshots', error));
