import { router } from 'expo-router';

export function openArticle(articleId: string): void {
  router.push(`/article/${articleId}`);
}
