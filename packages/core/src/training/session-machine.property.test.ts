import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import { countPlannedSets, getSetAmount } from './prescription';
import { reduceSession, type SessionAction } from './session-machine';
import {
  createSessionProgress,
  getSessionStep,
  sessionProgressSchema,
  type SessionState,
} from './session-state';
import { createSessionState } from './test-builders';

const START = Date.parse('2027-01-11T18:00:00.000Z');
const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };

type SessionEvent = SessionAction | { type: 'tapLog' | 'doubleTapLog' | 'restart' | 'changePhone' };

const itemArbitrary = fc.record({
  exerciseId: fc.constantFrom('push-up', 'pull-up', 'squat'),
  sets: fc.integer({ min: 1, max: 4 }),
  targetReps: fc.integer({ min: 1, max: 12 }),
  restSec: fc.constantFrom(0, 45, 90),
});

const initialStateArbitrary = fc
  .record({
    format: fc.constantFrom('sets', 'circuit'),
    items: fc.array(itemArbitrary, { minLength: 1, maxLength: 5 }),
    warmUpItems: fc.array(itemArbitrary, { maxLength: 2 }),
  })
  .map(createSessionState);

const itemIndex = fc.nat(4);
const eventArbitrary: fc.Arbitrary<SessionEvent> = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({ type: fc.constantFrom('tapLog', 'doubleTapLog', 'skipRest', 'skipWarmUp') }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constantFrom('restart', 'changePhone', 'undoSet', 'extendRest') }),
  },
  fc.record({
    type: fc.constantFrom('pauseHold', 'resumeHold', 'endHoldSide', 'resetHold', 'advanceTimers'),
  }),
  fc.record({ type: fc.constant('startHold'), goalSeconds: fc.nat(60), sideCount: fc.constantFrom(1, 2) }),
  fc.record({ type: fc.constant('finishWarmUpItem'), warmUpIndex: fc.nat(1) }),
  fc.record({ type: fc.constantFrom('jumpToItem', 'skipItem'), itemIndex }),
  fc.record({
    type: fc.constant('swapExercise'),
    itemIndex,
    swap: fc.constantFrom(
      { exerciseId: 'plank', measure: 'seconds' },
      { exerciseId: 'dip', measure: 'reps' },
    ),
  }),
);

// A negative delay is a clock that was set back.
const timelineArbitrary = fc.array(
  fc.record({ event: eventArbitrary, delayMs: fc.integer({ min: -5000, max: 60_000 }), value: fc.nat(200) }),
  { maxLength: 80, size: 'max' },
);
type Timeline = { event: SessionEvent; delayMs: number; value: number }[];

/** Storage keeps the progress as JSON and returns the sets in loggedAt order. */
function restoreState(state: SessionState): SessionState {
  return {
    prescription: state.prescription,
    sets: [...state.sets].reverse().sort((first, second) => first.loggedAt.localeCompare(second.loggedAt)),
    progress: v.parse(sessionProgressSchema, JSON.parse(JSON.stringify(state.progress))),
  };
}

/** Plays timeline, and tracks the values that a trainee would expect to find logged. */
function playTimeline(initialState: SessionState, timeline: Timeline) {
  let state = initialState;
  let now = START;
  const expectedValues: number[] = [];

  for (const { event, delayMs, value } of timeline) {
    now += delayMs;
    state = reduceSession(state, { type: 'advanceTimers' }, now);
    const step = getSessionStep(state);
    switch (event.type) {
      case 'tapLog':
      case 'doubleTapLog': {
        if (step.kind !== 'set') break;
        const action: SessionAction = {
          type: 'logSet',
          itemIndex: step.set.itemIndex,
          setIndex: step.set.setIndex,
          value,
        };
        state = reduceSession(state, action, now);
        if (event.type === 'doubleTapLog') state = reduceSession(state, action, now + 100);
        expectedValues.push(value);
        break;
      }
      case 'restart':
        state = restoreState(state);
        break;
      case 'changePhone':
        state = { ...restoreState(state), progress: createSessionProgress(state.sets) };
        break;
      default:
        state = reduceSession(state, event, now);
        if (event.type === 'undoSet') expectedValues.pop();
    }
  }
  return { state, now, expectedValues };
}

function logEveryRemainingSet(initialState: SessionState, now: number): SessionState {
  let state = initialState;
  for (const [itemIndex, item] of state.prescription.items.entries()) {
    for (let setIndex = 0; setIndex < item.sets; setIndex++) {
      state = reduceSession(state, { type: 'jumpToItem', itemIndex }, now);
      state = reduceSession(state, { type: 'logSet', itemIndex, setIndex, value: 1 }, now);
    }
  }
  return state;
}

describe('a session under random actions and restarts', () => {
  it('holds exactly the sets that were logged and not undone', () => {
    const property = fc.property(initialStateArbitrary, timelineArbitrary, (initialState, timeline) => {
      const { state, expectedValues } = playTimeline(initialState, timeline);
      expect(state.sets.map((set) => getSetAmount(set).value)).toEqual(expectedValues);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is the same after a restart', () => {
    const property = fc.property(initialStateArbitrary, timelineArbitrary, (initialState, timeline) => {
      const { state } = playTimeline(initialState, timeline);
      expect(restoreState(state)).toEqual(state);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('can always be completed with each planned set logged once', () => {
    const property = fc.property(initialStateArbitrary, timelineArbitrary, (initialState, timeline) => {
      const { state, now } = playTimeline(initialState, timeline);
      const positions = logEveryRemainingSet(state, now).sets.map(
        (set) => `${set.itemIndex}:${set.setIndex}`,
      );
      const plannedSetCount = countPlannedSets(state.prescription);
      expect([positions.length, new Set(positions).size]).toEqual([plannedSetCount, plannedSetCount]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
