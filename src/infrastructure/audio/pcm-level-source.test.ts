import { describe, expect, test, vi } from 'vitest';

import { createTone } from '@test/support/pcm-signals';

import { createPcmLevelSource, type PcmInput } from './pcm-level-source';

type FakeStream = { emitTone: (durationSec: number) => void };

function createHarness(overrides: Partial<PcmInput> = {}, sampleRateHz = 48_000) {
  const streams: FakeStream[] = [];
  const events: string[] = [];
  const hooks = { onOpening: () => {} };
  const source = createPcmLevelSource({
    inputGainDb: 20,
    hasPermission: async () => true,
    requestPermission: async () => true,
    isBusyError: (error) => error instanceof RangeError,
    async openStream(onBuffer) {
      const stream: FakeStream = {
        emitTone: (durationSec) => {
          const samples = createTone({
            frequencyHz: 1000,
            sampleRateHz,
            durationSec,
            levelDbfs: -20,
          });
          onBuffer({ samples, sampleRateHz });
        },
      };
      streams.push(stream);
      events.push('open');
      hooks.onOpening();
      await new Promise((resolve) => setTimeout(resolve));
      return { sampleRateHz, close: () => events.push('close') };
    },
    ...overrides,
  });
  const onReading = vi.fn();
  const start = () => source.start({ hasOctaveBands: true, onReading });
  return { source, start, streams, events, hooks, onReading };
}

describe('createPcmLevelSource', () => {
  test('emits readings with the input gain and bands', async () => {
    const { start, streams, onReading } = createHarness();

    expect(await start()).toBeNull();
    streams[0]?.emitTone(0.4);

    expect(onReading.mock.calls).toMatchObject([
      [{ aWeightedDbfs: expect.closeTo(0, 1), bandLevelsDbfs: expect.any(Array) }],
    ]);
  });

  test('does not request a permission that is granted', async () => {
    const requestPermission = vi.fn();

    await createHarness({ requestPermission }).start();

    expect(requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    [true, null, ['open']],
    [false, 'permissionDenied', []],
  ])('on a permission answer of %s resolves to %s', async (isGranted, failure, expectedEvents) => {
    const { start, events } = createHarness({
      hasPermission: async () => false,
      requestPermission: async () => isGranted,
    });

    expect(await start()).toBe(failure);
    expect(events).toEqual(expectedEvents);
  });

  test.each([
    [new RangeError(), 'busy'],
    [new Error(), 'unavailable'],
  ])('reports a failing start (%o) as %s', async (error, failure) => {
    expect(await createHarness({ openStream: () => Promise.reject(error) }).start()).toBe(failure);
  });

  test('starts again after a failure', async () => {
    const hasPermission = vi.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(true);
    const { start } = createHarness({ hasPermission });

    expect([await start(), await start()]).toEqual(['unavailable', null]);
  });

  test('refuses a narrowband stream', async () => {
    const { start, events } = createHarness({}, 16_000);

    expect(await start()).toBe('unavailable');
    expect(events).toEqual(['open', 'close']);
  });

  test('replaces a stalled stream and lets the new one settle', async () => {
    const { start, streams, events, onReading } = createHarness();
    await start();
    streams[0]?.emitTone(0.35);

    await start();
    streams[1]?.emitTone(0.45);

    expect(events).toEqual(['open', 'close', 'open']);
    expect(onReading).toHaveBeenCalledTimes(1);
  });

  test('ignores buffers that arrive after stop', async () => {
    const { source, start, streams, onReading } = createHarness();
    await start();

    source.stop();
    streams[0]?.emitTone(1);

    expect(onReading).not.toHaveBeenCalled();
  });

  test('closes a stream once when stopped twice', async () => {
    const { source, start, events } = createHarness();
    await start();

    source.stop();
    source.stop();

    expect(events).toEqual(['open', 'close']);
  });

  test('opens nothing when stopped during the permission dialog', async () => {
    const { source, start, events } = createHarness({
      hasPermission: async () => false,
      requestPermission: async () => {
        source.stop();
        return true;
      },
    });

    await start();

    expect(events).toEqual([]);
  });

  test('closes a stream that was stopped while opening', async () => {
    const { source, start, events, hooks } = createHarness();
    hooks.onOpening = source.stop;

    await start();

    expect(events).toEqual(['open', 'close']);
  });

  test('closes an overtaken stream before it opens the next', async () => {
    const { start, events, hooks } = createHarness();
    const secondStart = new Promise((resolve) => {
      hooks.onOpening = vi.fn().mockImplementationOnce(() => resolve(start()));
    });

    await Promise.all([start(), secondStart]);

    expect(events).toEqual(['open', 'close', 'open']);
  });
});
