import { useScrollToTop } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { Page, SessionFilter } from '@/application/ports/storage';
import { Divider } from '@/design-system/divider';
import { SectionHeader } from '@/design-system/section-header';
import { spacing } from '@/design-system/tokens';
import { MAX_COMPARED_SESSION_COUNT } from '@/domain/comparison/session-comparison';
import type { Session } from '@/domain/session/session';
import { useApplication } from '@/features/common/application-context';
import { QueryView } from '@/features/common/queries/query-view';
import { usePagedQuery } from '@/features/common/queries/use-paged-query';
import { useFormatter } from '@/features/common/use-formatter';

import { type DaySection, groupSessionsByDay } from './day-sections';
import { SessionRow } from './session-row';
import type { Selection } from './use-selection';

type SessionListProps = {
  filter: SessionFilter;
  selection: Selection;
  canRepeat: boolean;
  header: ReactElement;
  /** Shown when no session matches `filter`. */
  emptyView: ReactElement;
};

function renderSectionHeader({ section }: { section: DaySection }) {
  return (
    <View>
      <SectionHeader title={section.title} />
      <Divider />
    </View>
  );
}

const renderSectionFooter = () => <View style={styles.sectionFooter} />;

export function SessionList({ filter, selection, canRepeat, header, emptyView }: SessionListProps) {
  const formatter = useFormatter();
  const { library, services } = useApplication();
  const { clock, device } = services;
  const list = useRef<SectionList<Session, DaySection>>(null);
  useScrollToTop(list);

  const query = usePagedQuery(
    useCallback((page: Page) => library.listSessions(filter, page), [library, filter]),
  );
  const sessions = query.status === 'ready' ? query.data.items : null;
  const sections = useMemo(
    () => groupSessionsByDay(sessions ?? [], clock, formatter),
    [sessions, clock, formatter],
  );

  // "Today" may have become "Yesterday" while the app was in the background.
  useEffect(() => device.subscribeToVisibility(query.reload), [device, query.reload]);

  function renderRow({ item: session }: { item: Session }) {
    const isChecked = selection.sessionIds?.includes(session.id);
    return (
      <View>
        <SessionRow
          session={session}
          canRepeat={canRepeat}
          isChecked={isChecked}
          isDisabled={!isChecked && selection.sessionIds?.length === MAX_COMPARED_SESSION_COUNT}
          onToggle={selection.toggleSession}
        />
        <Divider />
      </View>
    );
  }

  return (
    <SectionList
      ref={list}
      sections={sections}
      renderItem={renderRow}
      renderSectionHeader={renderSectionHeader}
      renderSectionFooter={renderSectionFooter}
      stickySectionHeadersEnabled
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => emptyView}</QueryView>}
      onEndReached={query.loadMore}
      windowSize={9}
      indicatorStyle="white"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  sectionFooter: { height: spacing.sm },
});
