import { router } from 'expo-router';
import { memo, useRef, useState } from 'react';

import { ActionSheet } from '@/design-system/action-sheet';
import { DataRow } from '@/design-system/data-row';
import { Metric } from '@/design-system/metric';
import { MetricGrid } from '@/design-system/metric-grid';
import { Note } from '@/design-system/note';
import { SwipeToDelete } from '@/design-system/swipe-to-delete';
import { useIsNarrow } from '@/design-system/use-is-stacked';
import type { Session } from '@/domain/session/session';
import { getStatusTone } from '@/features/common/results/status-tone';
import { useDeleteSession } from '@/features/common/use-delete-session';
import { useFormatter } from '@/features/common/use-formatter';

import { describeSessionRow } from './session-row-text';

type SessionRowProps = {
  session: Session;
  canRepeat: boolean;
  /** Defined while sessions are being selected for a comparison. */
  isChecked: boolean | undefined;
  isDisabled: boolean;
  onToggle: (sessionId: string) => void;
};

export const SessionRow = memo(function SessionRow({
  session,
  canRepeat,
  isChecked,
  isDisabled,
  onToggle,
}: SessionRowProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const deleteSession = useDeleteSession();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isSwiping = useRef(false);
  const isNarrow = useIsNarrow();
  const text = describeSessionRow(session, formatter);

  const repeatAction = {
    label: t('home:repeat'),
    icon: 'reset',
    onPress: () => router.push(`/new-session?from=${session.id}`),
  } as const;
  const compareAction = {
    label: t('home:compare'),
    icon: 'compare',
    onPress: () => onToggle(session.id),
  } as const;
  const deleteAction = {
    label: t('delete'),
    icon: 'delete',
    isDestructive: true,
    onPress: () => deleteSession(session),
  } as const;
  const isSelecting = isChecked !== undefined;
  const allActions = [...(canRepeat ? [repeatAction] : []), compareAction, deleteAction];
  const actions = isSelecting ? [] : allActions;

  function openSession(): void {
    if (!isSwiping.current) router.push(`/session/${session.id}`);
  }

  function openMenu(): void {
    if (!isSwiping.current) setIsMenuOpen(true);
  }

  return (
    <SwipeToDelete
      isEnabled={!isSelecting}
      onSwipingChange={(value) => (isSwiping.current = value)}
      onDelete={deleteAction.onPress}
    >
      <DataRow
        tone={getStatusTone(text.status)}
        title={session.name}
        badgeLabel={text.statusLabel}
        caption={text.caption}
        accessibilityLabel={text.accessibilityLabel}
        accessibilityActions={actions.map(({ icon, label }) => ({ name: icon, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ icon }) => icon === nativeEvent.actionName)?.onPress()
        }
        isChecked={isChecked}
        isDisabled={isDisabled}
        onPress={isSelecting ? compareAction.onPress : openSession}
        onLongPress={isSelecting ? undefined : openMenu}
      >
        <MetricGrid columnCount={isNarrow || isSelecting ? undefined : text.figures.length}>
          {text.figures.map(({ label, value }) => (
            <Metric key={label} isInline label={label} value={value} />
          ))}
        </MetricGrid>
        {text.room && <Note icon="bands" color={text.room.tone} text={text.room.text} />}
      </DataRow>
      <ActionSheet
        isVisible={isMenuOpen}
        title={session.name}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </SwipeToDelete>
  );
});
