import { useState } from 'react';

import { Screen } from '@/design-system/screen';
import { goBack } from '@/features/common/go-back';
import type { SessionDetail } from '@/features/common/queries/load-session-detail';
import { RecordScreen } from '@/features/common/queries/record-screen';
import { SaveErrorBanner } from '@/features/common/recovery/save-error-banner';
import { useDeleteSession } from '@/features/common/use-delete-session';
import { useFormatter } from '@/features/common/use-formatter';

import { DetailContent } from './detail-content';
import { DetailHeader } from './detail-header';
import { ExportBar } from './export-bar';
import { useSessionDetail } from './use-session-detail';

export function DetailScreen() {
  const { t } = useFormatter();
  const deleteSession = useDeleteSession();
  const liveQuery = useSessionDetail();
  // A delete freezes the query, so that the closing screen does not turn into "not found".
  const [frozenQuery, setFrozenQuery] = useState<typeof liveQuery | null>(null);

  async function deleteAndGoBack({ session }: SessionDetail): Promise<void> {
    setFrozenQuery(liveQuery);
    if (await deleteSession(session)) goBack();
    else setFrozenQuery(null);
  }

  return (
    <RecordScreen
      query={frozenQuery ?? liveQuery}
      title={t('detail:title')}
      notFoundTitle={t('sessionNotFound.title')}
    >
      {(detail) => (
        <Screen
          isScrollable={false}
          header={
            <DetailHeader session={detail.session} onDelete={() => deleteAndGoBack(detail)} />
          }
          footer={<ExportBar session={detail.session} />}
        >
          <SaveErrorBanner />
          <DetailContent detail={detail} />
        </Screen>
      )}
    </RecordScreen>
  );
}
