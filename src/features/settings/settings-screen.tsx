import { router } from 'expo-router';

import { Header } from '@/design-system/header';
import { MenuRow } from '@/design-system/menu-row';
import { Screen } from '@/design-system/screen';
import { Section } from '@/design-system/section';
import { useApplication, useSettings } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';

import { DeleteAllDataRow } from './delete-all-data-row';
import { DisplaySection } from './display-section';
import { InspectionSection } from './inspection-section';
import { MeasurementSection } from './measurement-section';
import { ReportFieldRow } from './report-field-row';
import { describeLastBackup } from './settings-text';

export function SettingsScreen() {
  const formatter = useFormatter();
  const { t } = formatter;
  const { clock } = useApplication().services;
  const { lastBackupAt } = useSettings();

  return (
    <Screen header={<Header title={t('tabs.settings')} />}>
      <InspectionSection />
      <MeasurementSection />
      <Section title={t('settings:section.reports')}>
        <ReportFieldRow name="inspectorName" icon="person" />
        <ReportFieldRow name="companyName" icon="building" />
      </Section>
      <DisplaySection />
      <Section title={t('settings:section.data')}>
        <MenuRow
          icon="backup"
          title={t('settings:backup.title')}
          caption={describeLastBackup(lastBackupAt, clock.getUtcOffsetMin(), formatter)}
          onPress={() => router.push('/backup')}
        />
        <DeleteAllDataRow />
      </Section>
      <Section title={t('appName')}>
        <MenuRow
          icon="info"
          title={t('settings:about.title')}
          onPress={() => router.push('/about')}
        />
      </Section>
    </Screen>
  );
}
