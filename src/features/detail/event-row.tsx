import { StyleSheet, View } from 'react-native';

import { Button } from '@/design-system/button';
import type { IconName } from '@/design-system/icon';
import { MenuRow } from '@/design-system/menu-row';
import { colors, sizes, spacing, type Tone } from '@/design-system/tokens';
import type { EventType, SessionEvent } from '@/domain/session/session-event';
import { useFormatter } from '@/features/common/use-formatter';

import { describeEvent } from './event-text';
import type { SessionDetail } from './load-session-detail';

const APPEARANCES: Record<EventType, { icon: IconName; iconTone?: Tone }> = {
  breachStart: { icon: 'alert', iconTone: 'overLimit' },
  breachEnd: { icon: 'arrowDown' },
  sustained: { icon: 'sustained', iconTone: 'action' },
  peak: { icon: 'peak', iconTone: 'action' },
  overload: { icon: 'microphoneOff', iconTone: 'action' },
  mark: { icon: 'mark', iconTone: 'primary' },
  pause: { icon: 'pause' },
};

type EventRowProps = {
  event: SessionEvent;
  detail: SessionDetail;
  isSelected: boolean;
  /** Receives null when the selected row is tapped again. */
  onSelect: (event: SessionEvent | null) => void;
  onEditNote: (mark: SessionEvent) => void;
};

export function EventRow({ event, detail, isSelected, onSelect, onEditNote }: EventRowProps) {
  const formatter = useFormatter();

  return (
    <>
      <MenuRow
        {...describeEvent(event, detail, formatter)}
        {...APPEARANCES[event.type]}
        accessory="none"
        isHighlighted={isSelected}
        onPress={() => onSelect(isSelected ? null : event)}
      />
      {isSelected && event.type === 'mark' && (
        <View style={styles.actions}>
          <Button
            variant="text"
            icon="edit"
            label={formatter.t('detail:events.editNote')}
            onPress={() => onEditNote(event)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    alignItems: 'flex-start',
    marginTop: -spacing.sm,
    paddingLeft: spacing.gutter + sizes.icon + spacing.md,
    backgroundColor: colors.surfaceSelected,
  },
});
