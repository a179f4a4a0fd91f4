// Exports the production Hermes bytecode for both platforms and checks its contents and size.
import assert from 'node:assert/strict';
import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { REPOSITORY_DIRECTORY, runExpoCli } from '@dev/expo-cli';

type Platform = 'android' | 'ios';

const PLATFORMS: Platform[] = ['android', 'ios'];
const MAX_ANDROID_BYTECODE_BYTES = 6_500_000;
const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dist/bundle-check');

function resolveBytecodePath(platform: Platform): string {
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  return path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}

/** Paths start at the project root, such as `/index.tsx`. */
function listSourcePaths(platform: Platform): string[] {
  return JSON.parse(readFileSync(`${resolveBytecodePath(platform)}.map`, 'utf8')).sources;
}

before(async () => {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpoCli([
    'export',
    ...platformArguments,
    '--source-maps',
    'true',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
});

after(() => rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true }));

for (const platform of PLATFORMS) {
  test(`bundles index.tsx and no file from dev/ or test/ for ${platform}`, () => {
    const sourcePaths = listSourcePaths(platform);
    assert.ok(sourcePaths.includes('/index.tsx'), 'the source map must list /index.tsx');
    assert.deepEqual(
      sourcePaths.filter((sourcePath) => /^\/(dev|test)\//.test(sourcePath)),
      [],
    );
  });
}

test(`keeps the Android bytecode within ${MAX_ANDROID_BYTECODE_BYTES} bytes`, (context) => {
  const sizeBytes = statSync(resolveBytecodePath('android')).size;
  context.diagnostic(`Android bytecode: ${sizeBytes} bytes`);
  assert.ok(sizeBytes <= MAX_ANDROID_BYTECODE_BYTES, `the bytecode has ${sizeBytes} bytes`);
});
