import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { BulletList } from '@/design-system/bullet-list';
import { Gutter } from '@/design-system/gutter';
import { MenuRow } from '@/design-system/menu-row';
import { Section } from '@/design-system/section';
import { spacing } from '@/design-system/tokens';
import { getSessionNoise } from '@/domain/protector/protector-noise';
import type { Session } from '@/domain/session/session';
import { useFormatter } from '@/features/common/use-formatter';
import { ProtectorRow } from '@/features/protector/protector-row';

export function NextSteps({ session, steps }: { session: Session; steps: readonly string[] }) {
  const { t } = useFormatter();

  return (
    <Section variant="heading" title={t('exposure:nextSteps.title')}>
      <Gutter style={styles.steps}>
        <BulletList items={steps} />
      </Gutter>
      <MenuRow
        icon="standard"
        title={t('detail:allStandards.title')}
        caption={t('detail:allStandards.caption')}
        onPress={() => router.push(`/session/${session.id}/standards`)}
      />
      <ProtectorRow owner={{ type: 'session', id: session.id }} noise={getSessionNoise(session)} />
    </Section>
  );
}

const styles = StyleSheet.create({
  steps: { paddingVertical: spacing.md },
});
