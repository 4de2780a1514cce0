import { screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Replaces the text of the field with `label`. */
export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
