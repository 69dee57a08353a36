import { act, fireEvent, screen } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { Linking } from 'react-native';
import { renderApp } from '../../../dev/testing/renderApp';

/** Starts a sign-in whose code exchange waits until the test settles it. */
async function startSlowSignIn() {
  const exchange = {};
  const response = new Promise((resolve, reject) => Object.assign(exchange, { resolve, reject }));
  httpsCallable.mockReturnValue(() => response);
  const hostedLogin = {
    requestAuthorization: async () => ({ authorizationCode: 'code', codeVerifier: 'verifier' }),
  };
  const getFirebase = jest.fn(() => null);
  await renderApp('sign-in', { serviceOverrides: { getFirebase, hostedLogin } });

  // Only sign-in gets clients, so the rest of the app has finished asking for them first.
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  getFirebase.mockReturnValueOnce({});
  fireEvent.press(screen.getByLabelText('المتابعة بالبريد الإلكتروني'));
  await screen.findByLabelText('جارٍ تسجيل الدخول…');
  return exchange;
}

it('stays a guest when the token arrives after Cancel', async () => {
  const exchange = await startSlowSignIn();

  fireEvent.press(screen.getByLabelText('إلغاء'));
  await act(async () => exchange.resolve({ data: { customToken: 'token' } }));

  await screen.findByLabelText('المتابعة بالبريد الإلكتروني');
  expect(signInWithCustomToken).not.toHaveBeenCalled();
});

it('explains a refused authorization code', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const exchange = await startSlowSignIn();

  exchange.reject({ details: { reason: 'invalidAuthorizationCode' } });

  expect(await screen.findByText(/انتهت مهلة تسجيل الدخول/)).toBeOnTheScreen();
});

it('keeps signing in when Android hands the redirect to the navigator', async () => {
  const addLinkListener = jest.spyOn(Linking, 'addEventListener').mockClear();
  await startSlowSignIn();

  await act(async () =>
    addLinkListener.mock.lastCall[1]({ url: 'mangaleya://sign-in-complete?code=a&state=b' }),
  );

  expect(await screen.findByLabelText('جارٍ تسجيل الدخول…')).toBeOnTheScreen();
});
