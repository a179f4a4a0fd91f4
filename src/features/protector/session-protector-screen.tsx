import { getSessionNoise } from '@/domain/protector/protector-noise';
import { SessionRoute } from '@/features/common/queries/session-route';
import { useFormatter } from '@/features/common/use-formatter';

import { ProtectorScreen } from './protector-screen';

export function SessionProtectorScreen() {
  const { t } = useFormatter();
  return (
    <SessionRoute title={t('protector:title')}>
      {(session) => (
        <ProtectorScreen
          owner={{ type: 'session', id: session.id }}
          noise={getSessionNoise(session)}
        />
      )}
    </SessionRoute>
  );
}
