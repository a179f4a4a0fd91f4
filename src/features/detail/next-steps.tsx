import { router } from 'expo-router';

import { MenuRow } from '@/design-system/menu-row';
import { getSessionNoise } from '@/domain/protector/protector-noise';
import type { Session } from '@/domain/session/session';
import { NextStepsSection } from '@/features/common/results/next-steps-section';
import { useFormatter } from '@/features/common/use-formatter';
import { ProtectorRow } from '@/features/protector/protector-row';

export function NextSteps({ session, steps }: { session: Session; steps: readonly string[] }) {
  const { t } = useFormatter();

  return (
    <NextStepsSection steps={steps}>
      <MenuRow
        icon="standard"
        title={t('detail:allStandards.title')}
        caption={t('detail:allStandards.caption')}
        onPress={() => router.push(`/session/${session.id}/standards`)}
      />
      <ProtectorRow owner={{ type: 'session', id: session.id }} noise={getSessionNoise(session)} />
    </NextStepsSection>
  );
}
