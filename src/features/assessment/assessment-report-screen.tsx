import { useSettings } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';
import { ReportPreviewScreen } from '@/features/report/report-preview-screen';

import { renderAssessmentReport } from './assessment-report';
import { AssessmentRoute } from './assessment-route';

export function AssessmentReportScreen() {
  const { t } = useFormatter();
  const { inspectorName, companyName } = useSettings();

  return (
    <AssessmentRoute title={t('report:preview.title')}>
      {(assessment) => (
        <ReportPreviewScreen
          name={assessment.name}
          data={{ assessment, inspectorName, companyName }}
          renderReport={renderAssessmentReport}
        />
      )}
    </AssessmentRoute>
  );
}
