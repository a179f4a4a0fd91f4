import { StyleSheet } from 'react-native';

import { AppText } from '@/design-system/app-text';
import { Gutter } from '@/design-system/gutter';
import type { IconName } from '@/design-system/icon';
import { MenuRow } from '@/design-system/menu-row';
import { Section } from '@/design-system/section';
import { spacing } from '@/design-system/tokens';
import { useAnnouncement } from '@/design-system/use-announcement';
import { BUSINESS_MODES, type BusinessMode } from '@/domain/business-mode';
import { getStandard, type StandardId } from '@/domain/exposure/standard';
import { useFormatter } from '@/features/common/use-formatter';

const MODE_ICONS: Record<BusinessMode, IconName> = {
  construction: 'construction',
  manufacturing: 'manufacturing',
  hvac: 'hvac',
  facility: 'building',
  maintenance: 'maintenance',
  general: 'home',
};

type ModeStepProps = {
  value: BusinessMode | undefined;
  onSelect: (mode: BusinessMode) => void;
  standardId: StandardId;
};

export function ModeStep({ value, onSelect, standardId }: ModeStepProps) {
  const { t } = useFormatter();
  useAnnouncement(t('onboarding:modeTitle'));

  return (
    <>
      <Gutter style={styles.introduction}>
        <AppText role="heading" variant="title">
          {t('onboarding:modeTitle')}
        </AppText>
        <AppText color="tertiary">{t('onboarding:modeMessage')}</AppText>
      </Gutter>
      <Section
        footnote={t('onboarding:modeFootnote', { standard: getStandard(standardId).citation })}
      >
        {BUSINESS_MODES.map((mode) => (
          <MenuRow
            key={mode}
            icon={MODE_ICONS[mode]}
            iconTone={mode === value ? 'primary' : undefined}
            title={t(`exposure:businessMode.${mode}`)}
            caption={t(`onboarding:modeCaption.${mode}`)}
            accessory="radio"
            isChecked={mode === value}
            onPress={() => onSelect(mode)}
          />
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
});
