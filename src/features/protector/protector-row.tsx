import { router } from 'expo-router';

import type { Formatter } from '@/application/localization/formatter';
import { MenuRow } from '@/design-system/menu-row';
import type { Tone } from '@/design-system/tokens';
import type { ProtectorCheck, ProtectorOwner } from '@/domain/protector/protector-check';
import type { ProtectorNoise } from '@/domain/protector/protector-noise';
import { assessProtector } from '@/domain/protector/protector-result';
import { useFormatter } from '@/features/common/use-formatter';

import { describeProtector, formatRating } from './protector-text';
import { useProtectorCheck } from './use-protector-check';

function summarizeCheck(
  check: ProtectorCheck | null,
  noise: ProtectorNoise,
  formatter: Formatter,
): { caption: string; iconTone?: Tone } {
  if (check === null) return { caption: formatter.t('protector:notChecked') };
  const result = assessProtector(check, noise);
  if (result === null) return { caption: formatter.t('protector:enterLceq'), iconTone: 'action' };
  const { title, tone } = describeProtector({ check, noise, result }, formatter);
  return { caption: `${formatRating(check, formatter)} · ${title}`, iconTone: tone };
}

type ProtectorRowProps = { owner: ProtectorOwner; noise: ProtectorNoise };

/** Summarizes the saved check of a session or an assessment, and opens its screen. */
export function ProtectorRow({ owner, noise }: ProtectorRowProps) {
  const formatter = useFormatter();
  const query = useProtectorCheck(owner);

  return (
    <MenuRow
      icon="protector"
      title={formatter.t('protector:title')}
      {...(query.status === 'ready' && summarizeCheck(query.data, noise, formatter))}
      onPress={() =>
        router.push({ pathname: `/${owner.type}/[id]/protector`, params: { id: owner.id } })
      }
    />
  );
}
