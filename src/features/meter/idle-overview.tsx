import { router } from 'expo-router';

import { Gutter } from '@/design-system/gutter';
import { Hero } from '@/design-system/hero';
import { MenuRow } from '@/design-system/menu-row';
import { Section } from '@/design-system/section';
import { getStandard } from '@/domain/exposure/standard';
import { CalibrationRow } from '@/features/calibration/calibration-row';
import { useSettings } from '@/features/common/application-context';
import { NoticeBanners } from '@/features/common/notice-banners';
import { useFormatter } from '@/features/common/use-formatter';
import { FieldTip } from '@/features/knowledge/field-tip';
import { SaveErrorBanner } from '@/features/storage/save-error-banner';

/** What happened to the last recording, and the set-up that the next one will use. */
export function IdleOverview() {
  const { t } = useFormatter();
  const { defaultStandardId } = useSettings();

  return (
    <>
      <Gutter>
        <SaveErrorBanner />
        <NoticeBanners />
        <Hero
          tone="primary"
          caption={t('meter:microphoneOff')}
          title={t('meter:idle.title')}
          message={t('meter:idle.message')}
        />
      </Gutter>
      <Section>
        <MenuRow
          icon="standard"
          title={t('exposure:parameter.standard')}
          caption={getStandard(defaultStandardId).citation}
          onPress={() => router.push(`/standards/${defaultStandardId}`)}
        />
        <CalibrationRow />
      </Section>
      <Gutter>
        <FieldTip />
      </Gutter>
    </>
  );
}
