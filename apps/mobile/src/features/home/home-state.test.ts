import { createPlan } from '@/testing/plan-fixtures';
import { getHomeState } from './home-state';

const plan = createPlan({ startDate: '2027-01-11' });
const session = { id: 'session', date: '2027-01-11', completedSetCount: 12, plannedSetCount: 12 };

function createDays(firstDayChanges = {}) {
  return plan.days.slice(0, 7).map((planDay, index) => ({
    date: planDay.date,
    planDay,
    status: planDay.template ? 'pending' : 'rest',
    session: null,
    extraSessions: [],
    ...(index === 0 && firstDayChanges),
  }));
}

function getStateName(overrides) {
  return getHomeState({
    today: '2027-01-11',
    accessStatus: 'active',
    plan,
    days: createDays(),
    sessionInProgress: null,
    ...overrides,
  }).name;
}

it.each([
  ['training', 'on a pending training day', {}],
  ['rest', 'on a rest day', { today: '2027-01-12' }],
  ['notStarted', 'before the first day', { today: '2027-01-09' }],
  ['finished', 'after the last day', { today: '2027-04-12' }],
  ['done', 'after a finished session', { days: createDays({ status: 'done', session }) }],
  ['partial', 'after a partial session', { days: createDays({ status: 'partial', session }) }],
  ['free', 'without a purchase', { accessStatus: 'free' }],
  ['expired', 'after expiry', { accessStatus: 'expired' }],
  [
    'inProgress',
    'during a session that outlasts the entitlement',
    { accessStatus: 'expired', sessionInProgress: session },
  ],
])('is %s %s', (expectedName, _, overrides) => {
  expect(getStateName(overrides)).toBe(expectedName);
});
