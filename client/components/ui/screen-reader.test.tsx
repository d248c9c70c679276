import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { AppProviders } from '../../app/app-providers';
import { createFakeServices } from '../../testing/fake-services';
import { Notice } from './notice';
import { TextField } from './text-field';
import { showToast } from './toast';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const isIos = Platform.OS === 'ios';

function listAnnouncements(): string[] {
  return announce.mock.calls.map(([message]) => message);
}

beforeEach(() => announce.mockClear());

test('TextField announces its error on iOS only', async () => {
  await render(<TextField label="Age" error="Enter an age" />);

  expect(listAnnouncements()).toEqual(isIos ? ['Enter an age'] : []);
});

test('Notice announces an error on iOS only', async () => {
  await render(<Notice tone="error" message="Saving failed" />);

  expect(listAnnouncements()).toEqual(isIos ? ['Saving failed'] : []);
});

test('Notice announces nothing when tone is info', async () => {
  await render(<Notice message="Prices are estimates" />);

  expect(listAnnouncements()).toEqual([]);
});

test('ToastHost shows a toast in a non-modal overlay on iOS, and in no overlay on Android', async () => {
  await render(<AppProviders services={createFakeServices()} />);

  await act(async () => showToast('Saved'));

  const overlays = screen.container.queryAll(({ type }) => type === 'RNSFullWindowOverlay');
  expect(overlays.map(({ props }) => props.accessibilityContainerViewIsModal)).toEqual(
    isIos ? [false] : [],
  );
});
