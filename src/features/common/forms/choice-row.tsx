import { useState } from 'react';

import type { Choice } from '@/design-system/choice';
import type { IconName } from '@/design-system/icon';
import { MenuRow } from '@/design-system/menu-row';
import { OptionSheet } from '@/design-system/option-sheet';

type ChoiceRowProps<Value> = {
  title: string;
  icon?: IconName;
  options: readonly (Choice<Value> & { caption?: string })[];
  value: Value;
  onSelect: (value: Value) => void;
  footnote?: string;
};

/** A menu row that shows the chosen option and opens a sheet with all of them. */
export function ChoiceRow<Value extends string | number | null>({
  icon,
  ...sheetProps
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const caption = options.find((option) => option.value === value)?.label;

  return (
    <>
      <MenuRow icon={icon} title={title} caption={caption} onPress={() => setIsOpen(true)} />
      <OptionSheet {...sheetProps} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
