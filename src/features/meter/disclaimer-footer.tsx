import { AppText } from '@/design-system/app-text';
import { useFormatter } from '@/features/common/use-formatter';

/** The footer does not scroll, so its text scales less and leaves room for the readings. */
const MAX_FONT_SCALE = 1.2;

export function DisclaimerFooter() {
  const { t } = useFormatter();
  return (
    <AppText variant="small" color="tertiary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {t('exposure:disclaimer.short')}
    </AppText>
  );
}
