import { router } from 'expo-router';

import { Banner } from '@/design-system/banner';
import { Button } from '@/design-system/button';
import { Gutter } from '@/design-system/gutter';
import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { goBack } from '@/features/common/go-back';
import { useFormatter } from '@/features/common/use-formatter';

import {
  BandChangesSection,
  LeqChangeHero,
  MetricsSection,
  SessionsSection,
  TimelinesSection,
} from './compare-sections';
import { ComparisonRoute } from './comparison-route';
import { describeComparison } from './comparison-text';
import type { Comparison } from './load-comparison';

export function CompareScreen() {
  return (
    <ComparisonRoute>{(comparison) => <ComparisonView comparison={comparison} />}</ComparisonRoute>
  );
}

function ComparisonView({ comparison }: { comparison: Comparison }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const text = describeComparison(comparison, formatter);
  const { leqChange, bandChanges, caveats, missingNote } = text;
  const ids = comparison.sessions.map((session) => session.id).join(',');

  return (
    <Screen
      header={<Header title={t('compare:title')} onBack={goBack} />}
      footer={
        <StickyActionBar>
          <Button
            icon="pdf"
            label={t('detail:export.pdf')}
            onPress={() => router.push({ pathname: '/compare/report', params: { ids } })}
          />
        </StickyActionBar>
      }
    >
      {(leqChange || missingNote || caveats.length > 0) && (
        <Gutter>
          {missingNote && <Banner tone="neutral" message={missingNote} />}
          {leqChange && <LeqChangeHero change={leqChange} />}
          {caveats.length > 0 && (
            <Banner tone="action" title={t('compare:caveat.title')} message={caveats} />
          )}
        </Gutter>
      )}
      <SessionsSection sessions={text.sessions} />
      <TimelinesSection text={text} />
      {bandChanges && <BandChangesSection changes={bandChanges} />}
      <MetricsSection metrics={text.metrics} />
    </Screen>
  );
}
