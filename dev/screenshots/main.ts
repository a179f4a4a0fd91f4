import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import * as z from 'zod';

import { LANGUAGES } from '@/domain/language';
import { launchChromium } from '@dev/browser/launch-chromium';
import { exportWebBuild, serveWebBuild } from '@dev/browser/web-build';
import { REPOSITORY_DIRECTORY } from '@dev/expo-cli';

import { captureReports } from './capture-reports';
import { captureScene, PHONES } from './capture-scene';
import { loadScenes } from './scene';

const CONCURRENT_SCENE_COUNT = 2;
const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');

const optionsSchema = z.object({
  'font-scale': z.coerce.number().min(1).max(4).default(1),
  language: z.enum(LANGUAGES).default('en'),
  only: z.array(z.string()).default(['']),
  pdf: z.boolean().default(false),
  size: z.enum(PHONES.map(({ width }) => String(width))).optional(),
  'skip-build': z.boolean().default(false),
});

function parseOptions() {
  const { values } = parseArgs({
    options: {
      'font-scale': { type: 'string' },
      language: { type: 'string' },
      only: { type: 'string', multiple: true },
      pdf: { type: 'boolean' },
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

async function captureScreenshots(
  {
    language,
    only,
    size,
    'font-scale': fontScale,
    'skip-build': shouldSkipBuild,
  }: z.infer<typeof optionsSchema>,
  outputDirectory: string,
): Promise<void> {
  const phones = PHONES.filter(({ width }) => size === undefined || size === String(width));
  const pendingScenes = await loadScenes(only);
  if (pendingScenes.length === 0)
    throw new Error(`No scene name starts with ${only.join(' or ')}.`);

  if (!shouldSkipBuild) await exportWebBuild();
  const server = await serveWebBuild();
  try {
    await using browser = await launchChromium();
    const options = {
      browser,
      origin: server.origin,
      language,
      fontScale,
      phones,
      outputDirectory,
    };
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

/** `--pdf` writes the sample reports in place of the screens. */
async function runCapture(): Promise<void> {
  const options = parseOptions();
  const { language, 'font-scale': fontScale } = options;
  const directoryName = fontScale === 1 ? language : `${language}-font-scale-${fontScale}`;
  const outputDirectory = path.join(OUTPUT_DIRECTORY, directoryName);
  await mkdir(outputDirectory, { recursive: true });
  if (!options.pdf) return captureScreenshots(options, outputDirectory);

  await using browser = await launchChromium();
  await captureReports(browser, language, outputDirectory);
}

runCapture().catch((error: unknown) => reportFailure('screenshots', error));
