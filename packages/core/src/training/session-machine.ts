import {
  advanceHoldTimer,
  endHoldSide,
  getHoldResult,
  pauseHoldTimer,
  resumeHoldTimer,
  startHoldTimer,
  type HoldTimer,
} from './hold-timer';
import { getSetAmount, isValidAmount, toSetResult, type LoggedSet, type SetPosition } from './prescription';
import {
  getSessionStep,
  listUpcomingSets,
  type SessionProgress,
  type SessionState,
  type Swap,
} from './session-state';

export const REST_EXTENSION_SECONDS = 15;

export type SessionAction =
  | ({ type: 'logSet'; value: number } & SetPosition)
  | { type: 'undoSet' }
  | { type: 'skipRest' }
  | { type: 'extendRest' }
  | { type: 'finishWarmUpItem'; warmUpIndex: number }
  | { type: 'skipWarmUp' }
  | { type: 'startHold'; goalSeconds: number; sideCount: number }
  | { type: 'pauseHold' }
  | { type: 'resumeHold' }
  | { type: 'endHoldSide' }
  | { type: 'resetHold' }
  | { type: 'swapExercise'; itemIndex: number; swap: Swap }
  | { type: 'jumpToItem'; itemIndex: number }
  | { type: 'skipItem'; itemIndex: number }
  /** Changes nothing but the timers that have run out. */
  | { type: 'advanceTimers' };

const NO_SET_ATTEMPT = { hold: null, unloggedValue: null };

function updateProgress(state: SessionState, changes: Partial<SessionProgress>): SessionState {
  return { ...state, progress: { ...state.progress, ...changes } };
}

/** A circuit goes on with the item that is fewest rounds along; straight sets stay on their item. */
function selectNextItem(state: SessionState, itemIndex: number): SessionState {
  if (state.prescription.format === 'sets') return updateProgress(state, { itemIndex });
  const [nextSet] = listUpcomingSets(state, itemIndex + 1).sort(
    (first, second) => first.setIndex - second.setIndex,
  );
  return updateProgress(state, { itemIndex: nextSet?.itemIndex ?? itemIndex });
}

function logSet(state: SessionState, position: SetPosition, value: number, now: number): SessionState {
  const step = getSessionStep(state);
  if (step.kind !== 'set') return state;
  const { itemIndex, setIndex, exerciseId, swappedFrom, target, restSec } = step.set;
  // A repeated action names a position that is already logged.
  if (position.itemIndex !== itemIndex || position.setIndex !== setIndex) return state;
  const amount = { measure: target.measure, value };
  if (!isValidAmount(amount)) return state;

  // loggedAt orders the sets after a restart, so it increases even when the clock goes back.
  const previousSet = state.sets.at(-1);
  const loggedAt = new Date(
    previousSet ? Math.max(now, Date.parse(previousSet.loggedAt) + 1) : now,
  ).toISOString();
  const set: LoggedSet = { itemIndex, setIndex, exerciseId, swappedFrom, loggedAt, ...toSetResult(amount) };
  const loggedState = selectNextItem({ ...state, sets: [...state.sets, set] }, itemIndex);

  const durationMs = getSessionStep(loggedState).kind === 'complete' ? 0 : restSec * 1000;
  const rest = durationMs > 0 ? { endsAt: now + durationMs, durationMs } : null;
  return updateProgress(loggedState, { ...NO_SET_ATTEMPT, warmUpIndex: null, rest });
}

function jumpToItem(state: SessionState, itemIndex: number): SessionState {
  const skippedItemIndexes = state.progress.skippedItemIndexes.filter((index) => index !== itemIndex);
  return updateProgress(state, {
    ...NO_SET_ATTEMPT,
    itemIndex,
    skippedItemIndexes,
    warmUpIndex: null,
    rest: null,
  });
}

function undoSet(state: SessionState): SessionState {
  const set = state.sets.at(-1);
  if (!set) return state;
  const { measure, value } = getSetAmount(set);
  return updateProgress(jumpToItem({ ...state, sets: state.sets.slice(0, -1) }, set.itemIndex), {
    swaps: { ...state.progress.swaps, [set.itemIndex]: { exerciseId: set.exerciseId, measure } },
    unloggedValue: value,
  });
}

