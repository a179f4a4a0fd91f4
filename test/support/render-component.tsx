import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/application/localization/create-i18n';
import { OverlayProvider } from '@/design-system/overlay-provider';
import type { Language } from '@/domain/language';

/** Renders one component with translations and overlays, but without services or routes. */
export function renderComponent(element: ReactElement, language: Language = 'en') {
  const i18n = createI18n(language);

  function Providers({ children }: { children: ReactNode }) {
    return (
      <I18nextProvider i18n={i18n}>
        <OverlayProvider>{children}</OverlayProvider>
      </I18nextProvider>
    );
  }

  return render(element, { wrapper: Providers });
}
