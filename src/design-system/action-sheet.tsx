import type { ButtonAction } from './button';
import { MenuRow } from './menu-row';
import { Section } from './section';
import { Sheet, type SheetProps } from './sheet';

export type SheetAction = ButtonAction & {
  caption?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

/** A menu that closes itself. An action may open a dialog or the share sheet at once. */
export function ActionSheet({
  actions,
  ...sheetProps
}: SheetProps & { actions: readonly SheetAction[] }) {
  return (
    <Sheet {...sheetProps}>
      <Section>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <MenuRow
            key={label}
            {...rowProps}
            title={label}
            accessory="none"
            onPress={() => {
              sheetProps.onClose();
              return onPress();
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
