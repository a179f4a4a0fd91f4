import type { AppDriver } from '@dev/browser/app-driver';
import { SCENARIOS } from '@dev/fakes/scenarios';
import type { SessionScript } from '@dev/sample-data/add-scripted-session';
import type { Scene, Scenes } from '@dev/screenshots/scene';

const LONG_TEXT =
  'Hydraulic press line with the acoustic enclosure removed for maintenance, measured at the operator position beside the second conveyor while both extraction fans and the compressor were running';

function getTimeline(app: AppDriver) {
  return app.page.getByRole('img', { name: /\d\d:\d\d/ });
}

async function openSample(app: AppDriver, path: string): Promise<void> {
  await app.loadSampleData();
  await app.navigate(`/session/${path}`);
}

async function openScript(app: AppDriver, script: SessionScript, subpath = ''): Promise<void> {
  const { id } = await app.page.evaluate((script) => window.decimark.addSession(script), script);
  await app.navigate(`/session/${id}${subpath}`);
  await getTimeline(app).waitFor();
}

function createSampleScene(path: string, isFullHeight = false): Scene {
  return { isFullHeight, prepare: (app) => openSample(app, path) };
}

function createTwelveHourScript(): SessionScript {
  return {
    name: 'Day shift, fabrication hall',
    levels: Array.from({ length: 12 * 3600 }, (_, timeSec) => {
      const isBreak = timeSec % 10_800 > 9000;
      return isBreak ? SCENARIOS.enclosedCompressor(timeSec) : SCENARIOS.grinder(timeSec * 6);
    }),
    marks: [
      { startT: 9000, note: 'First break' },
      { startT: 30_000, note: null },
    ],
    pauses: [{ startT: 20_000, pauseSec: 900 }],
  };
}

async function openMenu(app: AppDriver): Promise<void> {
  await openSample(app, 'grinder');
  await app.press(app.t('moreActions'));
}

async function selectMark(app: AppDriver): Promise<void> {
  await openSample(app, 'grinder/events');
  await app.press(/^Disc changed/);
}

export const scenes: Scenes = {
  'over-limit': createSampleScene('grinder'),
  full: createSampleScene('grinder', true),
  action: createSampleScene('compressor'),
  ok: createSampleScene('compressor-enclosed'),
  'too-short': createSampleScene('short'),
  overload: createSampleScene('overload', true),
  bands: createSampleScene('office', true),
  'not-found': { prepare: (app) => app.navigate('/session/missing') },
  eu: {
    prepare: (app) =>
      openScript(app, {
        name: 'Bottling line',
        standardId: 'eu',
        levels: Array.from({ length: 900 }, (_, timeSec) => SCENARIOS.compressorRoom(timeSec / 4)),
      }),
  },
  'long-text': {
    isFullHeight: true,
    prepare: (app) =>
      openScript(app, {
        name: LONG_TEXT.slice(0, 80),
        site: LONG_TEXT,
        client: LONG_TEXT,
        notes: LONG_TEXT,
        standardId: 'niosh',
        levels: Array.from({ length: 120 }, (_, timeSec) => SCENARIOS.compressorRoom(timeSec)),
        marks: [{ startT: 0, note: LONG_TEXT }],
      }),
  },
  'twelve-hours': { prepare: (app) => openScript(app, createTwelveHourScript()) },
  readout: {
    async prepare(app) {
      await openSample(app, 'grinder');
      await getTimeline(app).click();
    },
  },
  recovered: {
    async prepare(app) {
      await app.startSession({ name: 'Boiler room' });
      await app.feed('compressorRoom', 90);
      await app.page.waitForTimeout(1000);
      await app.open(app.page.url());
      const [session] = await app.page.evaluate(() =>
        window.decimark.getApplication().library.listSessions({}, { offset: 0, limit: 1 }),
      );
      await app.navigate(`/session/${session?.id}`);
    },
  },
  unsaved: {
    async prepare(app) {
      await app.startSession({ name: 'Boiler room' });
      await app.setFault('failingWrites');
      await app.feed('compressorRoom', 90);
      await app.navigate(`/session/${(await app.stopSession())?.id}`);
    },
  },
  menu: { prepare: openMenu },
  delete: {
    async prepare(app) {
      await openMenu(app);
      await app.press(app.t('delete'));
    },
  },
  'export-csv': {
    async prepare(app) {
      await openSample(app, 'grinder');
      await app.press(app.t('detail:export.csv'));
    },
  },
  events: { prepare: selectMark },
  'events-note': {
    async prepare(app) {
      await selectMark(app);
      await app.press(`${app.t('detail:events.editNote')}, Disc changed`);
    },
  },
  'events-thousands': { prepare: (app) => openScript(app, createTwelveHourScript(), '/events') },
  edit: {
    async prepare(app) {
      await openSample(app, 'compressor/edit');
      await app.fill(app.t('exposure:field.shiftHours'), '16');
    },
  },
};
