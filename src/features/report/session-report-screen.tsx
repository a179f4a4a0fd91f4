import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useApplication } from '@/features/common/application-context';
import { RecordScreen } from '@/features/common/queries/record-screen';
import { useQuery } from '@/features/common/queries/use-query';
import { useFormatter } from '@/features/common/use-formatter';

import { loadSessionReport } from './load-session-report';
import { ReportPreviewScreen } from './report-preview-screen';
import { renderSessionReport } from './session-report';

export function SessionReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const application = useApplication();
  const { t } = useFormatter();
  const query = useQuery(useCallback(() => loadSessionReport(application, id), [application, id]));

  return (
    <RecordScreen
      query={query}
      title={t('report:preview.title')}
      notFoundTitle={t('sessionNotFound.title')}
    >
      {(report) => (
        <ReportPreviewScreen
          name={report.session.name}
          data={report}
          renderReport={renderSessionReport}
        />
      )}
    </RecordScreen>
  );
}
