import type { Formatter } from '@/application/localization/formatter';
import type { Clock } from '@/application/ports/device';
import type { Session } from '@/domain/session/session';

export type DaySection = { key: string; title: string; data: Session[] };

/** Groups by the calendar day at each session's site, in the order in which the days appear. */
export function groupSessionsByDay(
  sessions: readonly Session[],
  clock: Clock,
  { formatDayHeading }: Formatter,
): DaySection[] {
  const sections = new Map<string, DaySection>();
  for (const session of sessions) {
    const title = formatDayHeading(Date.parse(session.startedAt), session.utcOffsetMin, clock);
    const section = sections.get(title) ?? { key: title, title, data: [] };
    section.data.push(session);
    sections.set(title, section);
  }
  return [...sections.values()];
}
