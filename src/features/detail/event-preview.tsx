import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/design-system/app-text';
import { Gutter } from '@/design-system/gutter';
import { MenuRow } from '@/design-system/menu-row';
import { Section } from '@/design-system/section';
import { spacing } from '@/design-system/tokens';
import type { SessionEvent } from '@/domain/session/session-event';
import type { SessionDetail } from '@/features/common/queries/load-session-detail';
import { useFormatter } from '@/features/common/use-formatter';

import { EditNoteDialog } from './edit-note-dialog';
import { EventRow } from './event-row';
import { describeEventCounts } from './event-text';

type EventPreviewProps = {
  detail: SessionDetail;
  selectedEvent: SessionEvent | null;
  onSelect: (event: SessionEvent | null) => void;
};

/** The first few events. The full list has its own screen, so nothing sits below thousands of rows. */
export function EventPreview({ detail, selectedEvent, onSelect }: EventPreviewProps) {
  const { session, previewEvents, listedEventCount } = detail;
  const formatter = useFormatter();
  const { t } = formatter;
  const [editedMark, setEditedMark] = useState<SessionEvent | null>(null);

  return (
    <>
      <Section
        variant="heading"
        title={t('detail:events.title')}
        trailingText={describeEventCounts(detail, formatter)}
      >
        {listedEventCount === 0 && (
          <Gutter style={styles.empty}>
            <AppText color="tertiary">{t('detail:events.empty')}</AppText>
          </Gutter>
        )}
        {previewEvents.map((event) => (
          <EventRow
            key={event.id}
            event={event}
            detail={detail}
            isSelected={event.id === selectedEvent?.id}
            onSelect={onSelect}
            onEditNote={setEditedMark}
          />
        ))}
        {listedEventCount > previewEvents.length && (
          <MenuRow
            icon="filter"
            title={t('detail:events.showAll')}
            value={formatter.formatNumber(listedEventCount)}
            onPress={() => router.push(`/session/${session.id}/events`)}
          />
        )}
      </Section>
      {editedMark && <EditNoteDialog mark={editedMark} onClose={() => setEditedMark(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: spacing.lg },
});
