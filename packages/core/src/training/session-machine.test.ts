import { describe, expect, it } from 'vitest';

import { reduceSession, type SessionAction } from './session-machine';
import {
  createSessionProgress,
  getSessionEndTime,
  getSessionStep,
  isSessionAbandoned,
  type SessionState,
} from './session-state';
import { createSessionState } from './test-builders';

const START = Date.parse('2027-01-11T18:00:00.000Z');
const LOG_FIRST_SET: SessionAction = { type: 'logSet', itemIndex: 0, setIndex: 0, value: 9 };
const SWAP_TO_HOLD: SessionAction = {
  type: 'swapExercise',
  itemIndex: 0,
  swap: { exerciseId: 'support-hold', measure: 'seconds' },
};

/** Applies each action at its offset in seconds from START. */
function applyActions(state: SessionState, ...actions: [offsetSeconds: number, action: SessionAction][]) {
  return actions.reduce(
    (current, [offset, action]) => reduceSession(current, action, START + offset * 1000),
    state,
  );
}

function logRemainingSets(state: SessionState): SessionState {
  const step = getSessionStep(state);
  if (step.kind === 'rest') return logRemainingSets(applyActions(state, [0, { type: 'skipRest' }]));
  if (step.kind !== 'set') return state;
  const { itemIndex, setIndex } = step.set;
  return logRemainingSets(applyActions(state, [0, { type: 'logSet', itemIndex, setIndex, value: 8 }]));
}

function listPositions({ sets }: SessionState): string[] {
  return sets.map(({ exerciseId, setIndex }) => `${exerciseId} ${setIndex}`);
}

describe('logging a set', () => {
  it('starts the rest of the logged item', () => {
    const state = applyActions(createSessionState(), [0, LOG_FIRST_SET]);
    expect(getSessionStep(state)).toMatchObject({
      kind: 'rest',
      rest: { endsAt: START + 90_000 },
      set: { setIndex: 1 },
    });
  });

  it('ignores a repeated action, also when the item has no rest', () => {
    const items = [{ exerciseId: 'push-up', sets: 2, targetReps: 10, restSec: 0 }];
    const state = applyActions(createSessionState({ items }), [0, LOG_FIRST_SET], [0.1, LOG_FIRST_SET]);
    expect(state.sets).toHaveLength(1);
  });

  it.each([-1, 201, 7.5, NaN])('refuses %d reps', (value) => {
    const state = applyActions(createSessionState(), [
      0,
      { type: 'logSet', itemIndex: 0, setIndex: 0, value },
    ]);
    expect(state.sets).toEqual([]);
  });

  it('starts no rest after the last set', () => {
    const state = logRemainingSets(createSessionState());
    expect([getSessionStep(state).kind, state.progress.rest]).toEqual(['complete', null]);
  });

  it('is undone with its value offered again', () => {
    const state = applyActions(createSessionState(), [0, LOG_FIRST_SET], [2, { type: 'undoSet' }]);
    expect(state).toMatchObject({ sets: [], progress: { unloggedValue: 9, rest: null, itemIndex: 0 } });
  });
});

describe('set order', () => {
  it('finishes each exercise before the next in straight sets', () => {
    expect(listPositions(logRemainingSets(createSessionState()))).toEqual([
      'push-up 0',
      'push-up 1',
      'pull-up 0',
      'pull-up 1',
      'plank 0',
      'plank 1',
    ]);
  });

  it('plays a circuit in rounds', () => {
    expect(listPositions(logRemainingSets(createSessionState({ format: 'circuit' })))).toEqual([
      'push-up 0',
      'pull-up 0',
      'plank 0',
      'push-up 1',
      'pull-up 1',
      'plank 1',
    ]);
  });

  it('returns to the exercises before a jump', () => {
    const state = applyActions(createSessionState(), [0, { type: 'jumpToItem', itemIndex: 2 }]);
    expect(listPositions(logRemainingSets(state))).toEqual([
      'plank 0',
      'plank 1',
      'push-up 0',
      'push-up 1',
      'pull-up 0',
      'pull-up 1',
    ]);
  });

  it('leaves out a skipped exercise', () => {
    const state = applyActions(createSessionState(), [0, { type: 'skipItem', itemIndex: 1 }]);
    expect(listPositions(logRemainingSets(state))).toEqual(['push-up 0', 'push-up 1', 'plank 0', 'plank 1']);
  });

  it('restores a skipped exercise on a jump to it', () => {
    const state = applyActions(
      createSessionState(),
      [0, { type: 'skipItem', itemIndex: 0 }],
      [1, { type: 'jumpToItem', itemIndex: 0 }],
    );
    expect(getSessionStep(state)).toMatchObject({ kind: 'set', set: { exerciseId: 'push-up' } });
  });
});

describe('rest', () => {
  const restingState = applyActions(createSessionState(), [0, LOG_FIRST_SET]);

  it('is extended by 15 seconds', () => {
    const state = applyActions(restingState, [10, { type: 'extendRest' }]);
    expect(state.progress.rest).toEqual({ endsAt: START + 105_000, durationMs: 105_000 });
  });

  it('keeps its end time while the app is suspended', () => {
    expect(applyActions(restingState, [70, { type: 'advanceTimers' }]).progress.rest?.endsAt).toBe(
      START + 90_000,
    );
  });

  it('is over when the app returns after its end time', () => {
    const state = applyActions(restingState, [130, { type: 'advanceTimers' }]);
    expect(getSessionStep(state)).toMatchObject({ kind: 'set', set: { setIndex: 1 } });
  });
});

