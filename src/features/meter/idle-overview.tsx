import { router } from 'expo-router';

import { Gutter } from '@/design-system/gutter';
import { Hero } from '@/design-system/hero';
import { MenuRow } from '@/design-system/menu-row';
import { Section } from '@/design-system/section';
import { getStandard } from '@/domain/exposure/standard';
import { useSettings } from '@/features/common/application-context';
import { CalibrationRow } from '@/features/common/calibration-row';
import { FieldTip } from '@/features/common/help/field-tip';
import { NoticeBanners } from '@/features/common/notice-banners';
import { SaveErrorBanner } from '@/features/common/recovery/save-error-banner';
import { useFormatter } from '@/features/common/use-formatter';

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
