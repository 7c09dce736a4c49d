import * as v from 'valibot';

const LEAD_IN_MS = 3000;
// Changing sides takes longer than getting ready.
const SIDE_CHANGE_MS = 5000;

export const holdTimerSchema = v.object({
  goalSeconds: v.number(),
  sideCount: v.number(),
  /** The measured seconds of each finished side. */
  sideResults: v.array(v.number()),
  clock: v.variant('status', [
    v.object({
      status: v.literal('running'),
      leadInMs: v.number(),
      leadInEndsAt: v.number(),
      endsAt: v.number(),
    }),
    v.object({ status: v.literal('paused'), remainingMs: v.number() }),
  ]),
});

/** Timestamps are epoch milliseconds, so the timer stays correct while JavaScript is suspended. */
export type HoldTimer = v.InferOutput<typeof holdTimerSchema>;

function createRunningClock(now: number, leadInMs: number, remainingMs: number): HoldTimer['clock'] {
  const leadInEndsAt = now + leadInMs;
  return { status: 'running', leadInMs, leadInEndsAt, endsAt: leadInEndsAt + remainingMs };
}

function getRemainingMs({ clock }: HoldTimer, now: number): number {
  if (clock.status === 'paused') return clock.remainingMs;
  return Math.max(0, clock.endsAt - Math.max(now, clock.leadInEndsAt));
}

export function startHoldTimer(goalSeconds: number, sideCount: number, now: number): HoldTimer {
  return {
    goalSeconds,
    sideCount,
    sideResults: [],
    clock: createRunningClock(now, LEAD_IN_MS, goalSeconds * 1000),
  };
}

export function pauseHoldTimer(timer: HoldTimer, now: number): HoldTimer {
  return { ...timer, clock: { status: 'paused', remainingMs: getRemainingMs(timer, now) } };
}

export function resumeHoldTimer(timer: HoldTimer, now: number): HoldTimer {
  if (timer.clock.status === 'running') return timer;
  return { ...timer, clock: createRunningClock(now, LEAD_IN_MS, timer.clock.remainingMs) };
}

/** Records the whole seconds held on the current side and starts the lead-in of the next. */
export function endHoldSide(timer: HoldTimer, now: number): HoldTimer {
  const heldSeconds = timer.goalSeconds - Math.ceil(getRemainingMs(timer, now) / 1000);
  return {
    ...timer,
    sideResults: [...timer.sideResults, heldSeconds],
    clock: createRunningClock(now, SIDE_CHANGE_MS, timer.goalSeconds * 1000),
  };
}

/** The seconds of the weaker side, or null while a side remains. */
export function getHoldResult({ sideResults, sideCount }: HoldTimer): number | null {
  return sideResults.length < sideCount ? null : Math.min(...sideResults);
}

/** Ends every side whose time ran out by now. */
export function advanceHoldTimer(timer: HoldTimer, now: number): HoldTimer {
  const { clock } = timer;
  if (getHoldResult(timer) !== null || clock.status === 'paused' || now < clock.endsAt) return timer;
  return advanceHoldTimer(endHoldSide(timer, clock.endsAt), now);
}
