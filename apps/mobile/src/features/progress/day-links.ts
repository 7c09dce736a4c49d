import type { DaySummary } from '@/features/training/day-summaries';

export interface DayLink {
  kind: 'logged' | 'extra' | 'planned';
  nameKey: string | undefined;
  href: string;
}

/** The screens that a calendar day can open: its logs, and its planned session unless that has a log. */
export function listDayLinks({ planDay, session, extraSessions }: DaySummary): DayLink[] {
  const sessionLinks = [...(session ? [session] : []), ...extraSessions].map(
    ({ id, endedAt, isExtra, nameKey }): DayLink => ({
      kind: isExtra ? 'extra' : 'logged',
      nameKey,
      href: endedAt === null ? '/session' : `/history/${id}`,
    }),
  );
  if (session || planDay?.type !== 'training') return sessionLinks;
  return [
    { kind: 'planned', nameKey: planDay.template?.nameKey, href: `/plan-days/${planDay.id}` },
    ...sessionLinks,
  ];
}
