import { resolveLanguage } from '@/application/localization/resolve-language';
import { Section } from '@/design-system/section';
import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { CHART_POINT_COUNTS, settingsSchema } from '@/domain/settings';
import { useApplication, useSettings } from '@/features/common/application-context';
import { ChoiceRow } from '@/features/common/forms/choice-row';
import { useFormatter } from '@/features/common/use-formatter';

import { useUpdateSettings } from './use-update-settings';

const CHART_RESOLUTIONS = settingsSchema.shape.chartResolution.unwrap().options;

export function DisplaySection() {
  const { t, formatNumber } = useFormatter();
  const { device } = useApplication().services;
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const deviceLanguage = resolveLanguage(null, device.getLocale().languageTags);

  return (
    <Section title={t('settings:section.display')}>
      <ChoiceRow<Language | null>
        icon="language"
        title={t('settings:language.title')}
        options={[
          {
            value: null,
            label: t('settings:language.device'),
            caption: LANGUAGE_NAMES[deviceLanguage],
          },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={settings.languageOverride}
        onSelect={(languageOverride) => updateSettings({ languageOverride })}
      />
      <ChoiceRow
        icon="chart"
        title={t('settings:chartResolution.title')}
        footnote={t('settings:chartResolution.footnote')}
        options={CHART_RESOLUTIONS.map((value) => ({
          value,
          label: t(`settings:chartResolution.${value}`),
          caption: t('settings:chartResolution.caption', {
            pointCount: formatNumber(CHART_POINT_COUNTS[value]),
          }),
        }))}
        value={settings.chartResolution}
        onSelect={(chartResolution) => updateSettings({ chartResolution })}
      />
    </Section>
  );
}
