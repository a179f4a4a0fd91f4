import type { Formatter } from '@/application/localization/formatter';
import type { ProtectorCheck } from '@/domain/protector/protector-check';
import type { ProtectorNoise } from '@/domain/protector/protector-noise';
import { assessProtector } from '@/domain/protector/protector-result';
import { formatValueWithUnit } from '@/features/common/text/figures';
import type { Html } from '@/features/report/html';
import {
  renderColumns,
  renderFinding,
  renderKeyValues,
  renderNote,
  renderParagraph,
  renderSection,
} from '@/features/report/report-parts';

import { describeProtector, formatRating } from './protector-text';

/** The PDF section of a session's or an assessment's check. Null without a saved check. */
export function renderProtectorSection(
  check: ProtectorCheck | null,
  noise: ProtectorNoise | null,
  formatter: Formatter,
): Html | null {
  if (check === null || noise === null) return null;
  const { t } = formatter;
  const protectorFields = [
    { label: t('protector:name'), value: check.protectorName },
    {
      label: t('protector:type.title'),
      value: check.method === 'niosh' ? t(`protector:type.${check.protectorType}`) : null,
    },
    { label: t('protector:scale'), value: formatRating(check, formatter) },
  ];

  const result = assessProtector(check, noise);
  if (result === null) {
    return renderSection(t('protector:title'), [
      renderKeyValues(protectorFields),
      renderParagraph(t('protector:lceqHint')),
    ]);
  }

  const text = describeProtector({ check, noise, result }, formatter);
  const figureFields = [text.appendixBLevel, text.lowestRating]
    .filter((figure) => figure !== null)
    .map((figure) => ({ label: figure.label, value: formatValueWithUnit(figure) }));
  return renderSection(t('protector:title'), [
    renderFinding(
      { ...text, advice: text.target, reasons: [text.advice, ...text.caveats] },
      text.protectedLevel,
    ),
    renderColumns([
      renderKeyValues([...protectorFields, ...figureFields]),
      renderKeyValues(text.calculation),
    ]),
    renderNote(text.basis),
    renderNote(t('protector:separateFromVerdict')),
  ]);
}
