import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

/** Presses the last of several buttons named `name`, which is the one in an open sheet. */
export async function pressLastButton(name: string): Promise<void> {
  const button = (await screen.findAllByRole('button', { name })).at(-1);
  if (button) await fireEvent.press(button);
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
