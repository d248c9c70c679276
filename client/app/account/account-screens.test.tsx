import {
  deleteAccountEndpoint,
  exportAccountEndpoint,
  issueTokenEndpoint,
  requestSignInCodeEndpoint,
} from '@sparegryde/domain/api/account';
import { updateProfileEndpoint } from '@sparegryde/domain/api/profile';
import { fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { PasswordSheet } from '../../components/account/password-sheet';
import { AppError } from '../../services/app-error';
import { setPasswordPrompt } from '../../stores/password-prompt-store';
import { useChangeQueueStore } from '../../stores/shopping-stores';
import { createFakeServices, TEST_NOW_MS, type FakeServices } from '../../testing/fake-services';
import { buildProfile, TEST_USER } from '../../testing/profile-builder';
import { renderScreen } from '../../testing/render-screen';
import { fillField, pressButton } from '../../testing/user-actions';
import { AccountScreen } from './account-screen';
import { DeleteAccountScreen } from './delete-account-screen';

const mockWriteFile = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: mockWriteFile,
  })),
}));

function queueListChange(): void {
  const edit = { kind: 'own-item-tick', key: 'a', value: true } as const;
  const address = { householdId: TEST_USER.id, weekId: '2027-W02' };
  useChangeQueueStore.setState({
    queuedChanges: [{ address, change: { id: 'change-1', updatedAt: TEST_NOW_MS, edit } }],
  });
}

async function confirmDeletion(services: FakeServices): Promise<void> {
  await renderScreen(DeleteAccountScreen, { services });
  await fireEvent.press(screen.getByRole('checkbox'));
  await pressButton('Delete my account');
}

/** Returns with the reauthentication form open and a server that accepts the next deletion. */
async function requestDeletionWithOldSignIn(): Promise<FakeServices> {
  const services = createFakeServices();
  services.api.setFailure(deleteAccountEndpoint, 'recent-sign-in-required');
  await confirmDeletion(services);
  services.api.setHandler(deleteAccountEndpoint, () => ({}));
  return services;
}

test('AccountScreen shows the new name after it is saved', async () => {
  const { services } = await renderScreen(AccountScreen);
  services.api.setHandler(updateProfileEndpoint, (request) => buildProfile(request));

  await pressButton('Change name');
  await fillField('Your name', ' Ida Marie ');
  await pressButton('Save');

  expect(await screen.findByText('Ida Marie')).toBeOnTheScreen();
});

test('AccountScreen shares the export as a JSON file', async () => {
  const accountData = {
    exportedAt: '2027-01-11T09:00:00Z',
    email: TEST_USER.email,
    collections: { users: [{ id: TEST_USER.id }] },
  };
  const { services } = await renderScreen(AccountScreen);
  services.api.setHandler(exportAccountEndpoint, () => accountData);

  await pressButton('Export my data');

  expect(JSON.parse(mockWriteFile.mock.lastCall[0])).toEqual(accountData);
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/sparegryde-data.json',
    expect.objectContaining({ mimeType: 'application/json' }),
  );
});

test('AccountScreen signs out at once when no list change is queued', async () => {
  const { services } = await renderScreen(AccountScreen);

  await pressButton('Sign out');

  expect(services.auth.getCurrentUser()).toBeNull();
});

test('AccountScreen asks before signing out while a list change is queued', async () => {
  const { services } = await renderScreen(AccountScreen, { seedStores: queueListChange });

  await pressButton('Sign out');
  expect(screen.getByText(/1 change to your shopping list/)).toBeOnTheScreen();
  expect(services.auth.getCurrentUser()).toEqual(TEST_USER);

  await pressButton('Sign out anyway');
  expect(services.auth.getCurrentUser()).toBeNull();
});

test('PasswordSheet refuses a password that is too short', async () => {
  const { services } = await renderScreen(PasswordSheet, {
    seedStores: () => setPasswordPrompt('requested'),
  });

  await fillField('New password', 'short');
  await pressButton('Save password');

  expect(await screen.findByRole('alert')).toHaveTextContent(/at least 8 characters/);
  expect(services.auth.updatePassword).not.toHaveBeenCalled();
});

test('PasswordSheet saves the typed password after a required reauthentication', async () => {
  const { services } = await renderScreen(PasswordSheet, {
    seedStores: () => setPasswordPrompt('requested'),
  });
  const updatePassword = jest.mocked(services.auth.updatePassword);
  updatePassword.mockRejectedValueOnce(new AppError('recent-sign-in-required', 'Test'));
  await fillField('New password', 'new-password');
  await pressButton('Save password');

  await fillField('Current password', 'old-password');
  await pressButton('Save password');

  expect(services.auth.reauthenticate).toHaveBeenCalledWith('old-password');
  expect(updatePassword.mock.calls).toEqual([['new-password'], ['new-password']]);
});

test('DeleteAccountScreen disables deletion until it is confirmed', async () => {
  await renderScreen(DeleteAccountScreen);

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('DeleteAccountScreen signs out after the deletion', async () => {
  const services = createFakeServices();
  services.api.setHandler(deleteAccountEndpoint, () => ({}));

  await confirmDeletion(services);

  expect(services.auth.getCurrentUser()).toBeNull();
});

test('DeleteAccountScreen stays signed in and shows the error when the deletion fails', async () => {
  const services = createFakeServices();
  services.api.setFailure(deleteAccountEndpoint, 'timeout');

  await confirmDeletion(services);

  expect(await screen.findByRole('alert')).toHaveTextContent(/took too long/);
  expect(services.auth.getCurrentUser()).toEqual(TEST_USER);
});

test('DeleteAccountScreen does not repeat the deletion after a wrong password', async () => {
  const { api, auth } = await requestDeletionWithOldSignIn();
  jest.mocked(auth.reauthenticate).mockRejectedValue(new AppError('invalid-credentials', 'Test'));

  await fillField('Current password', 'wrong-password');
  await pressButton('Delete my account');

  expect(await screen.findByRole('alert')).toHaveTextContent(/password is wrong/);
  expect(api.getRequests(deleteAccountEndpoint)).toHaveLength(1);
});

test('DeleteAccountScreen repeats the deletion after reauthentication by code', async () => {
  const { api, auth } = await requestDeletionWithOldSignIn();
  api.setHandler(requestSignInCodeEndpoint, () => ({}));
  api.setHandler(issueTokenEndpoint, () => ({ customToken: 'token-1', isPasswordRevoked: false }));

  await pressButton('Send me a code instead');
  await fillField('6-digit code', '123456');

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  expect(auth.signInWithCustomToken).toHaveBeenCalledWith('token-1');
});
