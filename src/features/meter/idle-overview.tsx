import { router } from 'expo-router';
import { useStore } from 'zustand';

import { Gutter } from '@/design-system/gutter';
import { Hero } from '@/design-system/hero';
import { MenuRow } from '@/design-system/menu-row';
import { Section } from '@/design-system/section';
import { getStandard } from '@/domain/exposure/standard';
import { useApplication, useSettings } from '@/features/common/application-context';
import { NoticeBanners } from '@/features/common/notice-banners';
import { describeCalibration } from '@/features/common/text/calibration-text';
import { useFormatter } from '@/features/common/use-formatter';
import { FieldTip } from '@/features/knowledge/field-tip';
import { SaveErrorBanner } from '@/features/storage/save-error-banner';

/** What happened to the last recording, and the set-up that the next one will use. */
export function IdleOverview() {
  const formatter = useFormatter();
  const { t } = formatter;
  const { defaultStandardId } = useSettings();
  const { calibration } = useStore(useApplication().calibration.store);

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
        <MenuRow
          icon="calibration"
          title={t('calibration:title')}
          caption={describeCalibration(
            {
              calibratedAt: calibration?.createdAt ?? null,
              calibrationOffsetDb: calibration?.offsetDb ?? 0,
            },
            formatter,
          )}
          onPress={() => router.push('/calibration')}
        />
      </Section>
      <Gutter>
        <FieldTip />
      </Gutter>
    </>
  );
}
