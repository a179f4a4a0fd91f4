import { screen } from '@testing-library/react-native';

import { fill, press } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';

test('filters articles by topic', async () => {
  await renderApp({ url: '/knowledge' });
  expect(screen.getByText('Fit and wearing time')).toBeOnTheScreen();

  await press('HVAC');

  expect(screen.getByText('Screening a plant room')).toBeOnTheScreen();
  expect(screen.queryByText('Fit and wearing time')).toBeNull();
});

test('opens an article from the search results', async () => {
  const app = await renderApp({ url: '/knowledge' });

  await fill('Search articles', ' DIFFÚSER ');
  expect(screen.queryByText('Fit and wearing time')).toBeNull();
  await press(/^Finding fan, duct and diffuser noise/);

  expect(app.getPathname()).toBe('/article/fan-duct-diffuser');
  expect(screen.getByRole('heading', { name: 'Common mistakes' })).toBeOnTheScreen();
});

test('clears the query and the topic from the no-results state', async () => {
  await renderApp({ url: '/knowledge' });
  await press('Construction');
  await fill('Search articles', 'diffuser');
  expect(screen.getByText('No articles found')).toBeOnTheScreen();

  await press('Show all articles');

  expect(screen.getByText('Fit and wearing time')).toBeOnTheScreen();
});

test('shows a not-found state for an unknown article', async () => {
  await renderApp({ url: '/article/unknown' });
  expect(screen.getByText('Screen not found')).toBeOnTheScreen();
});
