import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { profiles } from '@/db/schema/account';
import { photos } from '@/db/schema/photos';
import { PROFILE_ID } from '@/db/row-ids';
import { updateRow } from '@/db/writes';
import { createErrorResponse, type Routes } from '@/testing/mock-server';
import { createProjectionResponse, type ProjectionRequestBody } from '@/testing/projection-fixtures';
import { renderApp } from '@/testing/render-app';

const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTimeAsync });

const PHOTO = { id: 'photo-1', kind: 'dayOne', takenAt: '2027-01-11T08:00:00.000Z' } as const;
// A man of 30, 180 cm and 80 kg who trains for definition, at 3 months.
const NUMERIC_BODY_FAT = '18–24%';

function renderProjection(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({
    url: '/projection',
    account: 'free',
    routes: { 'POST /projection': createProjectionResponse },
    ...options,
  });
}

it('switches between horizons without another request', async () => {
  const createProjection = jest.fn(createProjectionResponse);
  await renderProjection({ routes: { 'POST /projection': createProjection } });
  await screen.findByText(/75 to 77\skg with 18 to 24% body fat by April 2027/);

  await user.press(screen.getByRole('radio', { name: '12 months' }));

  expect(screen.getByText(/75 to 77\skg with 17 to 23% body fat by January 2028/)).toBeOnTheScreen();
  expect(createProjection).toHaveBeenCalledTimes(1);
});

it('writes the summary in the language and units of the user', async () => {
  await renderProjection({ deviceSettings: { locale: 'fr', units: 'lb' } });

  expect(
    await screen.findByText(/166 à 170\slb en avril 2027, avec 18 à 24\s% de masse grasse/),
  ).toBeOnTheScreen();
});

it('shows the stored answer of the server when it is opened offline', async () => {
  const routes: Routes = {
    'POST /projection': (body: ProjectionRequestBody) => ({
      ...createProjectionResponse(body),
      startBodyFatLow: 23,
      startBodyFatHigh: 29,
    }),
  };
  const { restart } = await renderProjection({ routes });
  await screen.findByText('At the start: 23–29%');
  delete routes['POST /projection'];

  await restart('/projection');

  expect(await screen.findByText('At the start: 23–29%')).toBeOnTheScreen();
  expect(screen.queryByText('Needs connection')).toBeNull();
});

it('requests a new projection for a new target', async () => {
  const createProjection = jest.fn(createProjectionResponse);
  const { database, restart } = await renderProjection({ routes: { 'POST /projection': createProjection } });
  await screen.findByText(NUMERIC_BODY_FAT);
  await updateRow(database, profiles, PROFILE_ID, { targetWeightKg: 85 });

  await restart('/projection');

  expect(await screen.findByText('Your focus and your target disagree')).toBeOnTheScreen();
  expect(createProjection.mock.lastCall?.[0]).toMatchObject({ targetWeightKg: 85 });
});

it('falls back to the numeric formula when the answer is out of bounds', async () => {
  const createInvalidResponse = (body: ProjectionRequestBody) => {
    const response = createProjectionResponse(body);
    return { ...response, horizons: response.horizons.map((horizon) => ({ ...horizon, bodyFatLow: 2 })) };
  };

  await renderProjection({ routes: { 'POST /projection': createInvalidResponse } });

  expect(await screen.findByText(/didn’t pass our checks/)).toBeOnTheScreen();
  expect(screen.getByText(NUMERIC_BODY_FAT)).toBeOnTheScreen();
});

it('shows the numeric formula after a refusal, until Retry succeeds', async () => {
  const routes: Routes = { 'POST /projection': () => createErrorResponse(429, 'rate_limited') };
  await renderProjection({ routes });
  await screen.findByText('Needs connection');
  expect(screen.getByText(NUMERIC_BODY_FAT)).toBeOnTheScreen();
  routes['POST /projection'] = createProjectionResponse;

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(screen.queryByText('Needs connection')).toBeNull());
});

it('times out to the numeric formula when the server accepts the request and never responds', async () => {
  const { restart } = await renderProjection({ url: '/' });
  globalThis.fetch = (_request, init) =>
    new Promise((_resolve, reject) =>
      init?.signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
    );
  await restart('/projection');
  await screen.findByRole('progressbar', { name: 'Loading' });

  await act(() => jest.advanceTimersByTimeAsync(8000));

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText(NUMERIC_BODY_FAT)).toBeOnTheScreen();
});

it('says why the photo was not used and offers a retake', async () => {
  const { getPathname } = await renderProjection({
    prepare: async ({ database }) => database.insert(photos).values(PHOTO),
    routes: {
      'POST /projection': (body: ProjectionRequestBody) => ({
        ...createProjectionResponse(body),
        photoStatus: 'implausible',
      }),
    },
  });
  await screen.findByText(/The photo doesn’t match your numbers/);

  await user.press(screen.getByRole('button', { name: 'Retake photo' }));

  expect(getPathname()).toBe('/photo');
});
