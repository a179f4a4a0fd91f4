import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/design-system/app-text';
import { Gutter } from '@/design-system/gutter';
import { Header } from '@/design-system/header';
import { Note } from '@/design-system/note';
import { Screen } from '@/design-system/screen';
import { spacing } from '@/design-system/tokens';
import { goBack } from '@/features/common/go-back';
import { NotFoundScreen } from '@/features/common/not-found-screen';
import { useFormatter } from '@/features/common/use-formatter';

import { ArticleBody } from './article-body';
import { ArticleSection } from './article-section';
import { useArticles } from './use-articles';

export function ArticleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t, language } = useFormatter();
  const articles = useArticles();
  const article = articles.find((candidate) => candidate.id === id);
  if (article === undefined) return <NotFoundScreen />;

  return (
    <Screen header={<Header title={t(`knowledge:tag.${article.tag}`)} onBack={goBack} />}>
      <Gutter style={styles.introduction}>
        <AppText role="heading" variant="title">
          {article.title}
        </AppText>
        <AppText color="tertiary">{article.summary}</AppText>
        {article.lang !== language && <Note icon="language" text={t('knowledge:englishOnly')} />}
      </Gutter>
      <ArticleBody markdown={article.body} />
      <ArticleSection
        title={t('knowledge:related')}
        articles={articles.filter((other) => other.tag === article.tag && other !== article)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingTop: spacing.sm },
});
