import { AppText } from '@/design-system/app-text';
import { Hero } from '@/design-system/hero';
import { Metric } from '@/design-system/metric';
import { MetricGrid } from '@/design-system/metric-grid';
import { useFormatter } from '@/features/common/use-formatter';

import type { ProtectorText } from './protector-text';

type ProtectorHeroProps = {
  /** Null while the LCeq of the typed tasks is missing. */
  text: ProtectorText | null;
  hasRating: boolean;
};

export function ProtectorHero({ text, hasRating }: ProtectorHeroProps) {
  const { t } = useFormatter();
  if (text === null) {
    return (
      <Hero tone="neutral" caption={t('protector:notChecked')} message={t('protector:enterLceq')} />
    );
  }

  const levels = hasRating ? [text.protectedLevel, text.appendixBLevel] : [text.noiseLevel];
  const footer = (
    <MetricGrid columnCount={2}>
      {[...levels, text.lowestRating].map(
        (figure) => figure && <Metric key={figure.label} {...figure} />,
      )}
    </MetricGrid>
  );

  return (
    <Hero
      tone={hasRating ? text.tone : 'neutral'}
      caption={text.target}
      title={hasRating ? text.title : undefined}
      message={hasRating ? text.advice : t('protector:enterRating')}
      footer={footer}
    >
      {hasRating &&
        text.caveats.map((caveat) => (
          <AppText key={caveat} variant="caption" color="secondary">
            {caveat}
          </AppText>
        ))}
    </Hero>
  );
}
