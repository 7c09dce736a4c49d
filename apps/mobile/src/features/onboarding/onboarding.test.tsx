import { screen, waitFor } from '@testing-library/react-native';
import { readProfile } from '@/db/account';
import { readActivePlan } from '@/db/plans';
import { createPlan } from '@/testing/plan-fixtures';
import { renderApp } from '@/testing/render-app';
import { press, user } from '@/testing/user';

async function answerUpToWeekdays(sessionCount = 3) {
  await press('radio', 'Muscle mass');
  await press('button', 'Continue');
  await press('radio', `${sessionCount} sessions a week`);
  await press('button', 'Continue', 'Continue');
  await press('checkbox', 'Monday', 'Wednesday', 'Friday');
}

async function answerUpToProfile() {
  await answerUpToWeekdays();
  await press('button', 'Continue', 'Continue');
}

async function fillProfile(values: Record<string, string> = {}) {
  await press('radio', 'Male');
  const fields = { Age: '30', Height: '180', Weight: '80', 'Target weight': '84', ...values };
  for (const [label, text] of Object.entries(fields)) await user.paste(screen.getByLabelText(label), text);
  await press('button', 'Continue');
}

async function submitPlan() {
  await press('button', 'Continue');
  await press('checkbox', /not medical advice/);
  await press('button', 'Build my plan');
}

it('acceptance check 2: five sessions on three weekdays block Continue with an explanation', async () => {
  await renderApp({ account: 'new' });
  await answerUpToWeekdays(5);

  await press('button', 'Continue');

  expect(screen.getByText(/5 sessions a week need 5 days. Tick 2 more days/)).toBeOnTheScreen();
  expect(screen.getByText('Which days are you free?')).toBeOnTheScreen();
});

it('keeps the answers when going back', async () => {
  await renderApp({ account: 'new' });
  await answerUpToWeekdays();

  await press('button', 'Back', 'Back', 'Back');

  expect(screen.getByRole('radio', { name: 'Muscle mass' })).toBeChecked();
});

it('names the field and its range when a value is out of range', async () => {
  await renderApp({ account: 'new' });
  await answerUpToProfile();

  await fillProfile({ Age: '15', Height: '119', Weight: '250,1' });

  expect(await screen.findByText('Age: enter 16 to 80.')).toBeOnTheScreen();
  expect(screen.getByText('Height: enter 120 cm to 230 cm.')).toBeOnTheScreen();
  expect(screen.getByText('Weight: enter 30 to 250 kg.')).toBeOnTheScreen();
});

it('converts typed measurements when the units change', async () => {
  await renderApp({ account: 'new' });
  await answerUpToProfile();
  await user.paste(screen.getByLabelText('Weight'), '80');

  await press('radio', 'lb · ft');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('176.4');
});

it('stores a decimal comma and a height in metres as kg and cm', async () => {
  const { database } = await renderApp({ account: 'new' });
  await answerUpToProfile();

  await fillProfile({ Height: '1,78', Weight: ' 72,4 ' });
  await submitPlan();

  await waitFor(async () =>
    expect(await readProfile(database)).toMatchObject({
      heightCm: 178,
      startWeightKg: 72.4,
      birthYear: 1997,
    }),
  );
});

it('does not generate a plan before the disclaimer is acknowledged', async () => {
  await renderApp({ account: 'new' });
  await answerUpToProfile();
  await fillProfile();

  await press('button', 'Continue');

  expect(await screen.findByRole('button', { name: 'Build my plan' })).toBeDisabled();
});

it('requests the plan with the answers and the local date', async () => {
  const createPlanRoute = jest.fn(() => createPlan({ startDate: '2027-01-11', isLocked: true }));
  await renderApp({ account: 'new', routes: { 'POST /plans': createPlanRoute } });
  await answerUpToProfile();
  await fillProfile();

  await submitPlan();

  await waitFor(() => expect(createPlanRoute).toHaveBeenCalled());
  expect(createPlanRoute.mock.calls[0][0]).toMatchObject({
    focus: 'mass',
    sessionsPerWeek: 3,
    horizonMonths: 6,
    weekdays: [1, 3, 5],
    equipment: ['floor'],
    localDate: '2027-01-11',
  });
});

it('retries a failed request with the same plan id', async () => {
  const createPlanRoute = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
  await renderApp({ account: 'new', routes: { 'POST /plans': createPlanRoute } });
  await answerUpToProfile();
  await fillProfile();
  await submitPlan();

  await press('button', 'Retry');

  await waitFor(() => expect(createPlanRoute).toHaveBeenCalledTimes(2));
  expect(createPlanRoute.mock.calls[1][0].id).toBe(createPlanRoute.mock.calls[0][0].id);
});

it('continues to onboarding after the notification permission is denied', async () => {
  const { services } = await renderApp({
    account: 'new',
    deviceSettings: { notifPermission: 'undetermined' },
  });
  services.notifier.requestPermission = async () => 'denied';

  await press('button', 'Continue');

  expect(await screen.findByText('What’s your goal?')).toBeOnTheScreen();
});

describe('regeneration', () => {
  async function reachSummary() {
    await press('button', /Regenerate plan/, ...Array(7).fill('Continue'));
    await press('button', 'Regenerate my plan');
  }

  it('keeps the old plan active when the phone is offline', async () => {
    const plan = createPlan({ startDate: '2027-01-04' });
    const { database } = await renderApp({ url: '/plan', plan });
    await reachSummary();

    await press('button', 'Replace plan');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect((await readActivePlan(database))?.id).toBe(plan.id);
  });

  it('reopens onboarding with the answers of the active plan', async () => {
    await renderApp({ url: '/plan' });

    await press('button', /Regenerate plan/);

    expect(await screen.findByRole('radio', { name: 'Definition' })).toBeChecked();
  });
});
