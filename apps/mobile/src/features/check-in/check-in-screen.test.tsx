import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readRows } from '@/db/reads';
import { checkIns } from '@/db/schema/progress';
import { readTarget } from '@/features/nutrition/data/targets';
import { readPendingPhotos } from '@/features/photos/photo-rows';
import { updateDeviceSettings } from '@/hooks/use-device-settings';
import { storeCheckIns } from '@/testing/check-in-fixtures';
import { createPlan } from '@/testing/plan-fixtures';
import { renderApp } from '@/testing/render-app';
import { press } from '@/testing/user';

import { getCheckInId } from './check-in-mutations';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///cache/IMG_0001.HEIC' }] }),
}));
jest.mock('@/features/photos/convert-photo', () => ({
  convertPhoto: async () => 'data:image/jpeg;base64,/9j/',
}));

const TODAY = '2027-01-11';
const LAST_WEEK = '2027-01-04';
const LABELS = {
  en: { weight: 'Weight', energy: '4, Good', save: 'Save check-in' },
  fr: { weight: 'Poids', energy: '4, Bonne', save: 'Enregistrer le bilan' },
};

type AppOptions = Parameters<typeof renderApp>[0];

function openCheckIn(storedCheckIns: Parameters<typeof storeCheckIns>[1] = [], options: AppOptions = {}) {
  return renderApp({
    url: '/check-in',
    plan: createPlan({ startDate: '2026-12-21' }),
    prepare: ({ database }) => storeCheckIns(database, storedCheckIns),
    ...options,
  });
}

async function submitWeight(text: string, labels = LABELS.en): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(labels.weight), text);
  fireEvent.press(screen.getByRole('radio', { name: labels.energy }));
  await press('button', labels.save);
}

describe('Check-in', () => {
  it('acceptance check 8: 80 kg, definition, male, 180 cm, age 30 and 4 sessions give a target of 2092 kcal', async () => {
    const { database } = await openCheckIn([{ date: LAST_WEEK, weightKg: 81 }]);

    await submitWeight('80');

    expect(await screen.findByText('2,092 kcal')).toBeOnTheScreen();
    expect(screen.getByText('−14 kcal')).toBeOnTheScreen();
    expect((await readTarget(database, TODAY))?.kcal).toBe(2092);
  });

  it.each([
    { locale: 'en', text: '72,4', expected: '72.4 kg' },
    { locale: 'en', text: '72.4', expected: '72.4 kg' },
    { locale: 'fr', text: '72,4', expected: '72,4 kg' },
    { locale: 'fr', text: '72.4', expected: '72,4 kg' },
  ] as const)('stores $text as 72.4 kg in locale $locale', async ({ locale, text, expected }) => {
    const { database } = await openCheckIn([{ date: LAST_WEEK, weightKg: 73 }], {
      deviceSettings: { locale },
    });

    await submitWeight(text, LABELS[locale]);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(await readRows(database, checkIns)).toContainEqual(
      expect.objectContaining({ weightKg: 72.4, waistCm: null }),
    );
  });

  it('keeps 181.5 lb through an unchanged save and unit switches', async () => {
    const { database, restart } = await openCheckIn([], { deviceSettings: { units: 'lb' } });
    await submitWeight('181.5');
    await screen.findByText('Check-in saved');

    await restart(`/check-ins/${getCheckInId(TODAY)}`);
    await screen.findByDisplayValue('181.5');
    await press('button', 'Save check-in');
    await screen.findByText('Check-in saved');
    for (let count = 0; count < 5; count++) {
      act(() => updateDeviceSettings({ units: 'kg' }));
      act(() => updateDeviceSettings({ units: 'lb' }));
    }

    expect(screen.getByText('181.5 lb')).toBeOnTheScreen();
    expect((await readRows(database, checkIns))[0]?.weightKg).toBeCloseTo(82.327, 3);
  });

  it('refuses values outside their ranges in the active unit', async () => {
    const { database } = await openCheckIn([], { deviceSettings: { units: 'lb' } });
    fireEvent.changeText(await screen.findByLabelText('Weight'), '60');
    fireEvent.changeText(screen.getByLabelText('Waist (optional)'), '100');

    await press('button', 'Save check-in');

    expect(await screen.findByText('Weight: enter 66.2 to 551.1 lb.')).toBeOnTheScreen();
    expect(screen.getByText('Waist: enter 15.8 to 98.4 in.')).toBeOnTheScreen();
    expect(screen.getByText('Choose your energy, from 1 to 5.')).toBeOnTheScreen();
    expect(await readRows(database, checkIns)).toEqual([]);
  });

  it('keeps the input and saves nothing when an implausible jump is not confirmed', async () => {
    const { database } = await openCheckIn([{ date: LAST_WEEK, weightKg: 80 }]);
    await submitWeight('88');

    await press('button', 'Correct it');

    await screen.findByRole('button', { name: 'Save check-in', busy: false });
    expect(screen.getByDisplayValue('88')).toBeOnTheScreen();
    expect(await readRows(database, checkIns)).toHaveLength(1);
  });

  it('replaces the check-in of the same week after confirmation', async () => {
    const { database } = await openCheckIn([{ date: TODAY, weightKg: 80 }]);
    await submitWeight('79.5');

    await press('button', 'Replace');

    await screen.findByText('Check-in saved');
    expect(await readRows(database, checkIns)).toMatchObject([{ weightKg: 79.5 }]);
  });

  it('queues its photo while offline', async () => {
    const { database } = await openCheckIn();
    await press('button', 'Library');
    await screen.findByLabelText('Your photo');

    await submitWeight('80');

    await screen.findByText('Check-in saved');
    const [checkIn] = await readRows(database, checkIns);
    expect(await readPendingPhotos(database)).toMatchObject([{ id: checkIn?.photoId, state: 'queued' }]);
  });

  it('shows no form to a free user', async () => {
    await openCheckIn([], { account: 'free' });

    expect(await screen.findByText('Check in every week')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Weight')).toBeNull();
  });
});

describe('Check-in history', () => {
  it('deletes a check-in after confirmation', async () => {
    await openCheckIn([{ date: LAST_WEEK }], { url: '/check-ins' });
    await press('button', /^Delete the check-in/);

    await press('button', 'Delete');

    expect(await screen.findByText('No check-ins yet')).toBeOnTheScreen();
  });

  it('opens the Paywall instead of the editor after expiry', async () => {
    const { getPathname } = await openCheckIn([{ date: LAST_WEEK }], {
      url: '/check-ins',
      account: 'expired',
    });

    await press('button', /80.kg/);

    await waitFor(() => expect(getPathname()).toBe('/paywall'));
  });
});
