import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { LevelSource } from '@/application/ports/level-source';

import type { PcmBuffer } from './pcm-buffer-handler';
import { createPcmLevelSource, type PcmStream } from './pcm-level-source';

/** Android CDD 5.4.2: VOICE_RECOGNITION (see patches/) reaches an RMS of 1.0 at 112.35 dB SPL. */
const ANDROID_INPUT_GAIN_DB = 18.35;
/** ResearchKit's sensitivity table: measurement mode reaches an RMS of 1.0 at 117.3 dB SPL. */
const IOS_INPUT_GAIN_DB = 23.3;

/** AudioRecord failed to initialize or start although permission was granted. */
const ANDROID_BUSY_CODE = 'ERR_AUDIO_STREAM_INITIALIZATION';
/**
 * iOS passes on only the error's description. It holds either this phrase or an AVAudioSession
 * code: insufficientPriority, isBusy, cannotInterruptOthers, cannotStartRecording, siriIsRecording.
 */
const IOS_BUSY_PATTERN =
  /Session activation failed|561017449|560030580|560557684|561145187|1936290409/;

function isBusyError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    ('code' in error && error.code === ANDROID_BUSY_CODE) || IOS_BUSY_PATTERN.test(error.message)
  );
}

/** Always a new AudioStream: after an interruption the old one ignores `start()` and stays silent. */
async function openStream(onBuffer: (buffer: PcmBuffer) => void): Promise<PcmStream> {
  const stream = new AudioModule.AudioStream({
    sampleRate: 48_000,
    channels: 1,
    encoding: 'float32',
  });
  const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
    onBuffer({ samples: new Float32Array(data), sampleRateHz: sampleRate }),
  );
  const close = () => {
    subscription.remove();
    stream.stop();
    stream.release();
  };

  try {
    await stream.start();
    // iOS falls back to the hardware's format when it cannot convert to the requested one.
    if (stream.channels !== 1) throw new Error(`channels must be 1, received ${stream.channels}`);
  } catch (error) {
    close();
    throw error;
  }
  return { sampleRateHz: stream.sampleRate, close };
}

export function createDeviceLevelSource(): LevelSource {
  return createPcmLevelSource({
    inputGainDb: Platform.OS === 'ios' ? IOS_INPUT_GAIN_DB : ANDROID_INPUT_GAIN_DB,
    hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
    openStream,
    isBusyError,
  });
}
