import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createFormatter } from '@/application/localization/formatter';
import { resolveLanguage } from '@/application/localization/resolve-language';
import type { Device } from '@/application/ports/device';
import type { Language } from '@/domain/language';
import { FormatterContext } from '@/features/common/use-formatter';

type LocalizationProviderProps = {
  device: Device;
  languageOverride: Language | null;
  children: ReactNode;
};

/** Android keeps the app running while the user changes the system language. */
function useDeviceLanguageTags(device: Device): string[] {
  const [languageTags, setLanguageTags] = useState(() => device.getLocale().languageTags);
  useEffect(
    () => device.subscribeToVisibility(() => setLanguageTags(device.getLocale().languageTags)),
    [device],
  );
  return languageTags;
}

export function LocalizationProvider({
  device,
  languageOverride,
  children,
}: LocalizationProviderProps) {
  const language = resolveLanguage(languageOverride, useDeviceLanguageTags(device));
  const formatter = useMemo(() => createFormatter(language), [language]);
  return (
    <I18nextProvider i18n={formatter.i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
