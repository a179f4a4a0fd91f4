import { getStandard, STANDARD_IDS, type StandardId } from '@/domain/exposure/standard';
import { useFormatter } from '@/features/common/use-formatter';

import { ChoiceRow } from './choice-row';

type StandardPickerProps = {
  title: string;
  value: StandardId;
  onSelect: (standardId: StandardId) => void;
};

export function StandardPicker(props: StandardPickerProps) {
  const { t } = useFormatter();
  const options = STANDARD_IDS.map((standardId) => ({
    value: standardId,
    label: getStandard(standardId).citation,
    caption: t(`exposure:standardRegion.${standardId}`),
  }));
  return <ChoiceRow {...props} icon="standard" options={options} />;
}
