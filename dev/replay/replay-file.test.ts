import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';
import { WaveFile } from 'wavefile';

import { createTemporaryDirectory } from '@test/support/open-test-application';
import { createTone } from '@test/support/pcm-signals';

import { replayFile } from './replay-file';
import { parseReplayOptions } from './replay-options';

async function replayContent(fileName: string, content: string | Uint8Array, args: string[] = []) {
  const filePath = path.join(createTemporaryDirectory(), fileName);
  writeFileSync(filePath, content);
  return (await replayFile(parseReplayOptions([filePath, ...args]))).session;
}

/** Two seconds of a 1 kHz tone at -10 dBFS in the last channel. */
function createToneWav(bitDepth: string, channelCount = 1) {
  const tone = createTone({
    frequencyHz: 1000,
    sampleRateHz: 48_000,
    durationSec: 2,
    levelDbfs: -10,
  });
  const wav = new WaveFile();
  wav.fromScratch(channelCount, 48_000, '32f', [
    ...Array(channelCount - 1).fill(tone.map(() => 0)),
    tone,
  ]);
  wav.toBitDepth(bitDepth);
  return wav.toBuffer();
}

const SEGMENTS_JSON = JSON.stringify({ segments: [{ levelDb: 90, durationSec: 20 }] });

test.each(['16', '24', '32', '32f'])(
  'reads the level of a WAV with bit depth %s',
  async (bitDepth) => {
    expect(
      (await replayContent('tone.wav', createToneWav(bitDepth), ['--full-scale-db', '100'])).leqDb,
    ).toBe(90);
  },
);

test('measures the loudest channel of a stereo WAV', async () => {
  expect((await replayContent('tone.wav', createToneWav('16', 2))).leqDb).toBe(84);
});

test('reads a streamed WAV, whose header has no data size', async () => {
  const bytes = Buffer.from(createToneWav('16'));
  bytes.writeUInt32LE(0xffff_ffff, bytes.indexOf('data') + 4);
  expect((await replayContent('tone.wav', bytes)).leqDb).toBe(84);
});

test('rejects a truncated WAV', async () => {
  await expect(replayContent('tone.wav', createToneWav('16').slice(0, 150_000))).rejects.toThrow(
    'truncated',
  );
});

test('applies a negative offset with a decimal comma', async () => {
  expect((await replayContent('levels.json', SEGMENTS_JSON, ['--offset-db', '-2,5'])).leqDb).toBe(
    87.5,
  );
});

test('reads JSON that begins with a byte order mark', async () => {
  expect((await replayContent('LEVELS.JSON', `\uFEFF${SEGMENTS_JSON}`)).durationSec).toBe(20);
});

test.each([
  ['levels.json', '{"segments":[{"durationSec":5}]}', [], 'segments.0.levelDb'],
  ['levels.json', '{"segments":[]}', [], 'at least 1 s'],
  ['levels.json', SEGMENTS_JSON, ['--offset-db', '25'], 'offset-db'],
  ['noise.wav', 'not audio', [], 'not a readable WAV'],
])('rejects %s %s %j and names the cause', async (fileName, content, args, expectedCause) => {
  await expect(replayContent(fileName, content, args)).rejects.toThrow(expectedCause);
});
