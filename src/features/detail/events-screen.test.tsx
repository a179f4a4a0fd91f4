import { fireEvent, screen } from '@testing-library/react-native';

import { LevelChart } from '@/design-system/charts/level-chart';
import { PAGE_SIZE } from '@/features/common/queries/page-size';
import { expandSegments } from '@dev/sample-data/add-scripted-session';
import { fill, press, runAction } from '@test/support/interactions';
import { renderSession } from '@test/support/render-session';

const BREACH_LEVELS = expandSegments([
  { levelDb: 95, durationSec: 2 },
  { levelDb: 70, durationSec: 4 },
]);

function renderEvents(breachCount: number) {
  const levels = Array.from({ length: breachCount }, () => BREACH_LEVELS).flat();
  return renderSession({ levels, marks: [{ startT: 3, note: 'Door opened' }] }, '/events');
}

test('loads one page of many events at a time and renders only a part of it', async () => {
  await renderEvents(200);
  const getList = () => screen.getByTestId('event-list');
  expect(getList().props.data).toHaveLength(PAGE_SIZE);

  await runAction(() => fireEvent(getList(), 'endReached'));

  expect(getList().props.data).toHaveLength(2 * PAGE_SIZE);
  expect(screen.getAllByText('Above the limit').length).toBeLessThan(PAGE_SIZE);
});

test('filters by type', async () => {
  await renderEvents(2);

  await press('Breaches 2');

  expect(screen.getAllByText('Above the limit')).toHaveLength(2);
  expect(screen.queryByText('Door opened')).toBeNull();
});

test('highlights a tapped event on the timeline', async () => {
  await renderEvents(2);

  await press(/^Above the limit, 09:30:06/);

  expect(screen.UNSAFE_getByType(LevelChart).props.highlight).toEqual({ startT: 6, endT: 8 });
});

test.each([
  [' Door closed ', 'Door closed'],
  ['', 'Mark 1'],
])('saves %j as the note of a mark', async (text, expectedTitle) => {
  await renderEvents(1);

  await press('Edit note, Door opened');
  await fill(/^Note/, text);
  await press('Save');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText('Door opened')).toBeNull();
});

test('asks before it discards a typed note', async () => {
  await renderEvents(1);
  await press('Edit note, Door opened');
  await fill(/^Note/, 'Guard removed');

  await press('Cancel');
  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  await press('Cancel');

  expect(screen.getByLabelText(/^Note/)).toHaveDisplayValue('Guard removed');
});
