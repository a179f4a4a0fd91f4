import { screen } from '@testing-library/react-native';

import { renderComponent } from '@test/support/render-component';

import { AppText } from './app-text';

test('uses the bundled font for Korean', () => {
  renderComponent(<AppText variant="label">소음</AppText>, 'ko');

  expect(screen.getByText('소음')).toHaveStyle({ fontFamily: 'WantedSans-Bold' });
});

test('uses the system font at the same weight for Japanese', () => {
  renderComponent(<AppText variant="label">騒音</AppText>, 'ja');

  expect(screen.getByText('騒音')).toHaveStyle({ fontWeight: '700' });
  expect(screen.getByText('騒音')).not.toHaveStyle({ fontFamily: 'WantedSans-Bold' });
});
