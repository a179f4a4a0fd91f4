import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/design-system/banner';
import { Gutter } from '@/design-system/gutter';
import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { Section } from '@/design-system/section';
import { spacing } from '@/design-system/tokens';
import { applyStandard } from '@/domain/comparison/standard-results';
import { STANDARD_IDS } from '@/domain/exposure/standard';
import type { Session } from '@/domain/session/session';
import { useApplication } from '@/features/common/application-context';
import { goBack } from '@/features/common/go-back';
import { QueryView } from '@/features/common/queries/query-view';
import { SessionRoute } from '@/features/common/queries/session-route';
import { useQuery } from '@/features/common/queries/use-query';
import { listLimitations } from '@/features/common/text/verdict-text';
import { useFormatter } from '@/features/common/use-formatter';

import { StandardResultRow } from './standard-result-row';

export function AllStandardsScreen() {
  const { t } = useFormatter();
  return (
    <SessionRoute title={t('detail:allStandards.title')}>
      {(session) => <AllStandardsView session={session} />}
    </SessionRoute>
  );
}

function AllStandardsView({ session }: { session: Session }) {
  const { t, formatNumber } = useFormatter();
  const { library } = useApplication();
  const { standardId, shiftHours } = session;
  const query = useQuery(useCallback(() => library.getLevelHistogram(session), [library, session]));
  const limitations = listLimitations(session, t);

  return (
    <Screen
      header={
        <Header title={t('detail:allStandards.title')} caption={session.name} onBack={goBack} />
      }
      contentStyle={styles.content}
    >
      <QueryView query={query}>
        {(histogram) => (
          <>
            {limitations.length > 0 && (
              <Gutter>
                <Banner tone="action" message={limitations} />
              </Gutter>
            )}
            <Section title={t('compare:standards.recorded')}>
              <StandardResultRow result={session} histogram={histogram} />
            </Section>
            <Section
              title={t('compare:standards.others')}
              footnote={t('compare:standards.note', { shiftHours: formatNumber(shiftHours) })}
            >
              {STANDARD_IDS.filter((otherId) => otherId !== standardId).map((otherId) => (
                <StandardResultRow
                  key={otherId}
                  result={applyStandard(session, histogram, otherId)}
                  histogram={histogram}
                />
              ))}
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
