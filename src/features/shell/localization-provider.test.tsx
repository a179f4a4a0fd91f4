import { act, render, screen } from '@testing-library/react-native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import type { Device } from '@/application/ports/device';
import type { Language } from '@/domain/language';
import { useFormatter } from '@/features/common/use-formatter';
import { createFakeDevice } from '@dev/fakes/fake-device';

import { LocalizationProvider } from './localization-provider';

function LocalizedLevel() {
  const { i18n } = useTranslation();
  return <Text>{`${i18n.language} ${useFormatter().formatDb(87.4)}`}</Text>;
}

function createElement(device: Device, languageOverride: Language | null) {
  return (
    <LocalizationProvider device={device} languageOverride={languageOverride}>
      <LocalizedLevel />
    </LocalizationProvider>
  );
}

test('applies a language override at once', () => {
  const device = createFakeDevice();
  render(createElement(device, null));
  expect(screen.getByText('en 87.4')).toBeOnTheScreen();

  screen.rerender(createElement(device, 'de'));

  expect(screen.getByText('de 87,4')).toBeOnTheScreen();
});

test('follows a system language that changed while the app was in the background', () => {
  const device = createFakeDevice();
  render(createElement(device, null));

  device.state.locale = { languageTags: ['pt-PT'], regionCode: 'PT' };
  act(() => device.setVisibility('foreground'));

  expect(screen.getByText('pt-BR 87,4')).toBeOnTheScreen();
});
