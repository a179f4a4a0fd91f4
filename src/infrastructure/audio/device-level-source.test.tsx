import type { AudioStreamBuffer } from 'expo-audio';
import { Platform } from 'react-native';

import { createTone } from '@test/support/pcm-signals';

import { createDeviceLevelSource } from './device-level-source';

const mockStream = {
  sampleRate: 48_000,
  channels: 1,
  addListener: jest.fn((_name: string, _listener: (buffer: AudioStreamBuffer) => void) => ({
    remove: jest.fn(),
  })),
  start: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn(() => mockStream) },
  getRecordingPermissionsAsync: async () => ({ granted: true }),
}));

const onReading = jest.fn();
const startSource = () => createDeviceLevelSource().start({ hasOctaveBands: false, onReading });

beforeEach(() => {
  jest.clearAllMocks();
  mockStream.channels = 1;
});

describe('createDeviceLevelSource', () => {
  test("reads the platform's nominal signal for 94 dB SPL as 0 dBFS", async () => {
    // Android CDD 5.4.2: 90 dB SPL gives an RMS of 2500 in 16 bits.
    const levelDbfs = Platform.OS === 'android' ? 20 * Math.log10(2500 / 32_768) + 4 : 94 - 117.3;
    const tone = createTone({
      frequencyHz: 1000,
      sampleRateHz: 48_000,
      durationSec: 0.5,
      levelDbfs,
    });
    await startSource();

    const emitBuffer = mockStream.addListener.mock.lastCall?.[1];
    emitBuffer?.({ data: tone.buffer, sampleRate: 48_000, channels: 1, timestamp: 0 });

    expect(onReading.mock.lastCall[0].aWeightedDbfs).toBeCloseTo(0, 2);
  });

  test.each([
    ['ERR_AUDIO_STREAM_INITIALIZATION', 'Failed to start the audio stream.', 'busy'],
    ['ERR_UNEXPECTED', 'Session activation failed', 'busy'],
    ['ERR_UNEXPECTED', '(OSStatus error 561017449.)', 'busy'],
    ['ERR_AUDIO_STREAM_UNSUPPORTED_CONFIG', 'No supported audio configuration', 'unavailable'],
  ])('reports %s "%s" as %s and releases the stream', async (code, message, failure) => {
    mockStream.start.mockRejectedValueOnce(Object.assign(new Error(message), { code }));

    expect(await startSource()).toBe(failure);
    expect(mockStream.release).toHaveBeenCalledTimes(1);
  });

  test('refuses a stream that is not mono', async () => {
    mockStream.channels = 2;

    expect(await startSource()).toBe('unavailable');
    expect(mockStream.stop).toHaveBeenCalledTimes(1);
  });
});
