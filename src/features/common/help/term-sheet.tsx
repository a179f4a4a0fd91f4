import { AppText } from '@/design-system/app-text';
import { Button } from '@/design-system/button';
import { Gutter } from '@/design-system/gutter';
import { Sheet } from '@/design-system/sheet';
import { useFormatter } from '@/features/common/use-formatter';

import { TERMS_ARTICLE_ID } from './article-ids';
import { openArticle } from './open-article';

export type Term = 'leq' | 'peak' | 'cWeighting' | 'twa' | 'dose' | 'allowedTime';

type TermSheetProps = { term: Term; onClose: () => void };

/** Explains `term` above the current screen. Render it only while it is open. */
export function TermSheet({ term, onClose }: TermSheetProps) {
  const { t } = useFormatter();

  function openTermsArticle(): void {
    onClose();
    openArticle(TERMS_ARTICLE_ID);
  }

  return (
    <Sheet isVisible title={t(`knowledge:term.${term}.title`)} onClose={onClose}>
      <Gutter>
        <AppText color="secondary">{t(`knowledge:term.${term}.text`)}</AppText>
        <Button
          variant="secondary"
          icon="knowledge"
          label={t('knowledge:term.readMore')}
          onPress={openTermsArticle}
        />
      </Gutter>
    </Sheet>
  );
}
