import { Gutter } from '@/design-system/gutter';
import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { getStandard } from '@/domain/exposure/standard';
import { FigureMetric } from '@/features/common/figure-metric';
import { goBack } from '@/features/common/go-back';
import { SessionRoute } from '@/features/common/session-route';
import { describeVerdict } from '@/features/common/text/verdict-text';
import { useFormatter } from '@/features/common/use-formatter';
import { VerdictHero } from '@/features/common/verdict-hero';
import { SaveErrorBanner } from '@/features/storage/save-error-banner';

export function DetailScreen() {
  const { t } = useFormatter();

  return (
    <SessionRoute title={t('detail:title')}>
      {(session) => {
        const standard = getStandard(session.standardId);
        return (
          <Screen header={<Header title={session.name} onBack={goBack} />}>
            <SaveErrorBanner />
            <Gutter>
              <VerdictHero verdict={describeVerdict(session, standard, t)} standard={standard}>
                <FigureMetric id="twa" result={session} />
                <FigureMetric id="shiftDose" result={session} />
                <FigureMetric id="allowedTime" result={session} />
              </VerdictHero>
            </Gutter>
          </Screen>
        );
      }}
    </SessionRoute>
  );
}
