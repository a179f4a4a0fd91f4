import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { SessionFilter } from '@/application/ports/storage';
import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { spacing } from '@/design-system/tokens';
import { useIsKeyboardVisible } from '@/design-system/use-is-keyboard-visible';
import { MIN_COMPARED_SESSION_COUNT } from '@/domain/comparison/session-comparison';
import { useApplication } from '@/features/common/application-context';
import { NoticeBanners } from '@/features/common/notice-banners';
import { QueryView } from '@/features/common/queries/query-view';
import { useQuery } from '@/features/common/queries/use-query';
import { SaveErrorBanner } from '@/features/common/recovery/save-error-banner';
import { useFormatter } from '@/features/common/use-formatter';

import { CompareBar } from './compare-bar';
import { EmptyListView } from './empty-list-view';
import { HomeTools } from './home-tools';
import { ListFilters } from './list-filters';
import { RecordingRow } from './recording-row';
import { SessionList } from './session-list';
import { StartBar } from './start-bar';
import { useSelection } from './use-selection';

const NO_FILTER: SessionFilter = {};
const LATEST_PAGE = { offset: 0, limit: MIN_COMPARED_SESSION_COUNT };

export function HomeScreen() {
  const { t } = useFormatter();
  const { library, recorder } = useApplication();
  const openSession = useStore(recorder.store, (state) => state.session);
  const isKeyboardVisible = useIsKeyboardVisible();
  const selection = useSelection();
  const [filter, setFilter] = useState(NO_FILTER);

  const latestQuery = useQuery(
    useCallback(() => library.listSessions(NO_FILTER, LATEST_PAGE), [library]),
  );
  const latestSessions = latestQuery.status === 'ready' ? latestQuery.data : [];
  const [latestSession] = latestSessions;
  const hasSessions = latestSession !== undefined;
  const canCompare = latestSessions.length >= MIN_COMPARED_SESSION_COUNT;

  // A filter left over from deleted sessions would hide the next one.
  if (!hasSessions && filter !== NO_FILTER) setFilter(NO_FILTER);

  function renderList() {
    return (
      <SessionList
        filter={filter}
        selection={selection}
        canRepeat={!openSession}
        header={
          <View style={styles.listHeader}>
            <SaveErrorBanner />
            <NoticeBanners />
            {hasSessions && <ListFilters filter={filter} onChange={setFilter} />}
            {hasSessions && !selection.sessionIds && (
              <HomeTools filter={filter} canCompare={canCompare} onCompare={selection.start} />
            )}
          </View>
        }
        emptyView={
          <EmptyListView
            hasSessions={hasSessions}
            isRecording={openSession !== null}
            onClearFilter={() => setFilter(NO_FILTER)}
          />
        }
      />
    );
  }

  function renderFooter() {
    if (isKeyboardVisible) return null;
    if (selection.sessionIds) return <CompareBar sessionIds={selection.sessionIds} />;
    return hasSessions && !openSession ? <StartBar latestSession={latestSession} /> : null;
  }

  const header = selection.sessionIds ? (
    <Header
      title={t('home:compare')}
      caption={t('home:selectionHint')}
      backIcon="close"
      onBack={selection.cancel}
    />
  ) : (
    <Header title={t('home:title')} />
  );

  return (
    <Screen isScrollable={false} header={header} footer={renderFooter()}>
      {openSession && <RecordingRow session={openSession} />}
      <QueryView query={latestQuery}>{renderList}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingBottom: spacing.xs },
});
