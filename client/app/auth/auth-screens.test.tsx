import { fireEvent, screen } from '@testing-library/react-native';
import { AppError } from '../../services/app-error';
import { createFakeServices } from '../../testing/fake-services';
import { renderScreen } from '../../testing/render-screen';
import { fillField, pressButton } from '../../testing/user-actions';
import { SignInScreen } from './sign-in-screen';
import { SignUpScreen } from './sign-up-screen';

async function submitCredentials(email: string, password: string): Promise<void> {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await fireEvent(screen.getByLabelText('Password'), 'submitEditing');
}

test('SignInScreen signs in with a trimmed, lower-case address', async () => {
  const { services } = await renderScreen(SignInScreen, { profile: null });

  await submitCredentials(' Ida@Example.com ', 'secret');

  expect(services.auth.signIn).toHaveBeenCalledWith('ida@example.com', 'secret');
});

test('SignInScreen shows a field error when the address is invalid', async () => {
  await renderScreen(SignInScreen, { profile: null });

  await submitCredentials('ida', 'secret');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
});

test('SignInScreen shows the refusal when the credentials are wrong', async () => {
  const services = createFakeServices();
  jest.mocked(services.auth.signIn).mockRejectedValue(new AppError('invalid-credentials', 'Test'));
  await renderScreen(SignInScreen, { services, profile: null });

  await submitCredentials('ida@example.com', 'wrong');

  expect(screen.getByRole('alert')).toHaveTextContent('The e-mail or password is wrong.');
});

test('SignInScreen passes the typed address to ForgotPassword', async () => {
  const { onNavigate } = await renderScreen(SignInScreen, { profile: null });

  await fillField('E-mail', 'ida@example.com');
  await pressButton('Forgot password?');

  expect(onNavigate).toHaveBeenCalledWith('ForgotPassword', { email: 'ida@example.com' });
});

test('SignUpScreen creates no account when the password has 7 characters', async () => {
  const { services } = await renderScreen(SignUpScreen, { profile: null });

  await submitCredentials('ida@example.com', '1234567');

  expect(screen.getByRole('alert')).toHaveTextContent(/at least 8 characters/);
  expect(services.auth.signUp).not.toHaveBeenCalled();
});
