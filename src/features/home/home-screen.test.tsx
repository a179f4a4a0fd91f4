import { fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Application } from '@/application/application';
import { StorageError } from '@/application/ports/storage-error';
import { PAGE_SIZE } from '@/features/common/queries/page-size';
import { addScriptedSession, expandSegments } from '@dev/sample-data/add-scripted-session';
import { fill, navigate, press, runAction } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';

async function seedTwoSessions(application: Application): Promise<void> {
  await addScriptedSession(application, {
    id: 'grinder',
    name: 'Grinder',
    site: 'São Paulo',
    startedAt: '2027-01-02T08:00:00.000Z',
    levels: expandSegments([{ levelDb: 98, durationSec: 20 }]),
  });
  await addScriptedSession(application, {
    id: 'office',
    name: 'Office',
    startedAt: '2027-01-01T08:00:00.000Z',
  });
}

function createSeed(sessionCount: number) {
  return async (application: Application) => {
    for (let index = 0; index < sessionCount; index += 1) {
      await addScriptedSession(application, {
        id: `id${index}`,
        name: `Machine ${index}`,
        levels: [{ levelDb: 70 }],
      });
    }
  };
}

const renderHome = () => renderApp({ seed: seedTwoSessions });
const listVisibleNames = () =>
  screen.queryAllByText(/^(Grinder|Office)$/).map((element) => element.props.children);

describe('list', () => {
  test('opens a row', async () => {
    const app = await renderHome();
    await press(/^Office/);
    expect(app.getPathname()).toBe('/session/office');
  });

  test('searches without regard to accents', async () => {
    await renderHome();
    await fill('Search name, site or client', 'sao paulo');
    expect(listVisibleNames()).toEqual(['Grinder']);
  });

  test('filters by status until the filter is removed', async () => {
    await renderHome();
    await press('Filter by status');
    await press('OK');
    expect(listVisibleNames()).toEqual(['Office']);

    await press('Remove status filter');
    expect(listVisibleNames()).toEqual(['Grinder', 'Office']);
  });

  test('offers all inspections when none matches', async () => {
    await renderHome();
    await fill('Search name, site or client', '%');
    await press('Show all inspections');
    expect(listVisibleNames()).toEqual(['Grinder', 'Office']);
  });

  test('loads the next page at the end of the list', async () => {
    await renderApp({ seed: createSeed(PAGE_SIZE + 1) });
    const getList = () => screen.UNSAFE_getByType(SectionList);
    expect(getList().props.sections[0].data).toHaveLength(PAGE_SIZE);

    await runAction(() => fireEvent(getList(), 'endReached'));
    expect(getList().props.sections[0].data).toHaveLength(PAGE_SIZE + 1);
  });

  test('shows a failed read as an error, not as an empty list, and retries it', async () => {
    const { application } = await renderHome();
    const listSpy = jest
      .spyOn(application.storage.sessions, 'listSessions')
      .mockRejectedValue(new StorageError('unavailable', 'disk I/O error'));
    await runAction(application.dataVersion.increment);
    expect(screen.queryByText('No inspections yet')).toBeNull();

    listSpy.mockRestore();
    await press('Try again');
    expect(listVisibleNames()).toEqual(['Grinder', 'Office']);
  });

  test('exports only the rows that match the search', async () => {
    const { application } = await renderHome();
    const exportSpy = jest.spyOn(application.exporter, 'exportCsv').mockResolvedValue('completed');
    await fill('Search name, site or client', 'grinder');
    await press('Export list');

    const csv = await exportSpy.mock.calls[0]?.[2]();
    expect(csv).toContain('Grinder');
    expect(csv).not.toContain('Office');
  });
});

describe('deletion', () => {
  test('keeps a swiped row when the confirmation is cancelled', async () => {
    await renderApp({ seed: createSeed(1) });
    await runAction(() => void fireEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableWillOpen'));
    await press('Cancel');
    expect(screen.getByText('Machine 0')).toBeOnTheScreen();
  });

  test('does not open a row that is being swiped', async () => {
    const app = await renderApp({ seed: createSeed(1) });
    fireEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableOpenStartDrag');
    await press(/^Machine 0/);
    expect(app.getPathname()).toBe('/');
  });

  test('deletes through the accessibility action', async () => {
    await renderHome();
    const event = { nativeEvent: { actionName: 'delete' } };
    await runAction(
      () => void fireEvent(screen.getByLabelText(/^Office/), 'accessibilityAction', event),
    );
    await press('Delete');
    expect(listVisibleNames()).toEqual(['Grinder']);
  });
});

describe('comparison', () => {
  test('opens with two selected inspections, not with one', async () => {
    const app = await renderHome();
    await press('Compare');
    await press(/^Office/);
    expect(screen.getByLabelText('Compare (1)')).toBeDisabled();

    await press(/^Grinder/);
    await press('Compare (2)');
    expect(app.getPathname()).toBe('/compare');
  });

  test('disables the other rows at four', async () => {
    await renderApp({ seed: createSeed(5) });
    await press('Compare');
    for (const index of [0, 1, 2, 3]) await press(new RegExp(`^Machine ${index}`));
    expect(screen.getByLabelText(/^Machine 4/)).toBeDisabled();
  });
});

describe('recording', () => {
  test('repeats the latest inspection in two taps', async () => {
    const { application } = await renderHome();
    await press(/^Repeat last/);
    await press('Start');
    expect(application.recorder.store.getState().session).toMatchObject({
      name: 'Grinder',
      site: 'São Paulo',
    });
  });

  test('offers the Meter and no second recording', async () => {
    const app = await renderHome();
    await app.startSession({ name: 'Lathe' });
    expect(screen.queryByLabelText(/^(New inspection|Repeat last)/)).toBeNull();

    await press('Recording, Lathe');
    expect(app.getPathname()).toBe('/meter');
  });

  test('updates the elapsed time only while Home is showing', async () => {
    const app = await renderHome();
    await app.startSession({ name: 'Lathe' });
    await app.feed(88, 3);
    const row = screen.getByLabelText('Recording, Lathe');
    await navigate('/settings');
    await app.feed(88, 2);
    expect(row).toHaveTextContent(/0:03/);

    await navigate('/');
    expect(row).toHaveTextContent(/0:05/);
  });

  test('shows a dismissible notice for a recovered recording', async () => {
    const app = await renderApp();
    await app.startSession();
    await app.feed(88, 2);
    await app.restartApp();
    expect(screen.getByText('Inspection recovered')).toBeOnTheScreen();

    await press('Close');
    expect(screen.queryByText('Inspection recovered')).toBeNull();
  });
});
