import {
  issueTokenEndpoint,
  requestSignInCodeEndpoint,
  requestStudentCodeEndpoint,
  verifyStudentEndpoint,
} from '@sparegryde/domain/api/account';
import { screen } from '@testing-library/react-native';
import { usePasswordPromptStore } from '../../stores/password-prompt-store';
import {
  createFakeAuth,
  createFakeServices,
  TEST_NOW_MS,
  type FakeServices,
} from '../../testing/fake-services';
import { buildProfile, TEST_USER } from '../../testing/profile-builder';
import { renderScreen } from '../../testing/render-screen';
import { fillField, pressButton } from '../../testing/user-actions';
import { CodeSignInScreen } from './code-sign-in-screen';
import { StudentVerificationScreen } from './student-verification-screen';

const CODE_LABEL = '6-digit code';

async function requestSignInCode(overrides: Partial<FakeServices> = {}): Promise<FakeServices> {
  const services = createFakeServices({ auth: createFakeAuth(null), ...overrides });
  services.api.setHandler(requestSignInCodeEndpoint, () => ({}));
  await renderScreen(CodeSignInScreen, {
    services,
    profile: null,
    params: { email: 'Ida@Example.com' },
  });
  await pressButton('Send code');
  return services;
}

test('CodeSignInScreen signs in with a pasted code that contains a space', async () => {
  const { api, auth } = await requestSignInCode();
  api.setHandler(issueTokenEndpoint, () => ({ customToken: 'token-1', isPasswordRevoked: false }));

  await fillField(CODE_LABEL, '123 456');

  expect(api.getRequests(issueTokenEndpoint)).toEqual([{ email: TEST_USER.email, code: '123456' }]);
  expect(auth.signInWithCustomToken).toHaveBeenCalledWith('token-1');
});

test.each([
  ['revoked', true],
  [null, false],
])(
  'CodeSignInScreen sets the password prompt to %s when isPasswordRevoked is %s',
  async (reason, isPasswordRevoked) => {
    const { api } = await requestSignInCode();
    api.setHandler(issueTokenEndpoint, () => ({ customToken: 'token-1', isPasswordRevoked }));

    await fillField(CODE_LABEL, '123456');

    expect(usePasswordPromptStore.getState().reason).toBe(reason);
  },
);

test('CodeSignInScreen shows the refusal of a wrong code', async () => {
  const { api } = await requestSignInCode();
  api.setFailure(issueTokenEndpoint, 'invalid-code');

  await fillField(CODE_LABEL, '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^The code is wrong or has expired/);
});

test('CodeSignInScreen uses no attempt for a digit typed into a full field', async () => {
  const { api } = await requestSignInCode();
  api.setFailure(issueTokenEndpoint, 'invalid-code');
  await fillField(CODE_LABEL, '000000');

  await fillField(CODE_LABEL, '0000001');

  expect(api.getRequests(issueTokenEndpoint)).toHaveLength(1);
});

test('CodeSignInScreen offers a new code only after 30 seconds', async () => {
  const clock = { now: jest.fn(() => TEST_NOW_MS) };
  const { api } = await requestSignInCode({ clock });
  expect(await screen.findByText(/new one in 30 s/)).toBeOnTheScreen();

  clock.now.mockReturnValue(TEST_NOW_MS + 30_000);
  await pressButton('Send a new code');

  expect(api.getRequests(requestSignInCodeEndpoint)).toHaveLength(2);
});

test('StudentVerificationScreen keeps an address that is not a student address, with the reason', async () => {
  const { services } = await renderScreen(StudentVerificationScreen);
  services.api.setFailure(requestStudentCodeEndpoint, 'not-student-address');

  await fillField('Student e-mail', TEST_USER.email);
  await pressButton('Send code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/your place of study/);
  expect(screen.getByLabelText('Student e-mail')).toHaveDisplayValue(TEST_USER.email);
});

test('StudentVerificationScreen shows the verified state after the right code', async () => {
  const { services } = await renderScreen(StudentVerificationScreen);
  services.api.setHandler(requestStudentCodeEndpoint, () => ({}));
  services.api.setHandler(verifyStudentEndpoint, () => buildProfile({ isStudentVerified: true }));

  await fillField('Student e-mail', 'abc123@alumni.ku.dk');
  await pressButton('Send code');
  await fillField(CODE_LABEL, '123456');

  expect(await screen.findByText("You're verified")).toBeOnTheScreen();
});
