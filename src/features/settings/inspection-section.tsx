import { router } from 'expo-router';

import { MenuRow } from '@/design-system/menu-row';
import { Section } from '@/design-system/section';
import { BUSINESS_MODES } from '@/domain/business-mode';
import { useSettings } from '@/features/common/application-context';
import { ChoiceRow } from '@/features/common/forms/choice-row';
import { StandardPicker } from '@/features/common/forms/standard-picker';
import { useFormatter } from '@/features/common/use-formatter';

import { useUpdateSettings } from './use-update-settings';

export function InspectionSection() {
  const { t } = useFormatter();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Section title={t('settings:section.inspections')}>
      <ChoiceRow
        icon="home"
        title={t('settings:businessMode.title')}
        footnote={t('settings:businessMode.footnote')}
        options={BUSINESS_MODES.map((value) => ({
          value,
          label: t(`exposure:businessMode.${value}`),
        }))}
        value={settings.businessMode}
        onSelect={(businessMode) => updateSettings({ businessMode })}
      />
      <StandardPicker
        title={t('settings:defaultStandard')}
        value={settings.defaultStandardId}
        onSelect={(defaultStandardId) => updateSettings({ defaultStandardId })}
      />
      <MenuRow
        icon="csv"
        title={t('standards:title')}
        caption={t('settings:standardsCaption')}
        onPress={() => router.push('/standards')}
      />
    </Section>
  );
}
