import { router } from 'expo-router';
import { useState } from 'react';

import { ActionSheet } from '@/design-system/action-sheet';
import { Header } from '@/design-system/header';
import type { Session } from '@/domain/session/session';
import { goBack } from '@/features/common/go-back';
import { useFormatter } from '@/features/common/use-formatter';

type DetailHeaderProps = { session: Session; onDelete: () => Promise<void> };

export function DetailHeader({ session, onDelete }: DetailHeaderProps) {
  const { t } = useFormatter();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <Header
        title={session.name}
        onBack={goBack}
        action={{
          icon: 'more',
          accessibilityLabel: t('moreActions'),
          onPress: () => setIsMenuOpen(true),
        }}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={session.name}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            icon: 'edit',
            label: t('edit'),
            onPress: () => router.push(`/session/${session.id}/edit`),
          },
          {
            icon: 'duplicate',
            label: t('detail:duplicateSetup'),
            onPress: () => router.push({ pathname: '/new-session', params: { from: session.id } }),
          },
          { icon: 'delete', label: t('delete'), isDestructive: true, onPress: onDelete },
        ]}
      />
    </>
  );
}
