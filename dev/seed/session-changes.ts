import { randomUUID } from 'node:crypto';

import { calculateSessionXp, getItemTarget, toSetResult, type LocalDate } from '@aplomb/core';
import { deriveRowId } from '@aplomb/mobile/src/db/row-ids';
import dayjs from 'dayjs';

import { createRowVersion, toTimestamp, type Change, type Schemas } from './changes';
import { getNoise } from './noise';

const SESSION_HOUR = 18;
const PARTIAL_SET_RATIO = 0.4;
const EXTRA_REP_PROBABILITY = 0.25;
// One session in each cycle is missed and one is partial, both early, so that ten weeks end on a long streak.
const CYCLE_SESSION_COUNT = 52;
const MISSED_SESSION_INDEX = 13;
const PARTIAL_SESSION_INDEX = 26;

interface TrainingDay {
  id: string;
  date: LocalDate;
  template: Schemas['SessionTemplate'];
}

function listPlannedSets({ items, format }: Schemas['SessionTemplate']) {
  const sets = items.flatMap((item, itemIndex) =>
    Array.from({ length: item.sets }, (_, setIndex) => ({ item, itemIndex, setIndex })),
  );
  return format === 'circuit' ? sets.sort((first, second) => first.setIndex - second.setIndex) : sets;
}

function createDayChanges({ id: planDayId, date, template }: TrainingDay, setRatio: number): Change[] {
  const sessionLogId = randomUUID();
  const plannedSets = listPlannedSets(template);
  const completedSets = plannedSets.slice(0, Math.floor(plannedSets.length * setRatio));
  const startedAt = toTimestamp(date, SESSION_HOUR);
  const secondsPerSet = Math.round((template.estimatedMinutes * 60) / plannedSets.length);
  const getTimestampAfter = (setCount: number) =>
    dayjs(startedAt)
      .add(setCount * secondsPerSet, 'second')
      .toISOString();
  const endedAt = getTimestampAfter(completedSets.length);

  const setChanges = completedSets.map(({ item, itemIndex, setIndex }, position): Change => {
    const { measure, value } = getItemTarget(item);
    const surplus = setIndex === 0 && getNoise(`${date}:${item.exerciseId}`) < EXTRA_REP_PROBABILITY ? 1 : 0;
    const loggedAt = getTimestampAfter(position + 1);
    return {
      table: 'setLogs',
      row: {
        ...createRowVersion(deriveRowId('setLogs', sessionLogId, itemIndex, setIndex), loggedAt),
        ...toSetResult({ measure, value: value + surplus }),
        sessionLogId,
        itemIndex,
        setIndex,
        exerciseId: item.exerciseId,
        swappedFrom: null,
        loggedAt,
      },
    };
  });
  const sessionChange: Change = {
    table: 'sessionLogs',
    row: {
      ...createRowVersion(sessionLogId, endedAt),
      planDayId,
      date,
      startedAt,
      endedAt,
      isExtra: false,
      prescription: template,
      xpEarned: calculateSessionXp({
        completedSetCount: completedSets.length,
        plannedSetCount: plannedSets.length,
      }),
    },
  };
  return [sessionChange, ...setChanges];
}

/** The logs of the plan's training days before endDate. */
export function createSessionChanges(plan: Schemas['Plan'], endDate: LocalDate): Change[] {
  return plan.days
    .flatMap(({ id, date, template }) => (template && date < endDate ? [{ id, date, template }] : []))
    .flatMap((day, sessionIndex) => {
      const cycleIndex = sessionIndex % CYCLE_SESSION_COUNT;
      if (cycleIndex === MISSED_SESSION_INDEX) return [];
      return createDayChanges(day, cycleIndex === PARTIAL_SESSION_INDEX ? PARTIAL_SET_RATIO : 1);
    });
}
