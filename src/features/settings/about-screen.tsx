import { View } from 'react-native';

import { AppText } from '@/design-system/app-text';
import { Gutter } from '@/design-system/gutter';
import { Header } from '@/design-system/header';
import { Hero } from '@/design-system/hero';
import { Panel } from '@/design-system/panel';
import { Screen } from '@/design-system/screen';
import { SectionHeader } from '@/design-system/section-header';
import { useApplication } from '@/features/common/application-context';
import { goBack } from '@/features/common/go-back';
import { useFormatter } from '@/features/common/use-formatter';

export function AboutScreen() {
  const { t } = useFormatter();
  const { appVersion } = useApplication().services.device.info;
  const topics = [
    { title: t('settings:about.disclaimer'), text: t('exposure:disclaimer.full') },
    ...(['privacy', 'translations', 'font'] as const).map((topic) => ({
      title: t(`settings:about.${topic}.title`),
      text: t(`settings:about.${topic}.text`),
    })),
  ];

  return (
    <Screen header={<Header title={t('settings:about.title')} onBack={goBack} />}>
      <Gutter>
        <Hero
          tone="primary"
          caption={t('settings:about.version', { version: appVersion })}
          title={t('appName')}
          message={t('settings:about.subtitle')}
        />
      </Gutter>
      {topics.map(({ title, text }) => (
        <View key={title}>
          <SectionHeader title={title} />
          <Panel>
            <AppText color="secondary">{text}</AppText>
          </Panel>
        </View>
      ))}
    </Screen>
  );
}
