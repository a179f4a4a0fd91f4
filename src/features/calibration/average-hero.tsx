import { StyleSheet, View } from 'react-native';

import { AppText } from '@/design-system/app-text';
import { Hero } from '@/design-system/hero';
import { HeroReading } from '@/design-system/hero-reading';
import { ProgressBar } from '@/design-system/progress-bar';
import { spacing, type Tone } from '@/design-system/tokens';
import { AVERAGE_DURATION_SEC, type LevelAverage } from '@/domain/calibration/level-average';
import { NO_VALUE } from '@/features/common/text/figures';
import { useFormatter } from '@/features/common/use-formatter';

const STATUS_TONES = {
  averaging: 'neutral',
  steady: 'ok',
  unsteady: 'action',
  overloaded: 'overLimit',
} satisfies Record<string, Tone>;

type AverageHeroProps = { average: LevelAverage | null; measuredSec: number };

/** The uncorrected level, and whether it is steady enough to compare with another meter. */
export function AverageHero({ average, measuredSec }: AverageHeroProps) {
  const { t, formatDb } = useFormatter();
  const status = average?.steadiness ?? 'averaging';
  const tone = STATUS_TONES[status];
  const caption = t(`calibration:steadiness.${status}`);

  return (
    <Hero
      tone={tone}
      caption={caption}
      trailingText={
        average ? t('calibration:spread', { spreadDb: formatDb(average.spreadDb) }) : undefined
      }
    >
      <HeroReading value={average ? formatDb(average.levelDb) : NO_VALUE} unit={t('units.dbA')} />
      <View style={styles.window}>
        <ProgressBar
          tone={tone}
          fraction={measuredSec / AVERAGE_DURATION_SEC}
          accessibilityLabel={caption}
        />
        <AppText variant="caption" color="secondary">
          {t('calibration:uncorrected', { durationSec: AVERAGE_DURATION_SEC })}
        </AppText>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  window: { gap: spacing.sm },
});
