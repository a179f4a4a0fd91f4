import { router } from 'expo-router';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/design-system/button';
import { Divider } from '@/design-system/divider';
import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { StateView } from '@/design-system/state-view';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { useApplication } from '@/features/common/application-context';
import { goBack } from '@/features/common/go-back';
import { QueryView } from '@/features/common/queries/query-view';
import { usePagedQuery } from '@/features/common/queries/use-paged-query';
import { useFormatter } from '@/features/common/use-formatter';

import { AssessmentRow } from './assessment-row';

export function AssessmentListScreen() {
  const { assessments } = useApplication();
  const { t } = useFormatter();
  const query = usePagedQuery(assessments.listAssessments);

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('assessment:title')} onBack={goBack} />}
      footer={
        <StickyActionBar>
          <Button
            icon="add"
            label={t('assessment:new.title')}
            onPress={() => router.push('/assessment/new')}
          />
        </StickyActionBar>
      }
    >
      <QueryView query={query}>
        {({ items }) => (
          <FlatList
            data={items}
            keyExtractor={(assessment) => assessment.id}
            renderItem={({ item }) => <AssessmentRow assessment={item} />}
            onEndReached={query.loadMore}
            indicatorStyle="white"
            contentContainerStyle={styles.content}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={items.length > 0 ? Divider : null}
            ListFooterComponent={items.length > 0 ? Divider : null}
            ListEmptyComponent={
              <StateView
                icon="tasks"
                title={t('assessment:list.emptyTitle')}
                message={t('assessment:list.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
