import type { Choice } from './choice';
import { MenuRow } from './menu-row';
import { Section } from './section';
import { Sheet, type SheetProps } from './sheet';

type OptionSheetProps<Value> = SheetProps & {
  options: readonly (Choice<Value> & { caption?: string })[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  footnote?: string;
};

/** A single choice that closes on selection. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  footnote,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <Section footnote={footnote}>
        {options.map((option) => (
          <MenuRow
            key={String(option.value)}
            title={option.label}
            caption={option.caption}
            accessory="radio"
            isChecked={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
