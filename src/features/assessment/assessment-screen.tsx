import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/design-system/button';
import { ButtonRow } from '@/design-system/button-row';
import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { Section } from '@/design-system/section';
import { StateView } from '@/design-system/state-view';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { useIsLargeText } from '@/design-system/use-is-stacked';
import type { Assessment } from '@/domain/assessment/assessment';
import { assessDailyExposure } from '@/domain/assessment/daily-exposure';
import { getAssessmentNoise } from '@/domain/protector/protector-noise';
import { useApplication } from '@/features/common/application-context';
import { StandardPicker } from '@/features/common/forms/standard-picker';
import { useSave } from '@/features/common/forms/use-save';
import { goBack } from '@/features/common/go-back';
import { AssessmentRoute } from '@/features/common/queries/assessment-route';
import { NextStepsSection } from '@/features/common/results/next-steps-section';
import { useFormatter } from '@/features/common/use-formatter';
import { ProtectorRow } from '@/features/protector/protector-row';

import { AssessmentMenu } from './assessment-menu';
import { describeDailyVerdict } from './assessment-text';
import { DailyResult } from './daily-result';

export function AssessmentScreen() {
  const { t } = useFormatter();
  return (
    <AssessmentRoute title={t('assessment:title')}>
      {(assessment) => <AssessmentView assessment={assessment} />}
    </AssessmentRoute>
  );
}

function AssessmentView({ assessment }: { assessment: Assessment }) {
  const { assessments } = useApplication();
  const formatter = useFormatter();
  const { t } = formatter;
  const save = useSave();
  const isLargeText = useIsLargeText();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const exposure = assessDailyExposure(assessment);
  const noise = getAssessmentNoise(assessment);
  const { id } = assessment;

  return (
    <Screen
      header={
        <Header
          title={assessment.name}
          onBack={goBack}
          action={{
            icon: 'more',
            accessibilityLabel: t('moreActions'),
            onPress: () => setIsMenuOpen(true),
          }}
        />
      }
      footer={
        <StickyActionBar>
          <ButtonRow canStack={isLargeText}>
            <Button
              variant={exposure ? 'secondary' : 'primary'}
              icon="add"
              label={t('assessment:task.add')}
              onPress={() => router.push(`/assessment/${id}/task`)}
            />
            {exposure && (
              <Button
                icon="pdf"
                label={t('detail:export.pdf')}
                onPress={() => router.push(`/assessment/${id}/report`)}
              />
            )}
          </ButtonRow>
        </StickyActionBar>
      }
    >
      {exposure ? (
        <DailyResult assessment={assessment} exposure={exposure} />
      ) : (
        <StateView
          icon="tasks"
          title={t('assessment:tasks.emptyTitle')}
          message={t('assessment:tasks.emptyMessage')}
        />
      )}
      <Section>
        <StandardPicker
          title={t('exposure:parameter.standard')}
          value={assessment.standardId}
          onSelect={(standardId) => void save(() => assessments.updateSetup(id, { standardId }))}
        />
        {noise && <ProtectorRow owner={{ type: 'assessment', id }} noise={noise} />}
      </Section>
      {exposure && (
        <NextStepsSection
          steps={describeDailyVerdict(exposure, formatter).nextSteps}
          footnote={t('exposure:disclaimer.short')}
        />
      )}
      <AssessmentMenu
        assessment={assessment}
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
