import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/design-system/app-text';
import { Button } from '@/design-system/button';
import { ChipGroup } from '@/design-system/chip-group';
import { Gutter } from '@/design-system/gutter';
import { MenuRow } from '@/design-system/menu-row';
import { SegmentedControl } from '@/design-system/segmented-control';
import { Sheet } from '@/design-system/sheet';
import { spacing } from '@/design-system/tokens';
import {
  ROOM_RATING_SCALES,
  ROOM_TARGET_VALUES,
  type RoomRatingScale,
  type RoomTarget,
} from '@/domain/room-rating/room-target';
import { formatRoomTarget } from '@/features/common/text/room-rating-text';
import { useFormatter } from '@/features/common/use-formatter';

const SCALE_OPTIONS = ROOM_RATING_SCALES.map((scale) => ({ value: scale, label: scale }));

type RoomTargetRowProps = {
  value: RoomTarget | null;
  onSelect: (target: RoomTarget | null) => void;
};

/** A row for a `Section`, which opens a sheet with the NC and NR curves. */
export function RoomTargetRow({ value: target, onSelect }: RoomTargetRowProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const [isOpen, setIsOpen] = useState(false);
  const [scale, setScale] = useState<RoomRatingScale>(target?.scale ?? 'NC');

  function selectTarget(newTarget: RoomTarget | null): void {
    setIsOpen(false);
    onSelect(newTarget);
  }

  return (
    <>
      <MenuRow
        icon="target"
        title={t('setup:roomTarget')}
        caption={target ? formatRoomTarget(target, formatter) : t('setup:noTarget')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('setup:roomTarget')} onClose={() => setIsOpen(false)}>
        <Gutter style={styles.content}>
          <SegmentedControl
            accessibilityLabel={t('setup:roomTarget')}
            options={SCALE_OPTIONS}
            value={scale}
            onChange={setScale}
          />
          <ChipGroup<number>
            accessibilityLabel={scale}
            options={ROOM_TARGET_VALUES.map((value) => ({
              value,
              label: formatRoomTarget({ scale, value }, formatter),
            }))}
            value={target?.scale === scale ? target.value : 0}
            onSelect={(value) => selectTarget({ scale, value })}
          />
          <AppText variant="caption" color="tertiary">
            {t('setup:targetHint')}
          </AppText>
          {target && (
            <Button variant="secondary" label={t('clear')} onPress={() => selectTarget(null)} />
          )}
        </Gutter>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
