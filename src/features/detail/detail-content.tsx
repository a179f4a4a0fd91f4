import { useRef, useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { Gutter } from '@/design-system/gutter';
import { SectionHeader } from '@/design-system/section-header';
import { spacing } from '@/design-system/tokens';
import { getStandard } from '@/domain/exposure/standard';
import type { SessionEvent } from '@/domain/session/session-event';
import type { SessionDetail } from '@/features/common/queries/load-session-detail';
import { describeVerdict } from '@/features/common/text/verdict-text';
import { useFormatter } from '@/features/common/use-formatter';

import { EventPreview } from './event-preview';
import { FactSections } from './fact-sections';
import { NextSteps } from './next-steps';
import { ResultSummary } from './result-summary';
import { RoomSection } from './room-section';
import { Timeline } from './timeline';

export function DetailContent({ detail }: { detail: SessionDetail }) {
  const { session } = detail;
  const { t } = useFormatter();
  const scrollView = useRef<ScrollView>(null);
  const timelineY = useRef(0);
  const scrollY = useRef(0);
  const [selectedEvent, setSelectedEvent] = useState<SessionEvent | null>(null);

  const verdict = describeVerdict(session, getStandard(session.standardId), t);
  const roomSection = session.octaveBandLevelsDb && (
    <RoomSection bandLevelsDb={session.octaveBandLevelsDb} roomTarget={session.roomTarget} />
  );
  // Where hearing is not at risk, the room rating is the result that the user came for.
  const isRoomFirst = verdict.status === 'ok';

  async function scrollToTimeline(): Promise<void> {
    if (scrollY.current <= timelineY.current) return;
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
    scrollView.current?.scrollTo({ y: timelineY.current, animated: !isMotionReduced });
  }

  function selectEvent(event: SessionEvent | null): void {
    setSelectedEvent(event);
    if (event !== null) void scrollToTimeline();
  }

  return (
    <ScrollView
      ref={scrollView}
      indicatorStyle="white"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        scrollY.current = nativeEvent.contentOffset.y;
      }}
      contentContainerStyle={styles.content}
    >
      <ResultSummary session={session} verdict={verdict} />
      {isRoomFirst && roomSection}
      <View
        onLayout={({ nativeEvent }) => {
          timelineY.current = nativeEvent.layout.y;
        }}
      >
        {isRoomFirst && roomSection && (
          <SectionHeader variant="heading" title={t('detail:timeline.title')} />
        )}
        <Gutter>
          <Timeline detail={detail} selectedEvent={selectedEvent} />
        </Gutter>
      </View>
      <EventPreview detail={detail} selectedEvent={selectedEvent} onSelect={selectEvent} />
      <NextSteps session={session} steps={verdict.nextSteps} />
      {!isRoomFirst && roomSection}
      <FactSections detail={detail} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
