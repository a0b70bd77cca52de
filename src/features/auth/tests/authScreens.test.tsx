import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import {
  buildUser,
  renderScreen,
  StubFailure,
  type StubRoutes,
} from '@/testing';
import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen';
import { InviteCodeScreen } from '../screens/InviteCodeScreen';
import { InvitedSignInScreen } from '../screens/InvitedSignInScreen';
import { RegisterScreen } from '../screens/RegisterScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SignInScreen } from '../screens/SignInScreen';

const EMAIL = 'vicent@plomada.example';
const CREDENTIALS = { 'E-mail': EMAIL, Password: 'long enough' };
const SESSION = { token: 'new-token', user: buildUser('client') };
const INVITE = {
  code: 'K7M29XQ4',
  projectId: 'project',
  projectName: 'Ruzafa flat',
  companyName: 'Reformas Albiol',
};

function renderSignedOut(element: ReactElement, routes: StubRoutes = {}) {
  return renderScreen(element, {
    audience: 'signedOut',
    routes: { 'POST /auth/refresh': SESSION, ...routes },
  });
}

function submitForm(values: Record<string, string>, buttonName: string) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
}

test('signing in stores the token in the keychain', async () => {
  const { services } = await renderSignedOut(<SignInScreen />, {
    'POST /auth/login': SESSION,
  });

  submitForm(CREDENTIALS, 'Sign in');

  await waitFor(async () =>
    expect(await services.tokenStore.getToken()).toBe('new-token'),
  );
});

test("a wrong password shows the server's message and keeps the e-mail", async () => {
  const failure = new StubFailure(422, { message: 'The password is wrong.' });
  await renderSignedOut(<SignInScreen />, { 'POST /auth/login': failure });

  submitForm(CREDENTIALS, 'Sign in');

  expect(await screen.findByText('The password is wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
});

test('signing in is disabled offline, with the reason', async () => {
  await renderScreen(<SignInScreen />, {
    audience: 'signedOut',
    isOnline: false,
  });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
});

test('an invited registration is for a client and carries the code', async () => {
  const { requests } = await renderSignedOut(
    <RegisterScreen route={{ params: { invite: INVITE } }} />,
    {
      'POST /auth/register': new StubFailure(422, {
        fieldErrors: { email: 'Taken.' },
      }),
    },
  );

  submitForm({ 'Your name': 'Elena', ...CREDENTIALS }, 'Create account');

  await screen.findByText('Taken.');
  expect(requests[0]?.body).toMatchObject({
    role: 'client',
    inviteCode: INVITE.code,
  });
});

test('an invited client with an account sees who invites them', async () => {
  await renderSignedOut(
    <InvitedSignInScreen route={{ params: { invite: INVITE } }} />,
  );

  expect(screen.getByText(/Reformas Albiol invites you/)).toBeOnTheScreen();
});

test('a valid invite code leads to registration', async () => {
  const { onNavigate } = await renderSignedOut(
    <InviteCodeScreen route={{ params: { code: INVITE.code } }} />,
    {
      'POST /invites/check': INVITE,
    },
  );

  submitForm({}, 'Continue');

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(onNavigate.mock.calls[0][0].payload).toMatchObject({
    name: 'Register',
    params: { invite: INVITE },
  });
});

test('a reset code is not requested for an invalid address', async () => {
  const { requests } = await renderSignedOut(
    <ForgotPasswordScreen route={{ params: { email: 'vicent' } }} />,
  );

  submitForm({}, 'Send code');

  expect(
    await screen.findByText('Enter a valid e-mail address.'),
  ).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a short new password is refused at its field', async () => {
  await renderSignedOut(
    <ResetPasswordScreen route={{ params: { email: EMAIL } }} />,
  );

  submitForm({ Code: '123456', 'New password': 'short' }, 'Save and sign in');

  expect(
    await screen.findByText('Use at least 8 characters.'),
  ).toBeOnTheScreen();
});