describe('swap', () => {
  it('converts the target to the measure of the new exercise', () => {
    const state = applyActions(createSessionState(), [0, SWAP_TO_HOLD]);
    expect(getSessionStep(state)).toMatchObject({ set: { target: { measure: 'seconds', value: 30 } } });
  });

  it('records the prescribed exercise in swappedFrom', () => {
    const state = applyActions(createSessionState(), [0, SWAP_TO_HOLD], [1, LOG_FIRST_SET]);
    expect(state.sets).toMatchObject([
      { exerciseId: 'support-hold', swappedFrom: 'push-up', reps: null, seconds: 9 },
    ]);
  });

  it('records no swappedFrom after a swap back', () => {
    const swapBack: SessionAction = {
      type: 'swapExercise',
      itemIndex: 0,
      swap: { exerciseId: 'push-up', measure: 'reps' },
    };
    const state = applyActions(createSessionState(), [0, SWAP_TO_HOLD], [1, swapBack], [2, LOG_FIRST_SET]);
    expect(state.sets).toMatchObject([{ exerciseId: 'push-up', swappedFrom: null }]);
  });

  it('is recovered from the logged sets on another phone', () => {
    const state = applyActions(createSessionState(), [0, SWAP_TO_HOLD], [1, LOG_FIRST_SET]);
    const step = getSessionStep({ ...state, progress: createSessionProgress(state.sets) });
    expect(step).toMatchObject({ kind: 'set', set: { exerciseId: 'support-hold', setIndex: 1 } });
  });
});

describe('timed hold', () => {
  const startHold = (sideCount: number) =>
    applyActions(
      createSessionState(),
      [0, { type: 'jumpToItem', itemIndex: 2 }],
      [0, { type: 'startHold', goalSeconds: 30, sideCount }],
    );

  it('measures the goal when its time runs out', () => {
    expect(applyActions(startHold(1), [33, { type: 'advanceTimers' }]).progress.unloggedValue).toBe(30);
  });

  it('measures an early stop without the lead-in', () => {
    expect(applyActions(startHold(1), [20.5, { type: 'endHoldSide' }]).progress.unloggedValue).toBe(17);
  });

  it('measures neither a pause nor the lead-in after it', () => {
    const state = applyActions(
      startHold(1),
      [13, { type: 'pauseHold' }],
      [100, { type: 'resumeHold' }],
      [108, { type: 'endHoldSide' }],
    );
    expect(state.progress.unloggedValue).toBe(15);
  });

  it('starts the second side after a side change', () => {
    expect(applyActions(startHold(2), [33, { type: 'advanceTimers' }]).progress.hold).toMatchObject({
      sideResults: [30],
      clock: { leadInEndsAt: START + 38_000, endsAt: START + 68_000 },
    });
  });

  it('measures the weaker side', () => {
    expect(applyActions(startHold(2), [60, { type: 'endHoldSide' }]).progress.unloggedValue).toBe(22);
  });
});

describe('warm-up', () => {
  const warmUpState = createSessionState({
    warmUpItems: [
      { exerciseId: 'arm-circles', sets: 1, targetSeconds: 20, restSec: 0 },
      { exerciseId: 'cat-cow', sets: 1, targetReps: 8, restSec: 0 },
    ],
  });

  it('leads to the first set without logging a set', () => {
    const state = applyActions(
      warmUpState,
      [20, { type: 'finishWarmUpItem', warmUpIndex: 0 }],
      [40, { type: 'finishWarmUpItem', warmUpIndex: 1 }],
    );
    expect([getSessionStep(state).kind, state.sets]).toEqual(['set', []]);
  });

  it('moves on when its timer runs out', () => {
    const state = applyActions(
      warmUpState,
      [0, { type: 'startHold', goalSeconds: 20, sideCount: 1 }],
      [23, { type: 'advanceTimers' }],
    );
    expect(getSessionStep(state)).toMatchObject({ kind: 'warmUp', warmUpIndex: 1 });
  });

  it('can be skipped', () => {
    expect(getSessionStep(applyActions(warmUpState, [0, { type: 'skipWarmUp' }])).kind).toBe('set');
  });
});

describe('isSessionAbandoned', () => {
  it.each([
    ['2027-01-11T12:00:01.000Z', false],
    ['2027-01-11T12:00:00.000Z', true],
  ])('at 18:00 with the last activity at %s is %s', (lastActivityAt, expected) => {
    expect(isSessionAbandoned(lastActivityAt, START)).toBe(expected);
  });
});

describe('getSessionEndTime', () => {
  it('is now shortly after the last set', () => {
    expect(getSessionEndTime('2027-01-11T17:55:00.000Z', START)).toBe('2027-01-11T18:00:00.000Z');
  });

  it('is the time of the last set after more than an hour without one', () => {
    expect(getSessionEndTime('2027-01-11T16:30:00.000Z', START)).toBe('2027-01-11T16:30:00.000Z');
  });
});
