import { router } from 'expo-router';

import { Button } from '@/design-system/button';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import type { Session } from '@/domain/session/session';
import { useFormatter } from '@/features/common/use-formatter';

export function ExportBar({ session }: { session: Session }) {
  const { t } = useFormatter();

  return (
    <StickyActionBar>
      <Button
        icon="pdf"
        label={t('detail:export.pdf')}
        onPress={() => router.push(`/session/${session.id}/report`)}
      />
    </StickyActionBar>
  );
}
