import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import type { Assessment } from '@/domain/assessment/assessment';
import { useApplication } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';

import { RecordScreen } from './record-screen';
import { useQuery } from './use-query';

type AssessmentRouteProps = { title: string; children: (assessment: Assessment) => ReactNode };

/** Loads the assessment that the route's `id` parameter names. */
export function AssessmentRoute({ title, children }: AssessmentRouteProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { assessments } = useApplication();
  const { t } = useFormatter();
  const query = useQuery(useCallback(() => assessments.findAssessment(id), [assessments, id]));

  return (
    <RecordScreen query={query} title={title} notFoundTitle={t('assessment:notFound')}>
      {children}
    </RecordScreen>
  );
}
