import { Screen } from '@/design-system/screen';
import { StateView } from '@/design-system/state-view';
import { getAssessmentNoise } from '@/domain/protector/protector-noise';
import { goBack } from '@/features/common/go-back';
import { AssessmentRoute } from '@/features/common/queries/assessment-route';
import { useFormatter } from '@/features/common/use-formatter';

import { ProtectorHeader, ProtectorScreen } from './protector-screen';

export function AssessmentProtectorScreen() {
  const { t } = useFormatter();
  return (
    <AssessmentRoute title={t('protector:title')}>
      {(assessment) => {
        const noise = getAssessmentNoise(assessment);
        return noise ? (
          <ProtectorScreen owner={{ type: 'assessment', id: assessment.id }} noise={noise} />
        ) : (
          <Screen header={<ProtectorHeader />}>
            <StateView
              icon="tasks"
              title={t('protector:noTasks')}
              action={{ label: t('back'), onPress: goBack }}
            />
          </Screen>
        );
      }}
    </AssessmentRoute>
  );
}
