import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useApplication } from '@/features/common/application-context';
import { RecordScreen } from '@/features/common/queries/record-screen';
import { useQuery } from '@/features/common/queries/use-query';
import { useFormatter } from '@/features/common/use-formatter';
import { ReportPreviewScreen } from '@/features/report/report-preview-screen';

import { renderAssessmentReport } from './assessment-report';
import { loadAssessmentReport } from './load-assessment-report';

export function AssessmentReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const application = useApplication();
  const { t } = useFormatter();
  const query = useQuery(
    useCallback(() => loadAssessmentReport(application, id), [application, id]),
  );

  return (
    <RecordScreen
      query={query}
      title={t('report:preview.title')}
      notFoundTitle={t('assessment:notFound')}
    >
      {(report) => (
        <ReportPreviewScreen
          name={report.assessment.name}
          data={report}
          renderReport={renderAssessmentReport}
        />
      )}
    </RecordScreen>
  );
}
