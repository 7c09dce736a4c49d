import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { redirectSystemPath } from '@/app/+native-intent';
import { createErrorResponse } from '@/testing/mock-server';
import { renderApp, TEST_USER } from '@/testing/render-app';
import { press, user } from '@/testing/user';

const acceptRequest = () => ({});
const acceptCode = () => ({ token: 'new-token', user: TEST_USER });

async function requestLink(email = TEST_USER.email) {
  await press('button', 'Continue with e-mail');
  await user.paste(await screen.findByLabelText('E-mail'), email);
  await press('button', 'Send my link');
}

it('sends the address trimmed and in lower case', async () => {
  const sendLink = jest.fn(acceptRequest);
  await renderApp({ account: 'signedOut', routes: { 'POST /auth/link': sendLink } });

  await requestLink(' Trainee@Example.com ');

  await screen.findByText('Check your inbox');
  expect(sendLink.mock.calls[0][0]).toEqual({ email: 'trainee@example.com', locale: 'en' });
});

it('reports an SMTP failure as one, with Retry', async () => {
  await renderApp({
    account: 'signedOut',
    routes: { 'POST /auth/link': () => createErrorResponse(502, 'email_delivery_failed') },
  });

  await requestLink();

  expect(await screen.findByText(/We couldn’t send the e-mail/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('offers a new link when the code has expired', async () => {
  await renderApp({
    account: 'signedOut',
    routes: {
      'POST /auth/link': acceptRequest,
      'POST /auth/verify': () => createErrorResponse(400, 'code_expired'),
    },
  });
  await requestLink();

  await user.paste(await screen.findByLabelText('6-digit code'), '123 456');

  expect(await screen.findByText(/It expired after 15 minutes/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send a new link' })).toBeOnTheScreen();
});

it('verifies the code of a custom-scheme link, keeping a plus sign in the address', async () => {
  const verifyCode = jest.fn(() => createErrorResponse(400, 'invalid_code'));
  const url = redirectSystemPath({ path: 'aplomb://open/sign-in#email=a%2Bb%40example.com&code=123456' });

  await renderApp({ account: 'signedOut', url, routes: { 'POST /auth/verify': verifyCode } });

  await screen.findByText('This link no longer works');
  expect(verifyCode.mock.calls.map(([body]) => body)).toEqual([{ email: 'a+b@example.com', code: '123456' }]);
});

it('asks before a link replaces the signed-in account', async () => {
  const verifyCode = jest.fn(acceptCode);

  await renderApp({
    url: '/open/sign-in#email=other%40example.com&code=123456',
    routes: { 'POST /auth/verify': verifyCode },
  });

  expect(await screen.findByText('Switch account?')).toBeOnTheScreen();
  expect(verifyCode).not.toHaveBeenCalled();
});

it('opens the screen of an e-mail button after a signed-out user signs in', async () => {
  const { getPathname } = await renderApp({
    url: '/open/check-in',
    prepare: ({ services }) => services.tokenStore.clear(),
    routes: { 'POST /auth/link': acceptRequest, 'POST /auth/verify': acceptCode },
  });
  await requestLink();

  // The last digit submits the form, which unmounts before userEvent could blur the field.
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

  await waitFor(() => expect(getPathname()).toBe('/check-in'));
});

it('opens the screen of an e-mail button from a cold start', async () => {
  const { getPathname } = await renderApp({ url: '/open/paywall' });

  await waitFor(() => expect(getPathname()).toBe('/paywall'));
});

it('opens the screen of an e-mail button while the app is running', async () => {
  const { getPathname } = await renderApp({ url: '/exercises' });
  await screen.findByText('Exercise library');

  act(() => router.navigate('/open/check-in'));

  await waitFor(() => expect(getPathname()).toBe('/check-in'));
});

it('shows the not-found screen for an unknown link', async () => {
  await renderApp({ url: '/open/unknown' });

  expect(await screen.findByText('Page not found')).toBeOnTheScreen();
});