function isCurrentItem(state: SessionState, itemIndex: number): boolean {
  const step = getSessionStep(state);
  return 'set' in step && step.set.itemIndex === itemIndex;
}

function skipItem(state: SessionState, itemIndex: number): SessionState {
  const skippedItemIndexes = [...new Set([...state.progress.skippedItemIndexes, itemIndex])];
  let skippedState = updateProgress(state, { skippedItemIndexes });
  if (isCurrentItem(state, itemIndex)) {
    skippedState = updateProgress(selectNextItem(skippedState, itemIndex), NO_SET_ATTEMPT);
  }
  return getSessionStep(skippedState).kind === 'complete'
    ? updateProgress(skippedState, { rest: null })
    : skippedState;
}

function swapExercise(state: SessionState, itemIndex: number, swap: Swap): SessionState {
  const swappedState = updateProgress(state, { swaps: { ...state.progress.swaps, [itemIndex]: swap } });
  return isCurrentItem(state, itemIndex) ? updateProgress(swappedState, NO_SET_ATTEMPT) : swappedState;
}

function finishWarmUpItem(state: SessionState, warmUpIndex: number): SessionState {
  if (state.progress.warmUpIndex !== warmUpIndex) return state;
  return updateProgress(state, { ...NO_SET_ATTEMPT, warmUpIndex: warmUpIndex + 1 });
}

function extendRest(state: SessionState): SessionState {
  const { rest } = state.progress;
  if (!rest) return state;
  const extensionMs = REST_EXTENSION_SECONDS * 1000;
  return updateProgress(state, {
    rest: { endsAt: rest.endsAt + extensionMs, durationMs: rest.durationMs + extensionMs },
  });
}

function startHold(state: SessionState, hold: HoldTimer): SessionState {
  const { kind } = getSessionStep(state);
  if (state.progress.hold || (kind !== 'set' && kind !== 'warmUp')) return state;
  return updateProgress(state, { hold, unloggedValue: null });
}

/** A finished hold moves the warm-up on. In a set, it waits for the trainee to log the measured seconds. */
function updateHold(state: SessionState, update: (hold: HoldTimer) => HoldTimer): SessionState {
  if (!state.progress.hold) return state;
  const hold = update(state.progress.hold);
  const measuredSeconds = getHoldResult(hold);
  if (measuredSeconds === null) return updateProgress(state, { hold });

  const step = getSessionStep(state);
  if (step.kind === 'warmUp') return finishWarmUpItem(state, step.warmUpIndex);
  return updateProgress(state, { hold: null, unloggedValue: measuredSeconds });
}

function advanceTimers(state: SessionState, now: number): SessionState {
  const { rest } = state.progress;
  if (rest && rest.endsAt <= now) return updateProgress(state, { rest: null });
  return updateHold(state, (hold) => advanceHoldTimer(hold, now));
}

/** An action that does not apply to the current step is ignored. now is in epoch milliseconds. */
export function reduceSession(previousState: SessionState, action: SessionAction, now: number): SessionState {
  const state = advanceTimers(previousState, now);
  switch (action.type) {
    case 'logSet':
      return logSet(state, action, action.value, now);
    case 'undoSet':
      return undoSet(state);
    case 'skipRest':
      return updateProgress(state, { rest: null });
    case 'extendRest':
      return extendRest(state);
    case 'finishWarmUpItem':
      return finishWarmUpItem(state, action.warmUpIndex);
    case 'skipWarmUp':
      return getSessionStep(state).kind === 'warmUp'
        ? updateProgress(state, { ...NO_SET_ATTEMPT, warmUpIndex: null })
        : state;
    case 'startHold':
      return startHold(state, startHoldTimer(action.goalSeconds, action.sideCount, now));
    case 'pauseHold':
      return updateHold(state, (hold) => pauseHoldTimer(hold, now));
    case 'resumeHold':
      return updateHold(state, (hold) => resumeHoldTimer(hold, now));
    case 'endHoldSide':
      return updateHold(state, (hold) => endHoldSide(hold, now));
    case 'resetHold':
      return updateProgress(state, NO_SET_ATTEMPT);
    case 'swapExercise':
      return swapExercise(state, action.itemIndex, action.swap);
    case 'jumpToItem':
      return jumpToItem(state, action.itemIndex);
    case 'skipItem':
      return skipItem(state, action.itemIndex);
    case 'advanceTimers':
      return state;
  }
}
