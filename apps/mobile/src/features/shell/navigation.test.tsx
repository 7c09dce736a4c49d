import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { resetDraft } from '@/features/onboarding/draft-store';
import { createPlan, TEST_PROFILE } from '@/testing/plan-fixtures';
import { renderApp } from '@/testing/render-app';
import { press } from '@/testing/user';

it('leaves no onboarding screen beneath Home', async () => {
  const { getPathname } = await renderApp({
    account: 'new',
    routes: {
      'POST /plans': ({ id }) => ({ ...createPlan({ startDate: '2027-01-11', isLocked: true }), id }),
    },
    prepare: async () => resetDraft({ step: 'summary', focus: 'mass', profile: TEST_PROFILE }),
  });
  await press('checkbox', /not medical advice/);

  await press('button', 'Build my plan', /without a photo/, 'See my plan', 'Not now');

  await waitFor(() => expect(getPathname()).toBe('/'));
  expect(router.canGoBack()).toBe(false);
});

it('leaves no screen beneath Home when an e-mail button opens it over another screen', async () => {
  const { getPathname } = await renderApp({ url: '/settings/about' });
  await screen.findByRole('heading', { name: 'About' });

  act(() => router.navigate('/open/home'));

  await waitFor(() => expect(getPathname()).toBe('/'));
  expect(router.canGoBack()).toBe(false);
});

it('opens Home instead of onboarding once the account has a plan', async () => {
  const { getPathname } = await renderApp();
  await screen.findByRole('tab', { name: 'Home' });

  act(() => router.push('/onboarding'));

  await waitFor(() => expect(getPathname()).toBe('/'));
  expect(screen.queryByText('What’s your goal?')).toBeNull();
});
