import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BulletList } from '@/design-system/bullet-list';
import { Gutter } from '@/design-system/gutter';
import { Section } from '@/design-system/section';
import { spacing } from '@/design-system/tokens';
import { useFormatter } from '@/features/common/use-formatter';

type NextStepsSectionProps = {
  steps: readonly string[];
  footnote?: string;
  /** Rows below the steps. */
  children?: ReactNode;
};

export function NextStepsSection({ steps, footnote, children }: NextStepsSectionProps) {
  const { t } = useFormatter();
  return (
    <Section variant="heading" title={t('exposure:nextSteps.title')} footnote={footnote}>
      <Gutter style={styles.steps}>
        <BulletList items={steps} />
      </Gutter>
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  steps: { paddingVertical: spacing.md },
});
