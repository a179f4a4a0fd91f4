import { screen } from '@testing-library/react-native';

import { press } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';

test.each([
  ['hvac', '/meter', 'Rating a room with NC or NR'],
  ['facility', '/new-session', 'Rating a room with NC or NR'],
  ['construction', '/meter', 'Screening a power tool task'],
] as const)('in %s mode, the tip on %s opens "%s"', async (businessMode, url, expectedTitle) => {
  await renderApp({ url, settings: { businessMode } });

  await press(/^Field tip/);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
