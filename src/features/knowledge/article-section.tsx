import type { IconName } from '@/design-system/icon';
import { MenuRow } from '@/design-system/menu-row';
import { Section } from '@/design-system/section';
import { openArticle } from '@/features/common/help/open-article';

import type { Article, ArticleTag } from './articles';

const TAG_ICONS: Record<ArticleTag, IconName> = {
  basics: 'waveform',
  hvac: 'hvac',
  construction: 'construction',
  hearingProtection: 'protector',
};

type ArticleSectionProps = { title: string; articles: readonly Article[] };

export function ArticleSection({ title, articles }: ArticleSectionProps) {
  if (articles.length === 0) return null;
  return (
    <Section title={title}>
      {articles.map((article) => (
        <MenuRow
          key={article.id}
          icon={TAG_ICONS[article.tag]}
          title={article.title}
          caption={article.summary}
          onPress={() => openArticle(article.id)}
        />
      ))}
    </Section>
  );
}
