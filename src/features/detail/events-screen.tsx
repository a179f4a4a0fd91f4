import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/design-system/chip-group';
import { Gutter } from '@/design-system/gutter';
import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { StateView } from '@/design-system/state-view';
import { colors, sizes, spacing } from '@/design-system/tokens';
import { LISTED_EVENT_TYPES, type SessionEvent } from '@/domain/session/session-event';
import { useApplication } from '@/features/common/application-context';
import { goBack } from '@/features/common/go-back';
import type { SessionDetail } from '@/features/common/queries/load-session-detail';
import { QueryView } from '@/features/common/queries/query-view';
import { RecordScreen } from '@/features/common/queries/record-screen';
import { usePagedQuery } from '@/features/common/queries/use-paged-query';
import { useFormatter } from '@/features/common/use-formatter';

import { EditNoteDialog } from './edit-note-dialog';
import { EventRow } from './event-row';
import { type EventFilter, listEventFilters } from './event-text';
import { Timeline } from './timeline';
import { useSessionDetail } from './use-session-detail';

export function EventsScreen() {
  const { t } = useFormatter();
  const query = useSessionDetail();

  return (
    <RecordScreen
      query={query}
      title={t('detail:events.title')}
      notFoundTitle={t('sessionNotFound.title')}
    >
      {(detail) => <EventBrowser detail={detail} />}
    </RecordScreen>
  );
}

/** The timeline does not scroll, so the highlight of any row is in view. */
function EventBrowser({ detail }: { detail: SessionDetail }) {
  const { library } = useApplication();
  const formatter = useFormatter();
  const { t } = formatter;
  const sessionId = detail.session.id;
  const [filter, setFilter] = useState<EventFilter>('all');
  const [selectedEvent, setSelectedEvent] = useState<SessionEvent | null>(null);
  const [editedMark, setEditedMark] = useState<SessionEvent | null>(null);
  const query = usePagedQuery<SessionEvent>(
    useCallback(
      (page) =>
        library.listEvents(sessionId, filter === 'all' ? LISTED_EVENT_TYPES : [filter], page),
      [library, sessionId, filter],
    ),
  );

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('detail:events.title')} onBack={goBack} />}
    >
      <Gutter style={styles.timeline}>
        <Timeline detail={detail} selectedEvent={selectedEvent} />
      </Gutter>
      <ChipGroup
        isScrollable
        accessibilityLabel={t('detail:events.filterLabel')}
        options={listEventFilters(detail, formatter)}
        value={filter}
        onSelect={(nextFilter) => {
          setFilter(nextFilter);
          setSelectedEvent(null);
        }}
      />
      <QueryView query={query}>
        {({ items }) => (
          <FlatList
            // A new filter starts at its first row.
            key={filter}
            testID="event-list"
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <View style={styles.row}>
                <EventRow
                  event={item}
                  detail={detail}
                  isSelected={item.id === selectedEvent?.id}
                  onSelect={setSelectedEvent}
                  onEditNote={setEditedMark}
                />
              </View>
            )}
            ListEmptyComponent={<StateView icon="chart" title={t('detail:events.empty')} />}
            onEndReached={query.loadMore}
            indicatorStyle="white"
            style={styles.list}
          />
        )}
      </QueryView>
      {editedMark && <EditNoteDialog mark={editedMark} onClose={() => setEditedMark(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingBottom: spacing.sm },
  list: { marginTop: spacing.xs, borderTopWidth: sizes.hairline, borderColor: colors.hairline },
  row: {
    borderBottomWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
});
