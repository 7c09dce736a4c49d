import { screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { renderApp } from '@/testing/render-app';
import { press } from '@/testing/user';
import { filterExercises } from './exercise-search';

const getLastPlayer = () => jest.mocked(useVideoPlayer).mock.results.at(-1).value;

const listIds = (filters, locale = 'en') =>
  filterExercises({ query: '', pattern: null, equipment: null, ...filters }, locale).map(({ id }) => id);

it('finds an exercise whatever the case and accents', () => {
  expect(listIds({ query: ' POMPES INCLINEES ' }, 'fr')[0]).toBe('incline-push-up');
});

it('combines the pattern and equipment filters', () => {
  expect(listIds({ pattern: 'push', equipment: 'bands' })).toEqual(['band-overhead-press']);
});

it('loops the demo muted, without taking the audio focus', async () => {
  await renderApp({ url: '/exercises/push-up' });

  await screen.findByText('Common mistake');

  expect(getLastPlayer()).toMatchObject({ loop: true, muted: true, audioMixingMode: 'mixWithOthers' });
});

it('pauses the demo when the user taps it', async () => {
  await renderApp({ url: '/exercises/push-up' });

  await press('button', /Pause the demo/);

  expect(getLastPlayer().pause).toHaveBeenCalled();
});

it('marks the step that the plan prescribes in the progression', async () => {
  await renderApp({ url: '/exercises/knee-push-up' });

  expect(
    await screen.findByRole('button', { name: /^Push-ups?, Step 4 · in your plan now/ }),
  ).toBeOnTheScreen();
});
