import { MEASURES } from '@aplomb/catalog';
import * as v from 'valibot';

import { holdTimerSchema } from './hold-timer';
import {
  getItemTarget,
  getSetAmount,
  type Amount,
  type LoggedSet,
  type Prescription,
  type PrescriptionItem,
  type SetPosition,
} from './prescription';
import { convertTarget } from './target-conversion';

const SESSION_IDLE_TIMEOUT_MS = 6 * 60 * 60 * 1000;
const MAX_COUNTED_IDLE_MS = 60 * 60 * 1000;

const swapSchema = v.object({ exerciseId: v.string(), measure: v.picklist(MEASURES) });
const restTimerSchema = v.object({ endsAt: v.number(), durationMs: v.number() });

export const sessionProgressSchema = v.object({
  /** Null once the warm-up is finished or skipped. */
  warmUpIndex: v.nullable(v.number()),
  /** The item on screen. When it has no set left, the session continues with the next one that has. */
  itemIndex: v.number(),
  skippedItemIndexes: v.array(v.number()),
  /** Keyed by item index. */
  swaps: v.record(v.string(), swapSchema),
  rest: v.nullable(restTimerSchema),
  hold: v.nullable(holdTimerSchema),
  /** A measured hold or an undone set, which is offered for logging instead of the target. */
  unloggedValue: v.nullable(v.number()),
});

export type Swap = v.InferOutput<typeof swapSchema>;
export type RestTimer = v.InferOutput<typeof restTimerSchema>;
/** Everything about a session in progress that its logged sets do not tell. */
export type SessionProgress = v.InferOutput<typeof sessionProgressSchema>;

export interface SessionState {
  prescription: Prescription;
  /** In logging order. */
  sets: LoggedSet[];
  progress: SessionProgress;
}

/** A prescription item with its swap and its logged sets applied. */
export interface SessionItem {
  itemIndex: number;
  exerciseId: string;
  swappedFrom: string | null;
  target: Amount;
  setCount: number;
  restSec: number;
  loggedSets: LoggedSet[];
  isSkipped: boolean;
  /** Null when every set is logged. */
  nextSetIndex: number | null;
}

export type UpcomingSet = SessionItem & SetPosition;

export type SessionStep =
  | { kind: 'warmUp'; warmUpIndex: number; item: PrescriptionItem }
  | { kind: 'set'; set: UpcomingSet }
  | { kind: 'rest'; rest: RestTimer; set: UpcomingSet }
  | { kind: 'complete' };

/** The progress of a new session, or of one whose sets were logged on another phone. */
export function createSessionProgress(sets: readonly LoggedSet[]): SessionProgress {
  const swaps: SessionProgress['swaps'] = {};
  for (const set of sets) {
    swaps[set.itemIndex] = { exerciseId: set.exerciseId, measure: getSetAmount(set).measure };
  }
  return {
    warmUpIndex: sets.length === 0 ? 0 : null,
    itemIndex: sets.at(-1)?.itemIndex ?? 0,
    skippedItemIndexes: [],
    swaps,
    rest: null,
    hold: null,
    unloggedValue: null,
  };
}

export function listSessionItems({ prescription, sets, progress }: SessionState): SessionItem[] {
  return prescription.items.map((item, itemIndex) => {
    const swap = progress.swaps[itemIndex];
    const exerciseId = swap?.exerciseId ?? item.exerciseId;
    const loggedSets = sets.filter((set) => set.itemIndex === itemIndex);
    const setIndexes = Array.from({ length: item.sets }, (_, setIndex) => setIndex);
    return {
      itemIndex,
      exerciseId,
      swappedFrom: exerciseId === item.exerciseId ? null : item.exerciseId,
      target: swap ? convertTarget(getItemTarget(item), swap.measure) : getItemTarget(item),
      setCount: item.sets,
      restSec: item.restSec,
      loggedSets,
      isSkipped: progress.skippedItemIndexes.includes(itemIndex),
      nextSetIndex:
        setIndexes.find((setIndex) => !loggedSets.some((set) => set.setIndex === setIndex)) ?? null,
    };
  });
}

/** The next set of each item that has one and is not skipped, from firstItemIndex on and wrapping around. */
export function listUpcomingSets(state: SessionState, firstItemIndex: number): UpcomingSet[] {
  const items = listSessionItems(state);
  return [...items.slice(firstItemIndex), ...items.slice(0, firstItemIndex)].flatMap((item) =>
    item.isSkipped || item.nextSetIndex === null ? [] : [{ ...item, setIndex: item.nextSetIndex }],
  );
}

export function getSessionStep(state: SessionState): SessionStep {
  const { warmUpIndex, itemIndex, rest } = state.progress;
  if (warmUpIndex !== null && state.sets.length === 0) {
    const item = state.prescription.warmUpItems[warmUpIndex];
    if (item) return { kind: 'warmUp', warmUpIndex, item };
  }
  const [set] = listUpcomingSets(state, itemIndex);
  if (!set) return { kind: 'complete' };
  return rest ? { kind: 'rest', rest, set } : { kind: 'set', set };
}

/** lastActivityAt is the time of the last logged set, or the start time of a session without one. */
export function isSessionAbandoned(lastActivityAt: string, now: number): boolean {
  return now - Date.parse(lastActivityAt) >= SESSION_IDLE_TIMEOUT_MS;
}

/** A session that is finished long after its last set ends at that set, so that its duration stays true. */
export function getSessionEndTime(lastActivityAt: string, now: number): string {
  const idleMs = now - Date.parse(lastActivityAt);
  return idleMs < 0 || idleMs > MAX_COUNTED_IDLE_MS ? lastActivityAt : new Date(now).toISOString();
}
