import { useFormatter } from '@/features/common/use-formatter';
import { ReportPreviewScreen } from '@/features/report/report-preview-screen';

import { renderComparisonReport } from './comparison-report';
import { ComparisonRoute } from './comparison-route';

export function ComparisonReportScreen() {
  const { t } = useFormatter();
  return (
    <ComparisonRoute>
      {(comparison) => (
        <ReportPreviewScreen
          name={[t('compare:title'), ...comparison.sessions.map(({ name }) => name)].join(' – ')}
          data={comparison}
          renderReport={renderComparisonReport}
        />
      )}
    </ComparisonRoute>
  );
}
