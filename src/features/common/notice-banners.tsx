import { router, useIsFocused } from 'expo-router';
import { useStore } from 'zustand';

import type { Notice } from '@/application/notices';
import { Banner } from '@/design-system/banner';

import { useApplication } from './application-context';
import { useFormatter } from './use-formatter';

function NoticeBanner({ notice, onDismiss }: { notice: Notice; onDismiss: () => void }) {
  const { t } = useFormatter();
  // Home and Meter both show the notices and stay mounted.
  const isFocused = useIsFocused();
  const session = notice.type === 'discarded' ? undefined : notice.session;

  function openSession(sessionId: string): void {
    onDismiss();
    router.push(`/session/${sessionId}`);
  }

  return (
    <Banner
      tone="primary"
      title={t(`home:notice.${notice.type}.title`)}
      message={t(`home:notice.${notice.type}.message`, { name: session?.name })}
      action={session && { label: t('home:notice.open'), onPress: () => openSession(session.id) }}
      onDismiss={onDismiss}
      shouldAnnounce={isFocused}
    />
  );
}

/** One dismissible banner for each of `application.notices`. */
export function NoticeBanners() {
  const { store, dismissNotice } = useApplication().notices;
  const { notices } = useStore(store);
  return notices.map((notice, index) => (
    <NoticeBanner key={index} notice={notice} onDismiss={() => dismissNotice(notice)} />
  ));
}
