import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/design-system/chip-group';
import { Gutter } from '@/design-system/gutter';
import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { SearchField } from '@/design-system/search-field';
import { StateView } from '@/design-system/state-view';
import { spacing } from '@/design-system/tokens';
import { useFormatter } from '@/features/common/use-formatter';

import { ArticleSection } from './article-section';
import { ARTICLE_TAGS, searchArticles } from './articles';
import { useArticles } from './use-articles';

const TAG_FILTERS = ['all', ...ARTICLE_TAGS] as const;

export function KnowledgeScreen() {
  const { t } = useFormatter();
  const [query, setQuery] = useState('');
  const [tagFilter, setTagFilter] = useState<(typeof TAG_FILTERS)[number]>('all');
  const articles = useArticles().filter(({ tag }) => tagFilter === 'all' || tag === tagFilter);

  function clearFilters(): void {
    setQuery('');
    setTagFilter('all');
  }

  function renderTopics() {
    return ARTICLE_TAGS.map((tag) => (
      <ArticleSection
        key={tag}
        title={t(`knowledge:tag.${tag}`)}
        articles={articles.filter((article) => article.tag === tag)}
      />
    ));
  }

  function renderSearchResults() {
    const results = searchArticles(articles, query);
    return results.length > 0 ? (
      <ArticleSection
        title={t('knowledge:resultCount', { count: results.length })}
        articles={results}
      />
    ) : (
      <StateView
        kind="notFound"
        title={t('knowledge:noResults.title')}
        message={t('knowledge:noResults.message')}
        action={{ label: t('knowledge:noResults.action'), onPress: clearFilters }}
      />
    );
  }

  return (
    <Screen header={<Header title={t('tabs.knowledge')} />} contentStyle={styles.content}>
      <View style={styles.filters}>
        <Gutter>
          <SearchField label={t('knowledge:search')} value={query} onChangeText={setQuery} />
        </Gutter>
        <ChipGroup
          isScrollable
          accessibilityLabel={t('knowledge:filter')}
          options={TAG_FILTERS.map((value) => ({ value, label: t(`knowledge:tag.${value}`) }))}
          value={tagFilter}
          onSelect={setTagFilter}
        />
      </View>
      {query.trim() === '' ? renderTopics() : renderSearchResults()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  filters: { gap: spacing.xs },
});
