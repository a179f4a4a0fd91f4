import type { SessionSetup } from '@/domain/session/session';
import type { AppDriver } from '@dev/browser/app-driver';
import type { Scene, Scenes } from '@dev/screenshots/scene';
import type { SimulatedFault, SimulatedInput } from '@dev/simulator/simulator';

type ScriptedInput = Exclude<SimulatedInput, 'microphone'>;

const OFFICE_SETUP: Partial<SessionSetup> = {
  name: 'HVAC – Riverside offices – 2027-01-08 15:30',
  hasOctaveBands: true,
  roomTarget: { scale: 'NC', value: 35 },
};

async function startRecording(app: AppDriver, input: ScriptedInput, setup?: Partial<SessionSetup>) {
  await app.setInput(input);
  await app.startSession(setup);
  await app.feed(input, 84);
  await app.navigate('/meter');
}

function createRecordingScene(act?: (app: AppDriver) => Promise<unknown>): Scene {
  return {
    async prepare(app) {
      await startRecording(app, 'compressorRoom');
      await act?.(app);
    },
  };
}

function createQuickCheckScene(fault?: SimulatedFault): Scene {
  return {
    async prepare(app) {
      if (fault) await app.setFault(fault);
      await app.setInput('enclosedCompressor');
      await app.navigate('/meter');
      await app.press(app.t('meter:quickCheck.title'));
      await app.feed('enclosedCompressor', 45);
      if (fault)
        await app
          .getControl(app.t(fault === 'permissionDenied' ? 'setup:openSettings' : 'retry'))
          .waitFor();
    },
  };
}

export const scenes: Scenes = {
  idle: { prepare: (app) => app.navigate('/meter') },
  'idle-discarded': {
    async prepare(app) {
      await app.navigate('/meter');
      await app.setFault('noSignal');
      await app.startSession();
      await app.stopSession();
    },
  },
  'quick-check': createQuickCheckScene(),
  'quick-check-denied': createQuickCheckScene('permissionDenied'),
  'quick-check-busy': createQuickCheckScene('microphoneBusy'),
  'quick-check-no-signal': createQuickCheckScene('noSignal'),
  starting: {
    async prepare(app) {
      await app.navigate('/meter');
      await app.setFault('noSignal');
      await app.startSession();
    },
  },
  recording: createRecordingScene(),
  'over-limit': { prepare: (app) => startRecording(app, 'grinder', { standardId: 'eu' }) },
  overload: createRecordingScene((app) => app.feed({ levelDb: 112, isOverloaded: true }, 5)),
  bands: { prepare: (app) => startRecording(app, 'office', OFFICE_SETUP) },
  'band-session-level': {
    async prepare(app) {
      await startRecording(app, 'office', OFFICE_SETUP);
      await app.press(app.t('meter:chart.lastMinute'));
    },
  },
  paused: createRecordingScene((app) => app.press(app.t('meter:controls.pause'))),
  'no-signal': createRecordingScene(async (app) => {
    await app.setFault('noSignal');
    await app.getControl(app.t('meter:controls.resume')).waitFor();
  }),
  'resume-prompt': createRecordingScene(async (app) => {
    await app.setFault('phoneCall');
    await app.setFault('phoneCall', false);
  }),
  'resume-failure': createRecordingScene(async (app) => {
    await app.press(app.t('meter:controls.pause'));
    await app.setFault('microphoneBusy');
    await app.press(app.t('meter:controls.resume'));
  }),
  'save-error': createRecordingScene(async (app) => {
    await app.setFault('failingWrites');
    await app.feed('compressorRoom', 2);
  }),
  mark: createRecordingScene((app) => app.press(app.t('meter:controls.mark'))),
  stop: createRecordingScene((app) => app.press(app.t('meter:controls.stop'))),
};
