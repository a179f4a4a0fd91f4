import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/design-system/icon';
import { IconButton } from '@/design-system/icon-button';
import { MenuRow } from '@/design-system/menu-row';
import { colors, spacing, type Tone } from '@/design-system/tokens';
import type { EventType, SessionEvent } from '@/domain/session/session-event';
import type { SessionDetail } from '@/features/common/queries/load-session-detail';
import { useFormatter } from '@/features/common/use-formatter';

import { describeEvent } from './event-text';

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
  const { title, caption, value } = describeEvent(event, detail, formatter);

  const isMark = event.type === 'mark';
  // A mark's edit button takes the column of the levels.
  const texts =
    isMark && value
      ? { caption: `${caption} · ${value} ${formatter.t('units.dbA')}` }
      : { caption, value };

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <View style={styles.summary}>
        <MenuRow
          {...APPEARANCES[event.type]}
          title={title}
          {...texts}
          accessory="none"
          isHighlighted={isSelected}
          onPress={() => onSelect(isSelected ? null : event)}
        />
      </View>
      {isMark && (
        <View style={styles.editButton}>
          <IconButton
            icon="edit"
            color="primary"
            accessibilityLabel={`${formatter.t('detail:events.editNote')}, ${title}`}
            onPress={() => onEditNote(event)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.surfaceSelected },
  summary: { flex: 1 },
  editButton: { marginLeft: -spacing.md, marginRight: spacing.xs },
});
