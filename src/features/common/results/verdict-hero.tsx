import type { ReactNode } from 'react';

import { AppText } from '@/design-system/app-text';
import { Hero } from '@/design-system/hero';
import { MetricGrid } from '@/design-system/metric-grid';
import type { Standard } from '@/domain/exposure/standard';
import type { VerdictText } from '@/features/common/text/verdict-text';
import { useFormatter } from '@/features/common/use-formatter';

import { getStatusTone } from './status-tone';

type VerdictHeroProps = {
  verdict: VerdictText;
  standard: Standard;
  trailingText?: string;
  /** The metrics that the verdict rests on. */
  children: ReactNode;
};

export function VerdictHero({ verdict, standard, trailingText, children }: VerdictHeroProps) {
  const { t } = useFormatter();

  return (
    <Hero
      tone={getStatusTone(verdict.status)}
      caption={t('detail:heroCaption', { standard: standard.label, limitDb: standard.limitDb })}
      trailingText={trailingText}
      title={verdict.title}
      message={verdict.advice}
      footer={<MetricGrid>{children}</MetricGrid>}
    >
      {verdict.reasons.map((reason) => (
        <AppText key={reason} variant="caption" color="secondary">
          {reason}
        </AppText>
      ))}
    </Hero>
  );
}
