import { router } from 'expo-router';

import { Button } from '@/design-system/button';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { MIN_COMPARED_SESSION_COUNT } from '@/domain/comparison/session-comparison';
import { useFormatter } from '@/features/common/use-formatter';

export function CompareBar({ sessionIds }: { sessionIds: readonly string[] }) {
  const { t } = useFormatter();

  return (
    <StickyActionBar>
      <Button
        icon="compare"
        label={t('home:compareSelected', { selectedCount: sessionIds.length })}
        isDisabled={sessionIds.length < MIN_COMPARED_SESSION_COUNT}
        onPress={() => router.push(`/compare?ids=${sessionIds.join(',')}`)}
      />
    </StickyActionBar>
  );
}
